import assert from 'node:assert/strict';
import { MINUTE } from '../time.js';
import { expectStatus, newNumber, wrongCode } from './support/client.js';
import { clubTest } from './support/in-process.js';

/** The address that the club's own device signed in from. */
const AT_THE_CLUB = '127.0.0.1';

function strangerTest(title, body) {
  clubTest(title, { env: { TRUST_PROXY: AT_THE_CLUB } }, ({ server, club, clock }) => {
    const { phoneE164: owner } = club.operator;
    const from = (address, phoneE164 = owner) => {
      const post = (path, fields) =>
        server.post(path, { phoneE164, ...fields }, { 'x-forwarded-for': address });
      const ask = () => post('/auth/code');
      const verify = (code = server.codeFor(phoneE164)) => post('/auth/verify', { code });
      async function pester() {
        await ask();
        for (let guess = 0; guess < 6; guess += 1)
          await verify(wrongCode(server.codeFor(phoneE164)));
      }
      return { ask, verify, pester };
    };
    return body({ server, clock, from });
  });
}

strangerTest(
  "one stranger uses up neither the owner's code, nor their tries, nor their day's texts",
  async ({ server, clock, from }) => {
    const [travelling, stranger] = [from('198.51.100.7'), from('192.0.2.1')];
    await travelling.ask();
    const code = server.texts.at(-1).text.slice(0, 6);
    for (let guess = 0; guess < 6; guess += 1) await stranger.verify(wrongCode(code));
    await stranger.pester();
    expectStatus(await travelling.verify(code), 200);

    for (let round = 0; round < 30; round += 1) {
      await stranger.pester();
      for (let other = 0; other < 8; other += 1) await from('192.0.2.1', newNumber()).ask();
      clock.pass(30 * MINUTE);
    }
    for (const caller of [travelling, from('198.51.100.8', newNumber())]) {
      expectStatus(await caller.ask(), 204);
      expectStatus(await caller.verify(), 200);
    }
  },
);

strangerTest(
  'all strangers together get 20 texts and 100 guesses a day, and the club keeps its own',
  async ({ server, from }) => {
    for (let n = 1; n <= 30; n += 1) await from(`192.0.2.${n}`).pester();
    assert.equal(server.texts.length, 20);
    assert.equal((await server.db.selectFrom('guesses').select('address').execute()).length, 100);
    assert.equal((await from('192.0.2.99').verify()).body.error, 'rate_limited');
    expectStatus(await from(AT_THE_CLUB).ask(), 204);
    expectStatus(await from(AT_THE_CLUB).verify(), 200);
  },
);

strangerTest(
  "no reply tells whether a number has a club, even once the day's 200 codes are gone",
  async ({ server, from }) => {
    async function repliesTo(address) {
      const replies = await Promise.all([from(address).ask(), from(address, newNumber()).ask()]);
      assert.deepEqual(replies[0].body, replies[1].body);
      return replies.map(({ status }) => status);
    }
    assert.deepEqual(await repliesTo('198.51.100.1'), [204, 204]);
    for (let n = 1; n <= 200; n += 1) await from(`192.0.2.${n}`, newNumber()).ask();
    assert.deepEqual([server.texts.length, await repliesTo('198.51.100.2')], [200, [429, 429]]);
    expectStatus(await from(AT_THE_CLUB).ask(), 204);
  },
);

strangerTest('a phone that changes networks can still use its code', async ({ from }) => {
  await from('198.51.100.7').ask();
  expectStatus(await from('203.0.113.9').verify(), 200);
});
