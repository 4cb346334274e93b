import { invalidInput } from './http-error.js';

/** Takes JSON, and an empty body under any content type, as HTTP clients label those variously. */
export function acceptJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) =>
    body.length === 0 ? done(null) : parseJson(request, body.toString(), done),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) =>
    done(body.length === 0 ? null : invalidInput({ body: 'must be sent as application/json' })),
  );
  app.addHook('preValidation', (request, reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
}

/** Adds a route whose `body` is a file's bytes, whatever its content type. */
export const addFileRoute = (app, route) =>
  app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);
    scope.addHook('preHandler', async (request) => {
      if (!Buffer.isBuffer(request.body)) request.body = Buffer.alloc(0);
    });
    scope.route(route);
  });
