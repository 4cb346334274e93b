// The ways back from a member's mistakes.
import { kioskTexts } from '../../locales/kiosk';
import { digitsOf, enterNumber, tiles } from '../../test-utils/kioskSteps';
import { launchApp, launchKiosk, press, typeOnPad, wait } from '../../test-utils/launchApp';
import { FATE } from '../../test-utils/network';
import { expectNoText, expectText } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { DAY, HOUR, jumpTo, SECOND } from '../../test-utils/virtualTime';

const server = realServerForEachTest();
let club, tablet, ana;
beforeEach(async () => {
  ({ club, tablet } = await launchKiosk(server));
  ana = await club.addMember({ phoneE164: '+12015550123' });
});

const CONNECTIONS = [
  ['online', () => {}],
  ['with the network just gone', () => tablet.network.fail()],
];

async function reconnect() {
  tablet.network.recover();
  await wait(10 * SECOND);
}

test('after "not found" the next person’s digits start a new number', async () => {
  await enterNumber({ phoneE164: '+12015550199' });
  await typeOnPad(digitsOf(ana));
  await press('Submit');
  expectText('Welcome, Ana');
});

test('Back keeps the member’s language, and she is greeted in it on another day', async () => {
  const es = kioskTexts('es');
  for (const name of ['Español', es('welcome.signOut'), es('back'), es('welcome.signIn')])
    await press(name);
  await typeOnPad(digitsOf(ana));
  await press(es('pad.submit'));
  await press(es('greeting.finish'));
  jumpTo(Date.now() + DAY);
  await enterNumber(ana);
  expectText(es('greeting.title', { name: 'Ana' }));
});

test('the offline notice goes when the server is back, and the digits stay', async () => {
  tablet.network.fail();
  await enterNumber(ana);
  await wait(5 * SECOND);
  expectText('Offline – please ask staff');
  await reconnect();
  expectNoText('Offline – please ask staff');
  await press('Submit');
  expectText('Welcome, Ana');
});

test.each(CONNECTIONS)('"Not Ana M.?" gives the visit back, %s', async (_case, disconnect) => {
  await enterNumber(ana);
  disconnect();
  await press('Not Ana M.?');
  expectText('(201) 555-0123');
  await launchApp(tablet);
  await press('Sign Out');
  expect(tiles()).toEqual([]);

  await reconnect();
  expect(tiles()).toEqual([]);
  expect(await club.accountOf(ana)).toEqual({ balance: 5, visits: 0 });
  expect((await club.ask('GET', '/visits/today')).takenBack).toMatchObject([{ firstName: 'Ana' }]);
});

test.each(CONNECTIONS)('Undo on Goodbye puts the name back, %s', async (_case, disconnect) => {
  await enterNumber(ana);
  await press('Tap anywhere to finish');
  disconnect();
  for (const name of ['Sign Out', 'Ana M.', 'Undo']) await press(name);
  expect(tiles()).toEqual(['Ana M.']);
  await launchApp(tablet);
  await press('Sign Out');
  expect(tiles()).toEqual(['Ana M.']);

  await reconnect();
  expect(await club.visitsOf(ana)).toMatchObject([{ status: 'open', signedOutAt: null }]);
  await press('Ana M.');
  expect(await club.visitsOf(ana)).toMatchObject([{ status: 'closed' }]);
});

test('a name stays back while only its Undo cannot be sent', async () => {
  const { visitId } = await club.checkIn(ana);
  tablet.network.plan(`POST /visits/${visitId}/reopen`, ...Array(20).fill(FATE.badGateway));
  for (const name of ['Sign Out', 'Ana M.', 'Undo']) await press(name);
  await wait(6 * SECOND);
  expect(await club.visitsOf(ana)).toMatchObject([{ status: 'closed' }]);
  expect(tiles()).toEqual(['Ana M.']);
});

test.each([
  ['back', -2 * HOUR],
  ['three days ahead', 3 * DAY],
])('setting the tablet’s clock %s changes nothing, even offline', async (_case, jump) => {
  await enterNumber(ana);
  tablet.network.fail();
  await wait(20 * SECOND);
  jest.setSystemTime(Date.now() + jump);
  server.clockAheadMs = -jump;
  await wait(SECOND);
  ['Wednesday, January 6', /^9:00\sAM$/].forEach(expectText);
  await press('Sign Out');
  await wait(SECOND);
  await press('Ana M.');

  await reconnect();
  const [{ signedInAt, signedOutAt }] = await club.visitsOf(ana);
  expect(Date.parse(signedOutAt) - Date.parse(signedInAt)).toBe(22 * SECOND);
});
