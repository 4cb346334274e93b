import { sql } from 'kysely';

export async function createFirstTables(trx, text) {
  const steps = [
    sql`create table clubs (
      "id" ${text} not null primary key,
      "name" ${text} not null,
      "timeZone" ${text} not null,
      "region" ${text} not null,
      "defaultWeeklyGoal" integer not null check ("defaultWeeklyGoal" between 1 and 7),
      "idleTimeoutSec" integer not null,
      "kioskPinHash" ${text},
      "packageName" ${text} not null,
      "packageVisits" integer not null check ("packageVisits" > 0),
      "packageValidityDays" integer not null check ("packageValidityDays" > 0),
      "packagePriceMinor" integer not null check ("packagePriceMinor" >= 0),
      "packageCurrency" ${text} not null,
      "memberCount" integer not null default 0,
      "createdAt" ${text} not null
    )`,
    sql`create index clubs_by_zone on clubs ("timeZone", "id")`,

    sql`create table operators (
      "id" ${text} not null primary key,
      "authSubject" ${text} not null unique,
      "phoneE164" ${text} not null unique,
      "clubId" ${text} references clubs ("id"),
      "createdAt" ${text} not null
    )`,

    sql`create table codes (
      "phoneE164" ${text} not null,
      "serial" integer not null,
      "codeHash" ${text} not null,
      "address" ${text} not null,
      "hasClub" integer not null,
      "status" ${text} not null check ("status" in ('sent', 'used', 'failed')),
      "misses" integer not null default 0,
      "createdAt" ${text} not null,
      primary key ("phoneE164", "serial")
    )`,
    sql`create index codes_by_address on codes ("address", "createdAt")`,
    sql`create index codes_without_club on codes ("createdAt") where "hasClub" = 0`,

    sql`create table devices (
      "id" ${text} not null primary key,
      "operatorId" ${text} not null references operators ("id"),
      "refreshHash" ${text} not null unique,
      "expiresAt" ${text} not null
    )`,

    sql`create table tokens (
      "tokenHash" ${text} not null primary key,
      "deviceId" ${text} not null references devices ("id") on delete cascade,
      "expiresAt" ${text} not null
    )`,
    sql`create index tokens_by_device on tokens ("deviceId")`,

    // A deleted member keeps a row, emptied of name and number, for past visits to point to.
    sql`create table members (
      "id" ${text} not null primary key,
      "clubId" ${text} not null references clubs ("id"),
      "firstName" ${text},
      "lastName" ${text},
      "nameKey" ${text},
      "phoneE164" ${text},
      "salt" ${text},
      "visitsRemaining" integer not null check ("visitsRemaining" >= 0),
      "expiresOn" ${text},
      "weeklyGoal" integer check ("weeklyGoal" between 1 and 7),
      "createdAt" ${text} not null,
      "updatedAt" ${text} not null,
      "deletedAt" ${text},
      unique ("clubId", "phoneE164")
    )`,
    sql`create index members_by_name on members ("clubId", "nameKey", "id", "phoneE164")`,

    // "holders" counts the answers that told a member of this visit and were not withdrawn.
    sql`create table visits (
      "id" ${text} not null primary key,
      "clubId" ${text} not null,
      "memberId" ${text} not null references members ("id"),
      "localDate" ${text} not null,
      "signedInAt" ${text} not null,
      "signedOutAt" ${text},
      "source" ${text} not null check ("source" in ('kiosk', 'renewal')),
      "status" ${text} not null check ("status" in ('open', 'closed', 'autoClosed')),
      "holders" integer not null check ("holders" >= 0),
      unique ("memberId", "localDate")
    )`,
    sql`create index visits_by_day on visits ("clubId", "localDate")`,
    sql`create index visits_still_open on visits ("clubId", "localDate") where "status" = 'open'`,

    sql`create table attempts (
      "clubId" ${text} not null,
      "id" ${text} not null,
      "numberHash" ${text},
      "memberId" ${text},
      "visitId" ${text},
      "answer" ${text},
      "withdrawnAt" ${text},
      "createdAt" ${text} not null,
      primary key ("clubId", "id")
    )`,
    sql`create index attempts_by_age on attempts ("createdAt")`,

    sql`create table renewals (
      "id" ${text} not null primary key,
      "clubId" ${text} not null references clubs ("id"),
      "memberId" ${text} not null references members ("id"),
      "secret" ${text} not null unique,
      "packageName" ${text} not null,
      "visits" integer not null,
      "validityDays" integer not null,
      "amountMinor" integer not null,
      "currency" ${text} not null,
      "status" ${text} not null check ("status" in ('pending', 'paid', 'failed', 'expired')),
      "createdAt" ${text} not null,
      "expiresAt" ${text} not null,
      "paidAt" ${text},
      "visitId" ${text},
      "answer" ${text}
    )`,
    sql`create index renewals_by_member on renewals ("memberId")`,
    sql`create index renewals_pending on renewals ("expiresAt") where "status" = 'pending'`,

    // "paymentId" is empty when the processor's event had none.
    sql`create table payments (
      "renewalId" ${text} not null references renewals ("id"),
      "paymentId" ${text} not null,
      "outcome" ${text} not null check ("outcome" in ('credited', 'refund_due')),
      "receivedAt" ${text} not null,
      primary key ("renewalId", "paymentId")
    )`,
    sql`create unique index payments_credited_once on payments ("renewalId")
      where "outcome" = 'credited'`,
  ];
  for (const step of steps) await step.execute(trx);
}
