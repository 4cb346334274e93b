import { randomUUID } from 'node:crypto';
import { newNumber } from '../../server/test/support/client.js';
import { digitsOf, enterNumber } from '../../test-utils/kioskSteps';
import { launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { FATE } from '../../test-utils/network';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { SECOND, WEDNESDAY } from '../../test-utils/virtualTime';

const LEAVE = 'Leave my number for staff';
const STRANGER = { phoneE164: '+12015550188' };

const server = realServerForEachTest();
let club, tablet, ana;
beforeEach(async () => {
  ({ club, tablet } = await launchKiosk(server));
  ana = await club.addMember();
});

const requests = async () => (await club.ask('GET', '/requests')).requests;
const isOnTablet = (member) => JSON.stringify(tablet.storage).includes(digitsOf(member));

async function leaveNumber(member) {
  await enterNumber(member);
  await press(LEAVE);
  ['Thank you', 'Staff will finish your check-in'].forEach(expectText);
  await wait(4 * SECOND);
  expectWelcomeScreen();
}

test('a number is offered to staff only when it is whole, and kept only on the tap', async () => {
  await enterNumber({ phoneE164: '+1201555018' });
  expectNoText(LEAVE);
  await typeOnPad('8');
  expectNoText(LEAVE);
  await press('Submit');
  await press('Back');
  expect([await requests(), isOnTablet(STRANGER)]).toEqual([[], false]);

  await leaveNumber(STRANGER);
  expect(await requests()).toMatchObject([{ kind: 'unknown', ...STRANGER }]);
  expect(isOnTablet(STRANGER)).toBe(false);
});

test.each([
  ['offline', FATE.noNetwork],
  ['after a server error', FATE.badGateway],
])('a number left %s survives a restart, arrives once and makes no visit', async (_case, fate) => {
  tablet.network.fail(fate);
  await leaveNumber(ana);
  await launchApp(tablet);
  tablet.network.recover();
  tablet.network.plan('POST /kiosk/requests', FATE.resetAfterCommit);
  await wait(20 * SECOND);
  expect(await requests()).toMatchObject([{ kind: 'missed', at: WEDNESDAY }]);
  expect(await club.accountOf(ana)).toEqual({ balance: 5, visits: 0 });
  expect(isOnTablet(ana)).toBe(false);
});

test('a full list holds up no sign-out, and the number follows when there is room', async () => {
  for (let count = 0; count < 200; count += 1) {
    await club.ask('POST', '/kiosk/requests', {
      id: randomUUID(),
      phoneE164: newNumber(),
      at: WEDNESDAY,
    });
  }
  await club.checkIn(ana);
  await leaveNumber(STRANGER);
  await press('Sign Out');
  await press('Ana M.');
  expect(await club.visitsOf(ana)).toMatchObject([{ status: 'closed' }]);
  expectNoText('Kiosk is offline');

  await club.ask('DELETE', `/requests/${(await requests())[0].id}`);
  await wait(10 * SECOND);
  expect(await requests()).toContainEqual(expect.objectContaining(STRANGER));
});

test('a renewal whose link cannot be fetched offers to leave the number too', async () => {
  tablet.network.plan('POST /renewals', FATE.noNetwork);
  await leaveNumber(await club.addMember({ visitsRemaining: 0 }));
  expect(await requests()).toMatchObject([{ kind: 'missed' }]);
});
