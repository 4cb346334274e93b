// A backup is a SQLite file followed by its SHA-256, which SQLite ignores. It may be gzipped. The first
// release wrote no checksum, which shows in a size that is a whole number of pages.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { appendFile, stat, truncate } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import Database from 'better-sqlite3';

const SMALLEST_PAGE = 512;
const CHECKSUM_BYTES = 32;
const GZIP_START = 0x1f;

const checksumOf = (file, end) =>
  buffer(createReadStream(file, { end }).compose(createHash('sha256')));

const copyThrough = (from, steps, to) =>
  pipeline(createReadStream(from), ...steps, createWriteStream(to, { mode: 0o600, flush: true }));

/** Gives a database file's format, or throws if SQLite finds it damaged. */
function checkDatabase(file) {
  const database = new Database(file, { fileMustExist: true });
  try {
    if (database.pragma('integrity_check(1)', { simple: true }) !== 'ok')
      throw new Error('it is damaged');
    return database.prepare('select max(format) from formats').pluck().get();
  } finally {
    database.close();
  }
}

async function unpackAndCheckSum(backup, plain) {
  const [firstByte] = await buffer(createReadStream(backup, { end: 0 }));
  await copyThrough(backup, firstByte === GZIP_START ? [createGunzip()] : [], plain);
  const { size } = await stat(plain);
  if (size % SMALLEST_PAGE === 0) return;
  const length = Math.max(1, size - CHECKSUM_BYTES);
  const stated = await buffer(createReadStream(plain, { start: length }));
  if (!stated.equals(await checksumOf(plain, length - 1)))
    throw new Error('its checksum does not match');
  await truncate(plain, length);
}

/** Makes `backup` from the database file `plain`, and reads it back. */
export async function writeBackup(plain, backup, { compress }) {
  checkDatabase(plain);
  await appendFile(plain, await checksumOf(plain));
  await copyThrough(plain, compress ? [createGzip({ level: 1 })] : [], backup);
  await unpackAndCheckSum(backup, plain);
}

/** Writes the database in `backup` to the file `plain`, and resolves to its format. It throws on any damage. */
export async function readBackup(backup, plain) {
  await unpackAndCheckSum(backup, plain);
  return checkDatabase(plain);
}
