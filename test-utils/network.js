import { never, sleep } from './virtualTime';

const page = (status, html) => ({ status, headers: { 'content-type': 'text/html' }, data: html });
const badGateway = () => page(502, '<h1>502 Bad Gateway</h1>');
const reset = () => Promise.reject(new Error('Network Error'));

/** What can become of a call. Each is given `deliver`, which takes the request to the server. */
export const FATE = {
  delivered: (deliver) => deliver(),
  requestLost: never,
  replyLost: (deliver) => deliver().then(never),
  noNetwork: reset,
  resetAfterCommit: (deliver) => deliver().then(reset),
  badGateway,
  badGatewayAfterCommit: (deliver) => deliver().then(badGateway),
  portal: (status) => () => page(status, '<html><body>Accept the Wi-Fi terms</body></html>'),
  cutShort: async (deliver) => {
    const reply = await deliver();
    return reply.data ? { ...reply, data: JSON.stringify(reply.data).slice(0, -1) } : reset();
  },
  slowRequest: (ms) => (deliver) => sleep(ms).then(deliver),
  slowReply: (ms) => (deliver) => deliver().then((reply) => sleep(ms).then(() => reply)),
  duplicated: (ms) => (deliver) => {
    sleep(ms)
      .then(deliver)
      .catch(() => {});
    return deliver();
  },
};

/** The way from one tablet to a server. A route is the start of a line like `POST /renewals`. */
export function networkTo(server) {
  const calls = [];
  const planned = [];
  let usualFate;

  return {
    sent: (route = '') => calls.filter(({ line }) => line.startsWith(route)),

    /** The next calls on a route meet these fates, one each. */
    plan: (route, ...fates) => planned.push(...fates.map((fate) => ({ route, fate }))),

    /** Every other call meets this fate, until `recover`. */
    fail: (fate = FATE.noNetwork) => (usualFate = fate),

    recover() {
      usualFate = undefined;
      planned.length = 0;
    },

    async carry(request) {
      const call = { ...request, line: `${request.method} ${request.url}` };
      calls.push(call);
      const place = planned.findIndex(({ route }) => call.line.startsWith(route));
      const fate = place < 0 ? (usualFate ?? FATE.delivered) : planned.splice(place, 1)[0].fate;
      return fate(() => server.answer(request), call);
    },
  };
}
