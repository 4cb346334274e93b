import { exportTexts } from '../../locales/exports/index.js';
import { languageOf } from '../http/language.js';
import { responses, text } from '../http/reply-shapes.js';
import { clubToday } from '../time.js';
import { csvStream } from './csv.js';
import { TABLES } from './tables.js';

export async function exportRoutes(app, { database }) {
  for (const [name, table] of Object.entries(TABLES)) {
    app.get(`/export/${name}.csv`, {
      config: { access: 'clubOwner' },
      schema: {
        summary: `Download the club's ${name}, with headings in the language of Accept-Language`,
        response: responses({ 200: { content: { 'text/csv': { schema: text } } } }, 'forbidden'),
      },
      handler: async (request, reply) => {
        const { club } = request.caller;
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}-${clubToday(club)}.csv"`)
          .send(csvStream(database.db, club, table, exportTexts(languageOf(request))));
      },
    });
  }
}
