import { writeNote } from './notes.js';

/** More than a check-in writes, so that it fails wherever one would. */
const FILLER = 'x'.repeat(64 * 1024);

/** Resolves if the database takes writes. */
export async function probeWrites(database) {
  for (const value of [FILLER, '']) await database.write((trx) => writeNote(trx, 'probe', value));
  database.hasFailedWrite = false;
}
