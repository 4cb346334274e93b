// Backs a database up. As a process of its own it holds up no call, and gives its memory back. One
// read transaction sees one moment of the data and blocks no writer.
import Database from 'better-sqlite3';
import { writeBackup } from './file-format.js';

const [from, plain, backup] = process.argv.slice(2);
try {
  const source = new Database(from, { readonly: true, fileMustExist: true });
  source.prepare('vacuum into ?').run(plain);
  source.close();
  await writeBackup(plain, backup, { compress: backup.endsWith('.gz') });
} catch (error) {
  process.stdout.write(error.message);
  process.exitCode = 1;
}
