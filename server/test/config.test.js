import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../config.js';

const SECRET = `whsec_${Buffer.alloc(24, 7).toString('base64')}`;
const INSIDE_PACKAGE = fileURLToPath(new URL('../data', import.meta.url));

test('the defaults are loopback, SQLite, no gateway and no way to get visits unpaid', () => {
  const config = readConfig({ PORT: '', UNRELATED: 'x' });
  assert.deepEqual([config.host, config.port, config.rateLimit], ['127.0.0.1', 3000, 1200]);
  assert.deepEqual([config.trustProxy, config.databaseUrl, config.sms], [false, undefined, null]);
  assert.deepEqual(config.payments, {
    url: undefined,
    secret: undefined,
    testCards: false,
    atDesk: true,
  });
  assert.match(config.dataDir, /club-kiosk/);
});

test('good settings are read', () => {
  const config = readConfig({
    PORT: '0',
    PUBLIC_URL: 'https://kiosk.example/',
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,::1',
    PAYMENT_URL: 'https://pay.example/?ref={renewalId}',
    PAYMENT_WEBHOOK_SECRET: SECRET,
  });
  assert.equal(config.port, 0);
  assert.equal(config.publicUrl, 'https://kiosk.example');
  assert.deepEqual(config.trustProxy, ['127.0.0.1', '10.0.0.0/8', '::1']);
  assert.equal(config.payments.url, 'https://pay.example/?ref={renewalId}');
});

const BAD_SETTINGS = [
  { PORT: 'abc' },
  { PORT: '70000' },
  { PUBLIC_URL: 'kiosk.example' },
  { PUBLIC_URL: 'https://kiosk.example/club' },
  { TRUST_PROXY: 'true' },
  { TRUST_PROXY: '10.0.0.0/33' },
  { DATA_DIR: INSIDE_PACKAGE },
  { DATABASE_URL: 'mysql://user:hunter2@db/kiosk' },
  { SMS_URL: 'ftp://gateway.example/{to}/{text}' },
  { SMS_URL: 'https://user:hunter2@gateway.example/{to}/{text}' },
  { SMS_URL: 'https://gateway.example/?to={to}' },
  { SMS_BODY: '{to} {text}' },
  { SMS_HEADERS: '["hunter2"]', SMS_URL: 'https://gateway.example/{to}/{text}' },
  { SMS_HEADERS: '{"bad name":"hunter2"}', SMS_URL: 'https://gateway.example/{to}/{text}' },
  { PAYMENT_URL: 'javascript:alert(1)', PAYMENT_WEBHOOK_SECRET: SECRET },
  { PAYMENT_URL: 'https://pay.example/' },
  { PAYMENT_URL: 'https://pay.example/', PAYMENT_WEBHOOK_SECRET: SECRET, TEST_CARDS: 'true' },
  { PAYMENT_WEBHOOK_SECRET: 'hunter2' },
  { TEST_CARDS: 'yes' },
  { RATE_LIMIT: '0' },
];

for (const env of BAD_SETTINGS) {
  const [name] = Object.keys(env);
  test(`${name}=${env[name]} is refused by name, with no secret shown`, () => {
    assert.throws(
      () => readConfig(env),
      ({ message }) => message.includes(name) && !message.includes('hunter2'),
    );
  });
}
