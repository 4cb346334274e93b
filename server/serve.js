import { existsSync } from 'node:fs';
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { buildApp, listeningUrl } from './app.js';
import { startHousekeeping } from './housekeeping.js';
import { exitOn, sqliteProblem } from './requirements.js';
import { SetupError } from './setup-error.js';
import { SECOND } from './time.js';

// Longer than the slowest call, which is one that waits for the SMS gateway.
const GRACE = 20 * SECOND;
const UNREACHABLE = /^(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1?\])$/;

function notesOn(config, publicUrl) {
  const { payments } = config;
  return [
    config.databaseUrl ? 'Data is in PostgreSQL.' : `Data is in ${config.dataDir}`,
    config.publicUrl && `Tablets and phones use ${publicUrl}`,
    UNREACHABLE.test(new URL(publicUrl).hostname) &&
      'Tablets and phones cannot reach this address. To let them, set HOST=0.0.0.0 and set ' +
        "PUBLIC_URL to this computer's address on the network.",
    !config.sms && 'SMS_URL is not set, so security codes are printed here.',
    payments.testCards && 'Test cards are on: anyone can renew without paying.',
    payments.atDesk && 'PAYMENT_URL is not set, so members renew at the desk.',
    !existsSync(path.join(config.webRoot, 'index.html')) &&
      `There is no web app in ${config.webRoot}, so only the API is served.`,
  ].filter(Boolean);
}

async function open(config) {
  if (!config.databaseUrl) exitOn(sqliteProblem());
  try {
    return await buildApp(config);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${config.dataDir})`;
    throw new SetupError(`Cannot open the database ${place}: ${error.message || error.code}`);
  }
}

/** Serves until a signal. `beforeListening(app)` may resolve to more lines to print at the start. */
export async function serve(config, { beforeListening } = {}) {
  const app = await open(config);
  const extraLines = (await beforeListening?.(app)) ?? [];
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await app.close();
    const place = `HOST ${config.host}, PORT ${config.port}`;
    const reason = error.code === 'EADDRINUSE' ? 'the port is in use' : error.message;
    throw new SetupError(`Cannot listen on ${place}: ${reason}.`);
  }

  const stopHousekeeping = startHousekeeping(app, config);
  closeWithGrace({ delay: GRACE }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'Stopping after an unexpected error.');
    await stopHousekeeping();
    // Node closes only the connections that are idle now; the rest would linger after their reply.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
  });
  const address = `Club Kiosk is listening on ${listeningUrl(app)}`;
  console.log([address, ...notesOn(config, app.publicUrl()), ...extraLines].join('\n'));
}
