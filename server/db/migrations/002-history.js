import { sql } from 'kysely';
import { clubDate } from '../../../domain/calendar.js';
import { newId } from '../../ids.js';
import { nameKeyOf } from '../../members/name-key.js';
import { timestamp } from '../../time.js';

/** SQLite cannot change a check, so the table is made anew to allow the source `staff`. */
const rebuildVisits = (text) => [
  sql`create table visits_2 (
    "id" ${text} not null primary key,
    "clubId" ${text} not null,
    "memberId" ${text} not null references members ("id"),
    "localDate" ${text} not null,
    "signedInAt" ${text} not null,
    "signedOutAt" ${text},
    "source" ${text} not null check ("source" in ('kiosk', 'renewal', 'staff')),
    "status" ${text} not null check ("status" in ('open', 'closed', 'autoClosed')),
    "holders" integer not null check ("holders" >= 0)
  )`,
  sql`insert into visits_2 select * from visits`,
  sql`drop table visits`,
  sql`alter table visits_2 rename to visits`,
  sql`create unique index visits_one_a_day on visits ("memberId", "localDate")`,
  sql`create index visits_by_day on visits ("clubId", "localDate")`,
  sql`create index visits_still_open on visits ("clubId", "localDate") where "status" = 'open'`,
];

const addHistory = (text) => [
  // "serial" numbers a member's entries from 1, so their order does not depend on the clock.
  // "visitDate" outlives the visit, whose row is deleted when it is undone.
  sql`create table entries (
    "memberId" ${text} not null references members ("id"),
    "serial" integer not null,
    "clubId" ${text} not null,
    "at" ${text} not null,
    "kind" ${text} not null check ("kind" in ('opening', 'visit', 'sale', 'edit', 'undo')),
    "by" ${text} not null check ("by" in ('kiosk', 'staff', 'payment', 'import')),
    "change" integer not null,
    "visitsLeft" integer not null,
    "expiresOn" ${text},
    "visitId" ${text},
    "visitDate" ${text},
    "saleId" ${text},
    primary key ("memberId", "serial")
  )`,
  sql`create index members_by_club on members ("clubId", "id")`,
  sql`create index undos_by_visit on entries ("visitId") where "kind" = 'undo'`,
  sql`alter table members add column "entryCount" integer not null default 0`,
  sql`update members set "entryCount" = 1`,
  sql`insert into entries
      ("memberId", "serial", "clubId", "at", "kind", "by", "change", "visitsLeft", "expiresOn")
    select "id", 1, "clubId", ${timestamp()}, 'opening', 'staff', "visitsRemaining",
      "visitsRemaining", "expiresOn" from members`,

  // "visitId" is the visit that the sale made, if it made one.
  sql`create table sales (
    "id" ${text} not null primary key,
    "clubId" ${text} not null,
    "memberId" ${text} not null references members ("id"),
    "at" ${text} not null,
    "localDate" ${text} not null,
    "method" ${text} not null check ("method" in ('cash', 'card', 'transfer', 'other', 'online')),
    "visits" integer not null check ("visits" > 0),
    "validityDays" integer not null check ("validityDays" > 0),
    "amountMinor" integer not null check ("amountMinor" >= 0),
    "currency" ${text} not null,
    "visitId" ${text},
    "undoneAt" ${text}
  )`,
  sql`create index sales_by_day on sales ("clubId", "localDate")`,

  sql`create table receipts (
    "id" ${text} not null primary key,
    "clubId" ${text} not null,
    "memberId" ${text} not null,
    "action" ${text} not null,
    "result" ${text}
  )`,
];

const allowOnePendingLink = () => [
  sql`alter table renewals add column "credited" integer not null default 0`,
  sql`update renewals set "status" = 'expired' where "status" = 'pending' and exists (
    select 1 from renewals as newer where newer."memberId" = renewals."memberId"
      and newer."status" = 'pending' and newer."id" > renewals."id"
  )`,
  sql`create unique index renewals_one_pending on renewals ("memberId") where "status" = 'pending'`,
];

const addDoorColumns = (text) => [
  sql`alter table members add column "language" ${text}`,
  // The time of the last sign-out that was undone, so that a late copy of it closes nothing.
  sql`alter table visits add column "undoneTapAt" ${text}`,
  sql`create index undos_by_day on entries ("clubId", "visitDate") where "kind" = 'undo'`,
  // Attempt ids are now kept in small letters.
  sql`update attempts set "id" = lower("id") where "id" <> lower("id") and "id" = (
    select max(twin."id") from attempts as twin
    where twin."clubId" = attempts."clubId" and twin."id" in (lower(attempts."id"), upper(attempts."id"))
  )`,
];

const addRequests = (text) => [
  sql`alter table clubs add column "payInstructions" ${text} not null default ''`,
  // Only an open `unknown` request holds a number. The others point to their member.
  // "saleId" is the sale that answered the request, or for a `payment`, the one that it is about.
  sql`create table requests (
    "clubId" ${text} not null,
    "id" ${text} not null,
    "kind" ${text} not null check ("kind" in ('renewal', 'missed', 'unknown', 'payment')),
    "at" ${text} not null,
    "date" ${text} not null,
    "memberId" ${text},
    "phoneE164" ${text},
    "amountMinor" integer,
    "currency" ${text},
    "saleId" ${text},
    "endedAt" ${text},
    primary key ("clubId", "id")
  )`,
  sql`create index requests_open on requests ("clubId", "memberId") where "endedAt" is null`,
];

const addPairing = (text) => [
  sql`alter table devices add column "name" ${text} not null default ''`,
  sql`alter table devices add column "role" ${text} not null default 'owner' check ("role" in ('owner', 'staff'))`,
  sql`alter table devices add column "lastSeenAt" ${text}`,
  sql`alter table devices add column "removedAt" ${text}`,
  // What the device last said of itself, as JSON.
  sql`alter table devices add column "report" ${text} not null default '{}'`,
  sql`create index devices_by_operator on devices ("operatorId")`,
  sql`create table invites (
    "codeHash" ${text} not null primary key,
    "operatorId" ${text} not null references operators ("id"),
    "invitedBy" ${text} not null,
    "name" ${text} not null,
    "kiosk" integer not null,
    "expiresAt" ${text} not null
  )`,
];

const addLook = (text) => [
  sql`alter table clubs add column "accent" ${text} not null default 'teal'`,
  sql`alter table clubs add column "theme" ${text} not null default 'system'`,
  sql`alter table clubs add column "language" ${text}`,
  sql`alter table clubs add column "sound" integer not null default 1`,
  sql`alter table clubs add column "notice" ${text} not null default ''`,
  // A hash of the logo. The image has a table of its own, since a club's row is read so often.
  sql`alter table clubs add column "logoTag" ${text}`,
  sql`create table logos (
    "clubId" ${text} not null primary key references clubs ("id"),
    "type" ${text} not null check ("type" in ('image/png', 'image/jpeg')),
    "width" integer not null,
    "height" integer not null,
    "base64" ${text} not null
  )`,
];

const countCodesByAddress = (text) => [
  sql`alter table devices add column "address" ${text}`,
  // "isKnown" says that one of the number's own devices uses the address.
  sql`alter table codes rename column "hasClub" to "isKnown"`,
  sql`alter table codes drop column "misses"`,
  // The device that a used code signed in, so that a repeat of that call replaces it.
  sql`alter table codes add column "deviceId" ${text}`,
  sql`create table guesses (
    "phoneE164" ${text} not null,
    "serial" integer not null,
    "address" ${text} not null,
    "isKnown" integer not null,
    "createdAt" ${text} not null
  )`,
  sql`create index guesses_by_number on guesses ("phoneE164")`,
];

const addNotes = (text) => [
  sql`create table notes ("name" ${text} not null primary key, "value" ${text} not null)`,
];

/**
 * Format 1's credited payments become sales, so that their days show their takings. Those that are
 * due a refund become requests, since until now only the server's log told of them.
 */
async function convertPayments(trx) {
  const { rows } = await sql`select r."clubId", r."memberId", r."visits", r."validityDays",
      r."amountMinor", r."currency", p."receivedAt" as "at", p."outcome", clubs."timeZone"
    from payments as p
    join renewals as r on r."id" = p."renewalId"
    join clubs on clubs."id" = r."clubId"`.execute(trx);
  for (const { timeZone, outcome, visits, validityDays, ...payment } of rows) {
    const date = clubDate(Date.parse(payment.at), timeZone);
    const [table, fields] =
      outcome === 'credited'
        ? ['sales', { localDate: date, method: 'online', visits, validityDays }]
        : ['requests', { date, kind: 'payment' }];
    await trx
      .insertInto(table)
      .values({ id: newId(), ...payment, ...fields })
      .execute();
  }
}

/** Search keys no longer hold punctuation. */
async function remakeNameKeys(trx) {
  const members = await trx
    .selectFrom('members')
    .select(['id', 'firstName', 'lastName', 'nameKey'])
    .where('nameKey', 'is not', null)
    .execute();
  for (const member of members) {
    const nameKey = nameKeyOf(member);
    if (nameKey !== member.nameKey)
      await trx.updateTable('members').set({ nameKey }).where('id', '=', member.id).execute();
  }
}

export async function addHistoryTables(trx, text) {
  const steps = [
    rebuildVisits,
    addHistory,
    allowOnePendingLink,
    addDoorColumns,
    addRequests,
    addPairing,
    addLook,
    countCodesByAddress,
    addNotes,
  ].flatMap((part) => part(text));
  for (const step of steps) await step.execute(trx);
  await convertPayments(trx);
  await remakeNameKeys(trx);
}
