import { statement } from '../db/statement.js';
import { timestamp } from '../time.js';
import { instant, record, responses } from './records.js';

const touchDatabase = statement((db) => db.selectFrom('formats').select('format').limit(1));

export async function healthRoute(app, { database }) {
  app.get('/health', {
    config: { access: 'public' },
    schema: {
      summary: "Check the database and read the server's clock",
      response: responses({ 200: record({ now: instant }) }, 'unavailable'),
    },
    async handler() {
      await touchDatabase(database.db);
      return { now: timestamp() };
    },
  });
}
