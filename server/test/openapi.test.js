import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { SETTINGS } from '../config.js';
import { HTTP_ERRORS } from '../http/http-error.js';
import { describeApi, OPENAPI_FILE } from '../tools/openapi.js';
import { docsPage } from './support/docs.js';

test('docs/openapi.json is current; `node server/tools/openapi.js` rewrites it', async () => {
  assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE)), JSON.parse(await describeApi()));
});

test('the docs name every route, error and setting', () => {
  const routes = Object.entries(JSON.parse(readFileSync(OPENAPI_FILE)).paths).flatMap(
    ([url, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${url}`),
  );
  const missingFrom = (text, names) => names.filter((name) => !text.includes(`\`${name}\``));
  assert.deepEqual(missingFrom(docsPage('api.md'), [...routes, ...Object.keys(HTTP_ERRORS)]), []);
  assert.deepEqual(missingFrom(docsPage('hosting.md'), Object.keys(SETTINGS)), []);
});
