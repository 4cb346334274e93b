import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

// One read transaction sees one moment of the database, and holds up no writer.
try {
  const source = new Database(workerData.from, { readonly: true, fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(workerData.to);
  } finally {
    source.close();
  }
} catch (error) {
  // SQLite's own error class loses its message on the way out of a thread.
  throw Object.assign(new Error(error.message), { code: error.code });
}
