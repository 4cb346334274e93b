import { LIMITS } from '../../domain/limits.js';
import { addFileRoute } from '../http/bodies.js';
import { flagField, object } from '../http/fields.js';
import { count, noContent, record, responses, text } from '../http/reply-shapes.js';
import { findLogo, readLogo, saveLogo, sendLogo } from './logo.js';

const config = { access: 'clubOwner' };

export async function logoRoutes(app, { database }) {
  app.get('/club/logo', {
    schema: {
      summary: "Read the club's logo",
      description: 'The image itself, unless json is true.',
      querystring: object({ json: flagField }),
      response: responses(
        { 200: record({ logoTag: text, type: text, width: count, height: count, base64: text }) },
        'not_found',
      ),
    },
    async handler({ caller, query }, reply) {
      const logo = await findLogo(database.db, caller.club.id);
      return query.json === 'true' ? logo : sendLogo(reply, logo);
    },
  });

  const saving =
    (logoFrom) =>
    async ({ caller, body }, reply) => {
      const logo = logoFrom(body);
      await database.write((trx) => saveLogo(trx, caller.club.id, logo));
      reply.code(204);
    };

  await addFileRoute(app, {
    method: 'PUT',
    url: '/club/logo',
    config,
    bodyLimit: LIMITS.logoBytes,
    schema: {
      summary: "Set the club's logo",
      description: 'The body is a PNG or JPEG file of up to 300 KB.',
      response: responses({ 204: noContent }, 'forbidden', 'too_large'),
    },
    handler: saving(readLogo),
  });

  app.delete('/club/logo', {
    config,
    schema: {
      summary: "Remove the club's logo",
      response: responses({ 204: noContent }, 'forbidden'),
    },
    handler: saving(() => null),
  });
}
