import assert from 'node:assert/strict';
import fc from 'fast-check';
import { LIMITS } from '../../domain/limits.js';
import { expectError, signedHeaders } from './support/client.js';
import { onEachEngine } from './support/engines.js';
import { everyRoute } from './support/every-route.js';
import { everythingIn } from './support/in-process.js';

const SEED = 20270106;

const spoiled = (flaw) => fc.tuple(fc.string(), fc.string()).map((ends) => ends.join(flaw));

// JSON source that no field accepts, `true` for a flag and `[]` for a list aside, and each kind of it at least once.
const NEVER_VALID = [
  ...['true', '[]', '[1]', '-1', '1.5', '1e999', '9007199254740993', '2147483648'],
  ...['a\0b', '\ud800', 'x\udfff', 'x'.repeat(5000)].map((text) => JSON.stringify(text)),
  '['.repeat(30_000) + ']'.repeat(30_000),
];
const neverValid = fc.oneof(
  fc
    .oneof(spoiled('\0'), spoiled('\ud83d'), fc.array(fc.jsonValue(), { minLength: 1 }))
    .map((it) => JSON.stringify(it)),
  fc.bigInt({ min: 2n ** 31n, max: 10n ** 40n }).map(String),
);
const IMPOSSIBLE = {
  expiresOn: [
    '2027-02-29',
    '2027-13-01',
    '2027-04-31',
    '0000-01-01',
    '2027-1-6',
    '2027-01-06T00:00Z',
    '',
  ],
  at: ['2027-02-30T10:00:00Z', '2027-01-06T25:00:00Z', '2026-12-31T23:59:60Z', '2027-01-06', ''],
  visitsRemaining: ['5', null, ''],
  checkIn: ['true', 1, null],
  method: ['online', 'Cash'],
};

function fieldsOf(body, prefix = '') {
  return Object.entries(body).flatMap(([key, value]) => [
    prefix + key,
    ...(value?.constructor === Object ? fieldsOf(value, `${prefix}${key}.`) : []),
  ]);
}

/** The body as JSON, with `source` in place of the field at this dotted path. */
function withField(body, field, source) {
  const copy = structuredClone(body);
  const keys = field.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], copy)[keys.at(-1)] = 'SLOT';
  return JSON.stringify(copy).replace('"SLOT"', () => source);
}

const sendBody = (club, { method, pathWith }, text, headers) =>
  club.send(method, pathWith(), text, { ...signedHeaders(text), ...headers });

/** A test after which the database is exactly as it was, and nothing was logged as a fault. */
function harmlessTest(title, body) {
  onEachEngine(title, async (t, store) => {
    const world = await everyRoute(t, store);
    const before = await everythingIn(world.server.db);
    await body(world);
    assert.equal(await everythingIn(world.server.db), before);
    assert.deepEqual(world.server.logs, []);
  });
}

harmlessTest('a bad value in any field of any route is a 400 that names it', async (world) => {
  for (const route of world.routes.filter(({ body }) => body)) {
    for (const field of fieldsOf(route.body)) {
      const isRefused = async (source) => {
        const reply = await sendBody(world.club, route, withField(route.body, field, source));
        assert.deepEqual([reply.status, Object.keys(reply.body.fields ?? {})], [400, [field]]);
      };
      const impossible = (IMPOSSIBLE[field.split('.').pop()] ?? []).map((it) => JSON.stringify(it));
      const isItsOwnValue = (source) => source === JSON.stringify(route.body[field]);
      const examples = [...NEVER_VALID, ...impossible]
        .filter((source) => !isItsOwnValue(source))
        .map((source) => [source]);
      const runs = { seed: SEED, examples, numRuns: examples.length + 8 };
      await fc.assert(fc.asyncProperty(neverValid, isRefused), runs);
    }
  }
});

harmlessTest('a body that is not a JSON object, or is too large, is refused', async (world) => {
  for (const route of world.routes.filter(({ method }) => method !== 'GET')) {
    const oversize = JSON.stringify({ padding: 'x'.repeat(route.mostBytes ?? LIMITS.bodyBytes) });
    expectError(await sendBody(world.club, route, oversize), 413, 'too_large');
    for (const text of ['{', '{"a":}', ...(route.body ? ['null', '"text"', ...NEVER_VALID] : [])]) {
      expectError(await sendBody(world.club, route, text), 400, 'invalid_input');
    }
    const asForm = await sendBody(world.club, route, 'a=1', { 'content-type': 'text/plain' });
    expectError(asForm, 400, 'invalid_input');
  }
});

harmlessTest('a bad id or query is a 400 or a 404', async ({ club, routes, renewal }) => {
  const BAD = ['%00', 'a%00b', 'x'.repeat(5000)];
  for (const { method, pathWith, body, id, query = {} } of routes) {
    for (const bad of id ? [...BAD, '%', '%ED%A0%80', '..%2F..', "1'%20or%20'1'='1"] : []) {
      const reply = await club.send(method, pathWith(bad), body);
      assert.match(`${reply.status} ${reply.body.error}`, /^(400 invalid_input|404 not_found)$/);
    }
    const MORE = { limit: ['0', '201', '1.5', '1e2', '9'.repeat(400)], cursor: ['junk', 'AAAA'] };
    for (const field of Object.keys(query)) {
      for (const bad of [...BAD, `1&${field}=2`, ...(MORE[field] ?? [])]) {
        const reply = await club.send(method, `${pathWith()}?${field}=${bad}`);
        assert.deepEqual(Object.keys(expectError(reply, 400, 'invalid_input').fields), [field]);
      }
    }
  }
  for (const bad of [...BAD, '%']) {
    for (const start of ['/checkout/', '/']) {
      assert.match(String((await club.get(start + bad)).status), /^40[04]$/, start + bad);
    }
  }
  for (const cardNumber of [null, 4242424242424242, ['4242424242424242']]) {
    assert.match((await club.post(renewal.checkoutUrl, { cardNumber })).body, /Card declined/);
  }
});

onEachEngine('no JSON at all, in any field, is a server error', async (t, store) => {
  const { club, routes } = await everyRoute(t, store);
  const slots = routes
    .filter(({ body, name }) => body && !name.includes('signout'))
    .flatMap((route) =>
      [...fieldsOf(route.body), '__proto__x', 'constructor'].map((field) => ({ route, field })),
    );
  const anything = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.nat(300));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...slots), anything, async ({ route, field }, value) => {
      const text = withField(route.body, field, JSON.stringify(value)).replace(
        '__proto__x',
        '__proto__',
      );
      assert.ok((await sendBody(club, route, text)).status < 500);
    }),
    { seed: SEED, numRuns: 600 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9+() -]*$/)),
      async (text) => {
        const query = new URLSearchParams({ search: text });
        assert.ok((await club.get(`/members?${query}`)).status < 500);
      },
    ),
    { seed: SEED, numRuns: 150 },
  );
});
