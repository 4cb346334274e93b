import path from 'node:path';
import staticFiles from '@fastify/static';

const CONTENT_HASHED = ['_expo', 'assets'];

export async function serveWebApp(app, { webRoot }) {
  await app.register(staticFiles, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      const [folder] = path.relative(webRoot, file).split(path.sep);
      const forever = CONTENT_HASHED.includes(folder);
      reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
