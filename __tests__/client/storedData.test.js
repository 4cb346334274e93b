import fc from 'fast-check';
import { formatPrice } from '../../domain/money.js';
import { FATE } from '../../test-utils/network';
import { PIN } from '../../test-utils/sampleClub';
import { newStandIn } from '../../test-utils/standIn';
import { anyDamage, damaged } from '../../test-utils/storeDamage';
import { newTablet } from '../../test-utils/tablet';
import { finish, pass, SECOND, startClock } from '../../test-utils/virtualTime';
import FORMAT_1 from '../fixtures/tablet-format-1.json';
import FORMAT_2 from '../fixtures/tablet-format-2.json';

const CLUB_ID = 'ad1c7493-56fa-4ea0-bc6d-c0af2aedfc9c';
const ANA_VISIT = 'b19fca42-f472-4bac-b1e9-b890ed151868';

beforeEach(() => startClock('2027-01-06T15:01:10.000Z'));

describe('a tablet last used with the first release', () => {
  let tablet, client;
  beforeEach(async () => {
    tablet = newTablet(newStandIn(), FORMAT_1);
    client = await tablet.launch();
  });

  test('opens as the same kiosk, with its club, list and clock', () => {
    expect([client.side(), client.state().connection.hasSession]).toEqual(['kiosk', true]);
    expect(client.state().club.settings).toMatchObject({
      id: CLUB_ID,
      name: 'Sunrise Nutrition',
      timeZone: 'America/Chicago',
      region: 'US',
      defaultWeeklyGoal: 3,
      idleTimeoutSec: 30,
      package: { name: '10-visit pass', visits: 10, validityDays: 30, priceMinor: 4500 },
    });
    expect(client.names()).toEqual(['Bea', 'Zoë']);
    expect(client.state().roster.endsAt).toBe(Date.parse('2027-01-07T06:00:00.000Z'));
    expect(client.serverNow()).toBe(Date.parse('2027-01-06T15:02:40.000Z'));
    expect(client.currentSession()).toMatchObject({
      refreshToken: '48c73f17-a09a-4137-9217-73268c15f423',
      operatorPhone: '+15552000001',
    });
    expect(client.state().connection.isOwner).toBe(true);
  });

  test('keeps its PIN, and the rest of the wait after wrong ones', async () => {
    expect([client.pinWaitLeftMs(), client.unlockWithPin(PIN)]).toEqual([20 * SECOND, false]);
    await pass(20 * SECOND);
    expect([client.unlockWithPin(PIN), client.side()]).toEqual([true, 'operator']);
  });

  test('sends all that its outbox owed, under its token', async () => {
    tablet.network.plan('POST', () => ({ status: 200, data: { id: ANA_VISIT, status: 'closed' } }));
    tablet.network.fail(() => ({ status: 204 }));
    await finish(client.drainOutbox());
    expect(tablet.network.sent()).toMatchObject([
      {
        line: `POST /visits/${ANA_VISIT}/close`,
        data: { at: '2027-01-06T15:02:30.000Z' },
        headers: { authorization: 'Bearer 5d6de2ff-7da1-493c-8f71-00907760c93e' },
      },
      { line: 'DELETE /kiosk/checkin/d1f3af4c-2ba1-4828-9511-804fb83b1ff4' },
      { line: 'DELETE /kiosk/checkin/a7488906-8dac-4e6d-b52c-fc8a1c4a1021' },
    ]);
    expect(await client.readOutbox()).toEqual([]);
  });
});

test('a paired tablet in format 2 opens as a staff kiosk, and sends all that it owed to its own server', async () => {
  const tablet = newTablet(newStandIn(), FORMAT_2);
  const client = await tablet.launch();
  expect([client.side(), client.state().connection.isOwner]).toEqual(['kiosk', false]);
  expect(client.names()).toEqual(['Bea', 'Zoë']);

  expect(client.state()).toMatchObject({
    club: { settings: { accent: 'purple', notice: 'Closed Monday' } },
    logo: { image: { width: 12 } },
    preferences: { language: 'pt' },
  });

  tablet.network.fail(() => ({ status: 204 }));
  tablet.network.plan(
    'POST /visits',
    ...['closed', 'open'].map((status) => () => ({ status: 200, data: { status } })),
  );
  await finish(client.drainOutbox());
  const baseURL = 'http://192.168.1.20:3000';
  expect(tablet.network.sent()).toMatchObject([
    { baseURL, line: expect.stringMatching('^DELETE /kiosk/checkin/') },
    { baseURL, line: expect.stringMatching('/close$') },
    { baseURL, line: expect.stringMatching('/reopen$') },
    { baseURL, line: 'POST /kiosk/requests', data: { phoneE164: '+12015550188' } },
  ]);
  expect([await client.readOutbox(), client.unlockWithPin(PIN)]).toEqual([[], true]);
});

test.each([
  [1, FORMAT_1],
  [2, FORMAT_2],
])(
  'damage to any value of format %i leaves a locked kiosk whose state is sound',
  async (_format, stored) => {
    async function check(damage) {
      const tablet = newTablet(newStandIn(), damaged(stored, damage));
      tablet.network.fail(FATE.noNetwork);
      const client = await tablet.launch();
      client.unlockWithPin('1234');
      expect(client.side()).toBe('kiosk');

      expect(typeof client.serverNow()).toBe('number');
      expect(client.pinWaitLeftMs()).toBeLessThanOrEqual(60 * 60 * SECOND);
      expect(client.names()).toEqual(client.names().map(String));
      const { settings } = client.state().club;
      if (settings) {
        expect(settings.idleTimeoutSec).toEqual(expect.any(Number));
        expect(settings.idleTimeoutSec).toBeGreaterThanOrEqual(15);
        expect(settings.idleTimeoutSec).toBeLessThanOrEqual(120);
        expect(formatPrice(settings.package.priceMinor, settings.package.currency, 'en')).toMatch(
          /\d/,
        );
      }
      await finish(client.signOutVisit(ANA_VISIT));
    }
    await fc.assert(fc.asyncProperty(anyDamage(stored), check), { seed: 4, numRuns: 400 });
  },
);

test('storage that cannot be read at all leaves a locked kiosk', async () => {
  const tablet = newTablet(newStandIn(), FORMAT_1);
  tablet.beforeDisk = (operation, key) =>
    operation === 'read' && key in tablet.storage && Promise.reject(new Error());
  expect((await tablet.launch()).side()).toBe('kiosk');
});
