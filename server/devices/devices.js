import { setTimeout as sleep } from 'node:timers/promises';
import { cleanName } from '../../domain/names.js';
import { findClub } from '../clubs/clubs.js';
import { isOutage } from '../db/failures.js';
import { locking } from '../db/statement.js';
import { orNotFound } from '../http/http-error.js';
import { MINUTE, timestamp } from '../time.js';
import { roster, rosterTag } from '../visits/visits.js';

export const updateDevice = (trx, id, changes) =>
  trx.updateTable('devices').set(changes).where('id', '=', id).execute();

const NOTE_WAIT = 250;

/** Stores what is only nice to know of a device. A full or locked database must not fail or hold up the call that brought it. */
function noteOnDevice(database, id, changes) {
  const writing = database
    .write((trx) => updateDevice(trx, id, changes))
    .catch((error) => {
      if (!isOutage(error)) throw error;
    });
  return Promise.race([writing, sleep(NOTE_WAIT)]);
}

/** Writes at most once a minute, so that most calls need no commit for it. */
export async function markSeen(database, { deviceId, lastSeenAt }, address) {
  if (Math.abs(Date.now() - Date.parse(lastSeenAt)) < MINUTE) return;
  await noteOnDevice(database, deviceId, { lastSeenAt: timestamp(), address });
}

/** Takes a device's report of itself, and gives all that it needs in order to stay current. */
export async function heartbeat(database, caller, fields) {
  const { db } = database;
  const device = orNotFound(
    await db
      .selectFrom('devices')
      .innerJoin('operators', 'operators.id', 'devices.operatorId')
      .select(['report', 'phoneE164'])
      .where('devices.id', '=', caller.deviceId)
      .executeTakeFirst(),
  );
  const report = JSON.stringify(fields);
  if (report !== device.report) await noteOnDevice(database, caller.deviceId, { report });
  return {
    club: await findClub(db, caller.club.id),
    rosterTag: rosterTag(await roster(db, caller.club)),
    operatorPhone: caller.role === 'owner' ? device.phoneE164 : null,
    now: timestamp(),
  };
}

const deviceFrom = (row, caller) => ({
  ...JSON.parse(row.report),
  ...row,
  current: row.id === caller.deviceId,
});

const devicesOf = (db, { operatorId }) =>
  db.selectFrom('devices').selectAll().where('operatorId', '=', operatorId);

export async function listDevices(db, caller) {
  const rows = await devicesOf(db, caller)
    .where('removedAt', 'is', null)
    .where('expiresAt', '>', timestamp())
    .orderBy('id')
    .execute();
  return { devices: rows.map((row) => deviceFrom(row, caller)) };
}

const lockDevice = async (trx, caller, id) =>
  orNotFound(
    await locking(trx, devicesOf(trx, caller))
      .where('id', '=', id.toLowerCase())
      .executeTakeFirst(),
  );

export async function renameDevice(trx, caller, id, typedName) {
  const device = await lockDevice(trx, caller, id);
  orNotFound(!device.removedAt);
  const name = cleanName(typedName);
  await updateDevice(trx, device.id, { name });
  return deviceFrom({ ...device, name }, caller);
}

/** Stops a device's tokens, and the pairing codes that it made, with which a thief could come back. */
export async function removeDevice(trx, caller, givenId) {
  const { id, removedAt } = await lockDevice(trx, caller, givenId);
  if (removedAt) return;
  await updateDevice(trx, id, { removedAt: timestamp() });
  await trx.deleteFrom('tokens').where('deviceId', '=', id).execute();
  await trx.deleteFrom('invites').where('invitedBy', '=', id).execute();
}
