import { enterNumber, tiles } from '../../test-utils/kioskSteps';
import { launchApp, launchKiosk, press, wait } from '../../test-utils/launchApp';
import { expectNoText, expectText, expectWelcomeScreen } from '../../test-utils/onScreen';
import { realServerForEachTest } from '../../test-utils/realServer';
import { jumpTo, SECOND } from '../../test-utils/virtualTime';

const server = realServerForEachTest();
let club, tablet, ana;
beforeEach(async () => {
  ({ club, tablet } = await launchKiosk(server));
  await club.checkIn(await club.addMember({ firstName: 'Zoe', lastName: 'Ng' }));
  ana = await club.addMember();
  await enterNumber(ana);
  await press('Tap anywhere to finish');
});

const statusOf = async (member) => (await club.visitsOf(member))[0].status;

test('one tap says goodbye, closes the visit and takes the name off the list', async () => {
  await press('Sign Out');
  expect(tiles()).toEqual(['Ana M.', 'Zoe N.']);
  await press('Ana M.');
  expectText('Goodbye, Ana');
  expect(await statusOf(ana)).toBe('closed');
  await wait(3 * SECOND);
  expectWelcomeScreen();
  await press('Sign Out');
  expect(tiles()).toEqual(['Zoe N.']);
});

test('offline, a name stays gone through a relaunch, and closes on reconnect', async () => {
  tablet.network.fail();
  await press('Sign Out');
  await press('Ana M.');
  expectText('Goodbye, Ana');
  await launchApp(tablet);
  await press('Sign Out');
  expectText('Nobody is checked in');
  expect(await statusOf(ana)).toBe('open');

  tablet.network.recover();
  await wait(10 * SECOND);
  expect(await statusOf(ana)).toBe('closed');
  expect(tiles()).toEqual(['Zoe N.']);
});

test('there is no Goodbye for a tap that could not be stored', async () => {
  await press('Sign Out');
  tablet.beforeDisk = (_operation, key) => /outbox/.test(key) && Promise.reject(new Error());
  await press('Ana M.');
  expectNoText(/Goodbye/);
  expectText('Something went wrong – please ask staff');
});

test('a deleted member leaves the open list within 4 s', async () => {
  await press('Sign Out');
  await club.ask('DELETE', `/members/${ana.id}`);
  await wait(4 * SECOND);
  expect(tiles()).toEqual(['Zoe N.']);
});

test('the list empties at the club’s midnight, with no network', async () => {
  tablet.network.fail();
  jumpTo('2027-01-06T23:59:58-06:00');
  await press('Sign Out');
  expect(tiles()).toEqual(['Ana M.']);
  await wait(3 * SECOND);
  expectText('Nobody is checked in');
});
