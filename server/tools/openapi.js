// `node server/tools/openapi.js` rewrites docs/openapi.json from the route schemas.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import swagger from '@fastify/swagger';
import { format, resolveConfig } from 'prettier';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';

export const OPENAPI_FILE = fileURLToPath(new URL('../../docs/openapi.json', import.meta.url));

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const SWAGGER = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Club Kiosk API', version },
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  },
  refResolver: { buildLocalReference: ({ $id }) => $id },
  transform: ({ schema, url, route }) => ({
    url,
    schema: { ...schema, security: route.config?.access === 'public' ? [] : [{ token: [] }] },
  }),
};

// The server drops a request's unknown fields, so the description must not forbid them.
const withoutClosedObjects = (key, value) =>
  key === 'additionalProperties' && value === false ? undefined : value;

export async function describeApi() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'club-kiosk-openapi-'));
  const prepare = (app) => app.register(swagger, SWAGGER);
  const app = await buildApp(readConfig({ DATA_DIR }), { prepare });
  try {
    await app.ready();
    return JSON.stringify(app.swagger(), withoutClosedObjects);
  } finally {
    await app.close();
    rmSync(DATA_DIR, { recursive: true });
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const style = { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' };
  writeFileSync(OPENAPI_FILE, await format(await describeApi(), style));
}
