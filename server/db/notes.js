// What the server remembers about its own host, for its next start and for `club-kiosk status`.

export async function readNote(db, name) {
  const note = await db
    .selectFrom('notes')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return note && JSON.parse(note.value);
}

export function writeNote(trx, name, note) {
  const value = JSON.stringify(note);
  return trx
    .insertInto('notes')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
