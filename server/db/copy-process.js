// Copies the database FROM to the empty file TO. As a process of its own it holds up no call, and
// gives its memory back. One read transaction sees one moment of the data and blocks no writer.
import Database from 'better-sqlite3';

const [from, to] = process.argv.slice(2);
try {
  const source = new Database(from, { readonly: true, fileMustExist: true });
  source.prepare('vacuum into ?').run(to);
  source.close();
} catch (error) {
  process.stderr.write(`${error.code}: ${error.message}`);
  process.exitCode = 1;
}
