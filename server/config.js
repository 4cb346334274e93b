import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import envSchema from 'env-schema';
import { Webhook } from 'standardwebhooks';
import { SetupError } from './setup-error.js';

const PACKAGE_ROOT = fileURLToPath(new URL('..', import.meta.url));

const text = (description) => ({ type: 'string', description });

/** Every setting. A description completes the sentence "NAME must be …". */
export const SETTINGS = {
  HOST: { ...text('the address to listen on'), default: '127.0.0.1' },
  PORT: {
    type: 'integer',
    minimum: 0,
    maximum: 65535,
    default: 3000,
    description: 'a port number from 0 to 65535',
  },
  PUBLIC_URL: text('an http:// or https:// address with no path'),
  TRUST_PROXY: text('IP addresses or CIDR ranges, separated by commas'),
  DATA_DIR: text('a folder outside the installed package'),
  BACKUP_DIR: text('a folder for the daily backups, best on another disk'),
  DATABASE_URL: text('a postgres:// address'),
  WEB_DIR: text('the folder of the built web app'),
  SMS_URL: text('an http:// or https:// address'),
  SMS_BODY: text('the body of the request to the SMS gateway'),
  SMS_HEADERS: text('a JSON object of header names and text values'),
  SMS_SUCCESS: text("a regular expression that the gateway's answer matches on success"),
  PAYMENT_URL: text('an http:// or https:// address'),
  PAYMENT_WEBHOOK_SECRET: text('whsec_ followed by at least 24 random bytes in base64'),
  TEST_CARDS: { type: 'boolean', default: false, description: 'true or false' },
  RATE_LIMIT: {
    type: 'integer',
    minimum: 1,
    default: 1200,
    description: 'a whole number of calls a minute, 1 or more',
  },
};

// The message never repeats the value, which may hold a password.
const badSetting = (name) => new SetupError(`${name} must be ${SETTINGS[name].description}.`);

function webAddress(value) {
  const url = new URL(value);
  return ['http:', 'https:'].includes(url.protocol) && !url.username && !url.password && url;
}

function isRange(range) {
  const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  return isIP(address) !== 0 && Number(bits ?? 0) <= (isIP(address) === 4 ? 32 : 128);
}

/** Each reader gives the value to use. It refuses by throwing or by giving something falsy. */
const READERS = {
  PUBLIC_URL(value) {
    const url = webAddress(value);
    return url && url.href === `${url.origin}/` && url.origin;
  },
  TRUST_PROXY(value) {
    const ranges = value.split(',').map((range) => range.trim());
    return ranges.every(isRange) && ranges;
  },
  DATA_DIR(value) {
    const folder = path.resolve(value);
    return !(folder + path.sep).startsWith(PACKAGE_ROOT) && folder;
  },
  DATABASE_URL: (value) => /^postgres(ql)?:\/\//.test(value) && value,
  BACKUP_DIR: (value) => path.resolve(value),
  SMS_SUCCESS: (value) => new RegExp(value),
  WEB_DIR: (value) => path.resolve(value),
  SMS_URL: (value) => webAddress(value) && value,
  SMS_HEADERS(value) {
    const headers = JSON.parse(value);
    const isFlat =
      headers.constructor === Object &&
      Object.values(headers).every((header) => typeof header === 'string');
    return isFlat && Object.fromEntries(new Headers(headers));
  },
  PAYMENT_URL: (value) => webAddress(value) && value,
  PAYMENT_WEBHOOK_SECRET: (value) =>
    /^whsec_[A-Za-z0-9+/]{32,}=*$/.test(value) && new Webhook(value) && value,
};

function readSettings(env) {
  const given = Object.entries(env).filter(([name, value]) => name in SETTINGS && value !== '');
  let settings;
  try {
    const schema = { type: 'object', properties: SETTINGS };
    settings = envSchema({ schema, env: false, data: Object.fromEntries(given) });
  } catch (error) {
    throw badSetting(error.errors[0].instancePath.slice(1));
  }
  for (const [name, read] of Object.entries(READERS)) {
    if (settings[name] === undefined) continue;
    try {
      settings[name] = read(settings[name]);
    } catch {
      throw badSetting(name);
    }
    if (!settings[name]) throw badSetting(name);
  }
  return settings;
}

function smsGateway({ SMS_URL: url, SMS_BODY: body, SMS_HEADERS: headers, SMS_SUCCESS: success }) {
  if (!url) {
    if (body || headers) throw new SetupError('SMS_BODY and SMS_HEADERS need SMS_URL.');
    return null;
  }
  const missing = ['{to}', '{text}'].find((slot) => !`${url} ${body}`.includes(slot));
  if (missing) throw new SetupError(`SMS_URL or SMS_BODY must hold ${missing}.`);
  return { url, body, headers, success };
}

function payments({ PAYMENT_URL: url, PAYMENT_WEBHOOK_SECRET: secret, TEST_CARDS: testCards }) {
  if (url && testCards) {
    throw new SetupError('PAYMENT_URL cannot be used with TEST_CARDS, which gives visits away.');
  }
  if (url && !secret) {
    throw new SetupError('PAYMENT_URL needs PAYMENT_WEBHOOK_SECRET, or no payment is credited.');
  }
  return { url, secret, testCards, atDesk: !url && !testCards };
}

/** Turns environment variables into the server's configuration, or names the one that is wrong. */
export function readConfig(env, { lan = false } = {}) {
  const settings = readSettings(env);
  return {
    lan,
    host: lan ? '0.0.0.0' : settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY ?? false,
    dataDir: settings.DATA_DIR ?? envPaths('club-kiosk', { suffix: '' }).data,
    backupDir: settings.BACKUP_DIR,
    databaseUrl: settings.DATABASE_URL,
    webRoot: settings.WEB_DIR ?? path.join(PACKAGE_ROOT, 'dist', 'web'),
    sms: smsGateway(settings),
    payments: payments(settings),
    rateLimit: settings.RATE_LIMIT,
  };
}
