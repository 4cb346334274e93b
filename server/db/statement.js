import { PostgresIntrospector, sql } from 'kysely';

const ROWS_PER_INSERT = 2000;

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const engines = new WeakMap();

/** Kysely does not name its dialect, but each dialect has an introspector class of its own. One is slow to make. */
function engineOf(db) {
  if (!engines.has(db)) engines.set(db, db.introspection.constructor);
  return engines.get(db);
}

export const isPostgres = (db) => engineOf(db) === PostgresIntrospector;

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * A Kysely query that is built and compiled once for each engine, for the paths that run on every
 * call. `build(db, $)` uses `$.name` wherever a value goes; the result is called as
 * `run(db, { name })` and resolves to the rows.
 */
export function statement(build) {
  const compiledFor = new WeakMap();
  return async (db, values) => {
    const engine = engineOf(db);
    if (!compiledFor.has(engine)) compiledFor.set(engine, build(db, slots).compile());
    const { sql, query, queryId, parameters: template } = compiledFor.get(engine);
    const parameters = template.map((it) => (it instanceof Slot ? values[it.name] : it));
    return (await db.executeQuery({ sql, query, queryId, parameters })).rows;
  };
}

/** Locks the selected rows until the commit. On SQLite a write already has the whole database. */
export const locking = (db, select) => (isPostgres(db) ? select.forNoKeyUpdate() : select);

/** Inserts any number of rows that have the same columns. They travel as one JSON value, which both engines unpack. */
export async function insertRows(trx, table, rows) {
  const names = Object.keys(rows[0]);
  const columns = sql.join(names.map((name) => sql.ref(name)));
  const json = JSON.stringify(rows.slice(0, ROWS_PER_INSERT));
  const values = isPostgres(trx)
    ? sql`${columns} from json_populate_recordset(null::${sql.table(table)}, ${json})`
    : sql`${sql.join(names.map((name) => sql`value ->> ${sql.lit(name)}`))} from jsonb_each(${json})`;
  await sql`insert into ${sql.table(table)} (${columns}) select ${values}`.execute(trx);
  if (rows.length > ROWS_PER_INSERT) await insertRows(trx, table, rows.slice(ROWS_PER_INSERT));
}
