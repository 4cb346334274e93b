import { fork } from 'node:child_process';
import { once } from 'node:events';
import { withClockHeld } from './virtualTime';

/**
 * The real server, empty at the start of each test, with the stand-in's methods and `restart`.
 * Its clock is the test's, plus `clockAheadMs`.
 */
export function realServerForEachTest() {
  let child;
  const remote =
    (command) =>
    (...args) =>
      withClockHeld(async () => {
        child.send({ command, args, now: Date.now() + server.clockAheadMs });
        const [{ result, error }] = await once(child, 'message');
        if (error) throw new Error(error);
        // Copied, so that its arrays and objects are of the test's own realm.
        return result && JSON.parse(JSON.stringify(result));
      });
  const server = {
    clockAheadMs: 0,
    answer: ({ signal, ...request }) => remote('answer')(request),
    codeFor: remote('codeFor'),
    pay: remote('pay'),
    restart: remote('restart'),
  };

  beforeAll(() => {
    child = fork(require.resolve('./realServerProcess.mjs'), { execArgv: ['--no-warnings'] });
  });
  beforeEach(() => {
    server.clockAheadMs = 0;
    return remote('startEmpty')();
  });
  afterAll(() =>
    withClockHeld(() => {
      child.disconnect();
      return once(child, 'exit');
    }),
  );
  return server;
}
