import { writeNote } from '../db/notes.js';

export const PROXY_ADVICE =
  "Calls come through a proxy, so all callers share one address and its limits. Set TRUST_PROXY to the proxy's address.";

/** Tells the host, once for each start, that forwarded calls arrive and no proxy is trusted. */
export function watchForProxy(app, { trustProxy }) {
  let isKnown = Boolean(trustProxy);
  app.addHook('onRequest', ({ headers }, reply, done) => {
    if (!isKnown && (headers['x-forwarded-for'] || headers.forwarded || headers['x-real-ip'])) {
      isKnown = true;
      app.log.warn(PROXY_ADVICE);
      app.database
        .write((trx) => writeNote(trx, 'forwardedAt', Date.now()))
        .catch((err) => app.log.error({ err }));
    }
    done();
  });
}
