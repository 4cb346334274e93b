import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { openOrExplain } from './db/open.js';
import { startHousekeeping } from './housekeeping.js';
import { SetupError } from './setup-error.js';
import { startLines } from './start-lines.js';
import { SECOND } from './time.js';

// Longer than the slowest call, which is one that waits for the SMS gateway.
const GRACE = 20 * SECOND;

/** Serves until a signal. `beforeListening(app)` may resolve to more lines to print at the start. */
export async function serve(config, { beforeListening } = {}) {
  const app = await openOrExplain(buildApp, config);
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
  console.log([...startLines(app, config), ...extraLines].join('\n'));
}
