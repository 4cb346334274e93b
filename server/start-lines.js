import { existsSync } from 'node:fs';
import path from 'node:path';
import { renderUnicodeCompact } from 'uqr';
import { isThisComputerOnly } from '../domain/serverUrl.js';
import { listeningUrl } from './app.js';
import { lanUrls } from './lan.js';

/** Black on white, whatever the terminal's own colours, since not every camera reads an inverted code. */
const qrCode = (url) =>
  renderUnicodeCompact(url, { border: 2, invert: true }).replace(/^.+$/gm, '\x1b[30;107m$&\x1b[0m');

function addressLines(app, { lan, publicUrl }) {
  const url = app.publicUrl();
  if (isThisComputerOnly(url)) {
    return [
      lan
        ? "Tablets and phones cannot reach this address. Connect this computer to the club's network, and leave PUBLIC_URL unset."
        : 'Tablets and phones cannot reach this address. To let them, start with --lan: npm start -- --lan',
    ];
  }
  if (!lan) return [publicUrl && `Tablets and phones use ${url}`];
  const others = publicUrl ? [] : lanUrls(app).slice(1);
  return [
    `On a phone on the club's network, scan this code or open ${url}`,
    qrCode(url),
    others.length > 0 &&
      `If that is not the club's network, set PUBLIC_URL to ${others.join(' or ')}`,
    url.startsWith('http:') &&
      'This is plain HTTP: others on this network could read or alter its traffic, and a tablet cannot start while the server is off.',
  ];
}

/** What the server prints once it is listening. */
export function startLines(app, config) {
  const { payments } = config;
  return [
    `Club Kiosk is listening on ${listeningUrl(app)}`,
    config.databaseUrl ? 'Data is in PostgreSQL.' : `Data is in ${config.dataDir}`,
    ...addressLines(app, config),
    !config.sms && 'SMS_URL is not set, so security codes are printed here.',
    payments.testCards && 'Test cards are on: anyone can renew without paying.',
    payments.atDesk && 'PAYMENT_URL is not set, so members renew at the desk.',
    !existsSync(path.join(config.webRoot, 'index.html')) &&
      `There is no web app in ${config.webRoot}, so only the API is served.`,
  ].filter(Boolean);
}
