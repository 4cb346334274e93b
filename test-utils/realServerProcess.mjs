// The real server on loopback, in a process of its own, obeying realServer.js.
import { mock } from 'node:test';
import { startServer } from '../server/test/support/in-process.js';
import { scratchFolder } from '../server/test/support/programs.js';
import { sendPayment } from '../server/test/support/client.js';

let server;
let folder;

async function restart() {
  await server?.app.close();
  server = await startServer({ after() {} }, { DATA_DIR: folder, RATE_LIMIT: '100000000' });
}

const COMMANDS = {
  restart,
  startEmpty() {
    folder = scratchFolder();
    return restart();
  },
  codeFor: (number) => server.codeFor(number),
  pay: async (id, type) => (await sendPayment(server, id, { type })).status,
  async answer({ method, url, data, headers }) {
    const reply = await server.send(
      method,
      url,
      data?.type === 'Buffer' ? Buffer.from(data) : data,
      headers,
    );
    return { status: reply.status, headers: Object.fromEntries(reply.headers), data: reply.body };
  },
};

mock.timers.enable({ apis: ['Date'] });
process.on('disconnect', () => process.exit());
process.on('message', async ({ command, args, now }) => {
  mock.timers.setTime(now);
  try {
    process.send({ result: await COMMANDS[command](...args) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
