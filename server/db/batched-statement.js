// A round trip to PostgreSQL costs more than the work in it. So there, calls of one statement that are made
// together, on one database or transaction, travel as one query over a table of their values, named "given".
import { sql } from 'kysely';
import { inBatches } from './batches.js';
import { isPostgres, statement } from './statement.js';

/** The `$` whose slots are read from "given". A slot holds text, unless `sample` has a number in it. */
const givenSlots = (sample) =>
  new Proxy(sample, {
    get(_, name) {
      const text = sql`(given.fields ->> ${sql.lit(name)})`;
      return typeof sample[name] === 'number' ? sql`${text}::integer` : text;
    },
  });

// Without the limit PostgreSQL would expect a hundred rows, and read a whole table instead of its index.
const withGiven = (db, $) =>
  db.with(
    'given(fields, place)',
    () => sql`(select * from jsonb_array_elements(${$.json}) with ordinality limit ${$.count})`,
  );

/** `combine` builds the query for many calls, and `rowsFor` picks one call's share of its rows. */
function batched({ runOne, combine, rowsFor }) {
  const senders = new WeakMap();
  let runMany;
  async function send(db, calls) {
    if (calls.length === 1) return [await runOne(db, calls[0])];
    runMany ??= statement((any, $) => combine(any, withGiven(any, $), givenSlots(calls[0])));
    const rows = await runMany(db, { json: JSON.stringify(calls), count: calls.length });
    return calls.map((values, index) => rowsFor(rows, values, index + 1));
  }
  return (db, values) => {
    if (!isPostgres(db)) return runOne(db, values);
    if (!senders.has(db))
      senders.set(
        db,
        inBatches((calls) => send(db, calls)),
      );
    return senders.get(db)(values);
  };
}

/** A `statement` that selects. The offset keeps PostgreSQL from planning it as one large join, which is slow. */
export const batchedRead = (build) =>
  batched({
    runOne: statement(build),
    combine: (db, given, $) =>
      given
        .selectFrom('given')
        .crossJoinLateral(build(db, $).offset(sql.lit(0)).as('found'))
        .select([sql`place::integer`.as('place'), sql`to_json(found)`.as('row')]),
    rowsFor: (rows, values, own) => rows.filter(({ place }) => place === own).map(({ row }) => row),
  });

/**
 * A `statement` that inserts a row, from slots named after its `columns`. `alsoUpdate(db, $)` builds an update
 * of another table. With `unlessTaken`, the columns of a unique key, it gives a row only if that key was free.
 */
export function batchedInsert(table, columns, { alsoUpdate, unlessTaken }) {
  const rowOf = ($) => sql.join(columns.map((name) => $[name]));
  const insert = (db, rows, update) =>
    (update ? db.with('updated', () => update) : db)
      .insertInto(table)
      .columns(columns)
      .expression(rows)
      .$if(Boolean(unlessTaken), (query) =>
        query.onConflict((conflict) => conflict.doNothing()).returning(unlessTaken),
      );
  // SQLite cannot put an update inside an insert.
  const updateApart = alsoUpdate && statement(alsoUpdate);
  const insertOne = statement((db, $) =>
    insert(db, sql`values (${rowOf($)})`, isPostgres(db) && alsoUpdate?.(db, $)),
  );
  return batched({
    async runOne(trx, values) {
      if (!isPostgres(trx)) await updateApart?.(trx, values);
      return insertOne(trx, values);
    },
    combine: (db, given, $) =>
      insert(given, sql`select ${rowOf($)} from given`, alsoUpdate?.(db, $).from('given')),
    rowsFor: (rows, values) =>
      rows.filter((row) => unlessTaken.every((name) => row[name] === values[name])),
  });
}
