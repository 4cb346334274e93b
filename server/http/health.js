import { setTimeout as sleep } from 'node:timers/promises';
import { singleFlight } from '../../domain/concurrency.js';
import { probeWrites } from '../db/probe.js';
import { statement } from '../db/statement.js';
import { timestamp } from '../time.js';
import { HttpError } from './http-error.js';
import { instant, record, responses } from './reply-shapes.js';

const PROBE_WAIT = 750;

const touchDatabase = statement((db) => db.selectFrom('formats').select('format').limit(1));

export async function healthRoute(app, { database }) {
  const probe = singleFlight(() => probeWrites(database));
  app.get('/health', {
    config: { access: 'public' },
    schema: {
      summary: "Check the database and read the server's clock",
      response: responses({ 200: record({ now: instant }) }, 'unavailable'),
    },
    async handler() {
      await touchDatabase(database.db);
      if (database.hasFailedWrite) await Promise.race([probe(), sleep(PROBE_WAIT)]);
      if (database.hasFailedWrite) throw new HttpError('unavailable');
      return { now: timestamp() };
    },
  });
}
