// Works on a backup's database, with the one that it replaces attached as `live`. Either may be in format 1.
import { clubWallClock } from '../../domain/calendar.js';
import { formatPrice } from '../../domain/money.js';

const formatOf = (database, schema) =>
  database.prepare(`select max(format) from ${schema}.formats`).pluck().get();

const countOf = (database, rows) => database.prepare(`select count(*) from ${rows}`).pluck().get();

const isNew = (table) => `${table}.id not in (select id from main.${table})`;

export function describeContents(database) {
  const last = database.prepare('select max(updatedAt) from main.members').pluck().get();
  const [clubs, members, visits] = ['clubs', 'members where deletedAt is null', 'visits'].map(
    (rows) => countOf(database, `main.${rows}`),
  );
  return `The backup holds clubs: ${clubs}, members: ${members}, visits: ${visits}. Its last change to a member: ${last ?? 'none'}.`;
}

function saleLines(database, sales) {
  const rows = database
    .prepare(
      `select sold.*, firstName, lastName, phoneE164, name as club, timeZone from (${sales}) as sold
    join live.members on members.id = memberId join live.clubs on clubs.id = members.clubId order by at`,
    )
    .all();
  return rows.map((sale) => {
    const when = clubWallClock(Date.parse(sale.at), sale.timeZone)
      .toISOString()
      .slice(0, 16)
      .replace('T', ' ');
    const who = sale.phoneE164
      ? `${sale.firstName} ${sale.lastName} ${sale.phoneE164}`
      : 'a deleted member';
    return `  ${when}  ${sale.club}  ${who}  ${sale.visits} visits  ${formatPrice(sale.amountMinor, sale.currency, 'en')} ${sale.method}`;
  });
}

/** Lines that say what only the live database has. */
export function describeLosses(database) {
  const [liveHasSales, backupHasSales] = ['live', 'main'].map(
    (schema) => formatOf(database, schema) > 1,
  );
  const SALES = 'select memberId, at, visits, amountMinor, currency, method from live.sales';
  const paidOnline = `select memberId, receivedAt as at, visits, amountMinor, currency, 'online' as method from
    (select renewalId, receivedAt from live.payments where outcome = 'credited' except select renewalId, receivedAt from main.payments)
    join live.renewals on renewals.id = renewalId`;
  const atDesk = `${SALES} where method <> 'online' and undoneAt is null and ${!backupHasSales || isNew('sales')}`;
  const sold = saleLines(database, liveHasSales ? `${paidOnline} union all ${atDesk}` : paidOnline);
  const undone =
    liveHasSales && backupHasSales
      ? saleLines(
          database,
          `${SALES} where undoneAt is not null and id in (select id from main.sales where undoneAt is null)`,
        )
      : [];
  const [clubs, members, visits] = ['clubs', 'members', 'visits'].map((table) =>
    countOf(database, `live.${table} where ${isNew(table)}`),
  );
  return [
    `Lost by restoring it are clubs: ${clubs}, members: ${members}, visits: ${visits}, sales: ${sold.length}, and any edits.`,
    ...(sold.length > 0 ? ['Enter these sales again:', ...sold] : []),
    ...(undone.length > 0 ? ['Undo these sales again:', ...undone] : []),
  ];
}

/** Ends, in the backup, each way into a club that has been closed since: sessions, codes and an owner's old number. */
export function carryOverSignOuts(database) {
  const [knowsRemoved, keepsRemoved] = ['live', 'main'].map(
    (schema) => formatOf(database, schema) > 1,
  );
  const ended = `operatorId in (select id from live.operators) and id not in
    (select id from live.devices where ${!knowsRemoved || 'removedAt is null'})`;
  database.exec(`
    delete from main.devices where ${ended};
    delete from main.codes;
    update or ignore main.operators set phoneE164 = now.phoneE164 from live.operators as now where now.id = operators.id;
  `);
  if (keepsRemoved) database.exec('delete from main.invites');
  // A removed device must still be told so, and one that was paired since keeps working.
  if (keepsRemoved && knowsRemoved) {
    database.exec(
      'insert or ignore into main.devices select * from live.devices where operatorId in (select id from main.operators)',
    );
  }
}
