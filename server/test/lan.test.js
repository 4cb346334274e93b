// The server runs in a network namespace of its own, so nothing reaches the machine's real network.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { stripVTControlCharacters } from 'node:util';
import jsQR from 'jsqr';
import { SQLITE } from './support/engines.js';
import { IN_NAMESPACES, inNamespace, IP } from './support/namespaces.js';
import { spawnFor } from './support/processes.js';

const link = (name, address) =>
  `${IP} link add ${name} type veth peer name ${name}p; ${IP} address add ${address}/24 dev ${name}; ` +
  `${IP} link set ${name} up; ${IP} link set ${name}p up`;

/** Starts `club-kiosk` on a made-up computer with these interfaces. */
async function spawnOn(t, interfaces, ...args) {
  const script = [
    `${IP} link set lo up`,
    ...Object.entries(interfaces).map((each) => link(...each)),
    `while ${IP} link show up | grep -q 'state DOWN\\|NO-CARRIER'; do sleep 0.1; done`,
  ].join('; ');
  return spawnFor(t, await SQLITE.newStore(), [...inNamespace('--net', script), ...args]);
}

/** Whether `url` answers a call from inside the server's namespace. */
function answers({ pid }, url) {
  const call = 'fetch(process.argv[1]).then(({ ok }) => process.exit(ok ? 0 : 1))';
  const inside = ['--target', pid, '--user', '--net', '--preserve-credentials'];
  return (
    spawnSync('nsenter', [...inside, process.execPath, '-e', call, `${url}/health`]).status === 0
  );
}

/** Reads the printed code as a camera would. Each character is two modules, one above the other. */
function scan(output) {
  const SCALE = 4;
  const lines = stripVTControlCharacters(output).match(/^[ █▀▄]{21,}$/gm);
  const modules = lines.flatMap((line) =>
    ['█▀', '█▄'].map((dark) => [...line].map((sign) => dark.includes(sign))),
  );
  const pixelsOf = (row) => row.flatMap((isDark) => Array(4 * SCALE).fill(isDark ? 0 : 255));
  const pixels = modules.flatMap((row) => Array(SCALE).fill(pixelsOf(row)).flat());
  const size = [modules[0].length * SCALE, modules.length * SCALE];
  return jsQR(new Uint8ClampedArray(pixels), ...size, { inversionAttempts: 'dontInvert' }).data;
}

const COMPUTER = { docker0: '172.17.0.1', wlan0: '192.168.7.20' };
const urlOnWifi = (server) => `http://${COMPUTER.wlan0}:${new URL(server.url).port}`;

for (const flags of [['--lan'], ['--lan', '--demo']]) {
  test(
    `${flags.join(' ')} serves the club's network, and prints its address as a QR code`,
    IN_NAMESPACES,
    async (t) => {
      const server = await spawnOn(t, COMPUTER, ...flags);
      assert.equal(scan(server.output()), urlOnWifi(server));
      assert.match(
        server.output(),
        /PUBLIC_URL to http:\/\/172\.17\.0\.1:\d+\nThis is plain HTTP: .*\n/,
      );
      assert.ok(answers(server, urlOnWifi(server)));
    },
  );
}

test(
  'by default the network gets no answer, and the start names --lan',
  IN_NAMESPACES,
  async (t) => {
    const server = await spawnOn(t, COMPUTER);
    assert.deepEqual(
      [answers(server, server.url), answers(server, urlOnWifi(server))],
      [true, false],
    );
    assert.match(server.output(), /npm start -- --lan/);
  },
);

test('--lan on a computer with no network says so', IN_NAMESPACES, async (t) => {
  assert.match(
    (await spawnOn(t, {}, '--lan')).output(),
    /Connect this computer to the club's network/,
  );
});
