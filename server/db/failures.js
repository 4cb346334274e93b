const SQLITE_OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL|CORRUPT)/;
// Connection, read-only, timed-out transaction, log-in, no database, deadlock, resources, shutdown, I/O.
const POSTGRES_OUTAGE = /^(08...|25006|25P03|28...|3D000|40...|53...|55...|57...|58...)$/;
const NETWORK_OUTAGE = /^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOENT)$/;
// pg gives these no code.
const LOST_CONNECTION = /^(Connection terminated|Query read timeout|timeout )|not queryable$/;

/** Whether the database is full, busy or gone, so that the same call may work later. */
export function isOutage({ code = '', message }) {
  return (
    [SQLITE_OUTAGE, POSTGRES_OUTAGE, NETWORK_OUTAGE].some((pattern) => pattern.test(code)) ||
    LOST_CONNECTION.test(message)
  );
}

export const isLockTimeout = ({ code }) => code === '55P03';

export const isDuplicate = ({ code }) => code === 'SQLITE_CONSTRAINT_UNIQUE' || code === '23505';

/** Whether SQLite cannot read a file as a database. */
export const isDamage = ({ code }) => /^SQLITE_(CORRUPT|NOTADB)/.test(code);
