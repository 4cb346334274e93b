import {
  booleanField,
  byId,
  nameField,
  object,
  orNull,
  plainText,
  wholeNumber,
} from '../http/fields.js';
import {
  clubRecord,
  flag,
  instant,
  listOf,
  noContent,
  oneOf,
  record,
  responses,
  text,
} from '../http/reply-shapes.js';
import { heartbeat, listDevices, removeDevice, renameDevice } from './devices.js';

const config = { access: 'clubOwner' };

const reportFields = object({
  kiosk: booleanField,
  appVersion: plainText(40),
  unsent: wholeNumber({ min: 0, max: 1_000_000 }),
  batteryPercent: wholeNumber({ min: 0, max: 100 }),
  pluggedIn: booleanField,
});

const known = {
  id: text,
  name: text,
  role: oneOf('owner', 'staff'),
  current: flag,
  lastSeenAt: orNull(instant),
};
const deviceRecord = object({ ...known, ...reportFields.properties }, Object.keys(known));

export async function deviceRoutes(app, { database }) {
  app.post('/heartbeat', {
    schema: {
      summary: 'Report on this device, and learn what has changed',
      body: reportFields,
      response: responses({
        200: record({
          now: instant,
          club: clubRecord,
          rosterTag: text,
          operatorPhone: orNull(text),
        }),
      }),
    },
    handler: ({ caller, body }) => heartbeat(database, caller, body),
  });

  app.get('/devices', {
    config,
    schema: {
      summary: "List the club's devices, oldest first",
      response: responses({ 200: record({ devices: listOf(deviceRecord) }) }, 'forbidden'),
    },
    handler: ({ caller }) => listDevices(database.db, caller),
  });

  app.put('/devices/:id', {
    config,
    schema: {
      summary: 'Rename a device',
      params: byId,
      body: record({ name: nameField }),
      response: responses({ 200: deviceRecord }, 'forbidden', 'not_found'),
    },
    handler: ({ caller, params, body }) =>
      database.write((trx) => renameDevice(trx, caller, params.id, body.name)),
  });

  app.delete('/devices/:id', {
    config,
    schema: {
      summary: 'Remove a device, and stop its tokens at once',
      params: byId,
      response: responses({ 204: noContent }, 'forbidden', 'not_found'),
    },
    async handler({ caller, params }, reply) {
      await database.write((trx) => removeDevice(trx, caller, params.id));
      reply.code(204);
    },
  });
}
