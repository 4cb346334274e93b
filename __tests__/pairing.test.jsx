// Setting up the installed app. Every address leads to the one test server, and each call notes which it used.
import { act } from '@testing-library/react-native';
import { BatteryState, getPowerStateAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { appPairingUrl } from '../domain/pairing.js';
import { enterNumber, tiles } from '../test-utils/kioskSteps';
import { fillIn, launchApp, press, wait } from '../test-utils/launchApp';
import { FATE } from '../test-utils/network';
import { expectText, expectWelcomeScreen } from '../test-utils/onScreen';
import { realServerForEachTest } from '../test-utils/realServer';
import { openSampleClub } from '../test-utils/sampleClub';
import { listenersOf } from '../test-utils/systemEvents';
import { newTablet, operatorTablet } from '../test-utils/tablet';
import { DAY, MINUTE, SECOND, startClock } from '../test-utils/virtualTime';

const LAPTOP = 'http://192.168.1.20:3000';
const SIGNED_OUT = 'Kiosk signed out – staff needed';

const server = realServerForEachTest();
let club, tablet, linkListeners;
beforeEach(async () => {
  startClock();
  linkListeners = listenersOf(Linking);
  club = await openSampleClub(server);
  tablet = newTablet(server);
});

const newCode = async (owner = club, kiosk = true) =>
  (await owner.ask('POST', '/devices/invites', { name: 'Door tablet', kiosk })).code;
const doorTablet = async () => (await club.ask('GET', '/devices')).devices.at(-1);
const addressesOf = (calls) => [...new Set(calls.map(({ baseURL }) => baseURL))];

async function launchByScanning() {
  Linking.getInitialURL.mockResolvedValueOnce(
    appPairingUrl({ address: LAPTOP, code: await newCode() }),
  );
  await launchApp(tablet);
}

async function scan(address, code) {
  act(() =>
    linkListeners.forEach((listener) => listener({ url: appPairingUrl({ address, code }) })),
  );
  await wait();
}

async function typeCode(code) {
  await fillIn({ 'Pairing code': code });
  await press('Pair');
}

test('a scanned code makes a locked kiosk of the server that it names, which reports on itself', async () => {
  await launchByScanning();
  expectWelcomeScreen();
  const before = tablet.network.sent().length;
  await launchApp(tablet);
  await enterNumber(await club.addMember());
  expectText('Welcome, Ana');
  expect(addressesOf(tablet.network.sent().slice(before))).toEqual([LAPTOP]);

  getPowerStateAsync.mockResolvedValueOnce({
    batteryLevel: 0.8,
    batteryState: BatteryState.NOT_CHARGING,
  });
  await wait(11 * SECOND);
  expect(await doorTablet()).toMatchObject({
    kiosk: true,
    appVersion: '1.0.0',
    unsent: 0,
    batteryPercent: 80,
    pluggedIn: true,
  });
});

test('a build with no server asks for one, and takes plain HTTP only for a local address', async () => {
  const withoutDefault = jest.replaceProperty(Constants.expoConfig.extra, 'apiUrl', '');
  await launchApp(tablet);
  withoutDefault.restore();
  await scan('http://kiosk.example.com', await newCode());
  await press('Close');
  await fillIn({ 'Server address': 'http://kiosk.example.com' });
  await press('Connect');
  expectText(/^Plain HTTP is taken only/);
  expect(tablet.network.sent()).toEqual([]);

  await fillIn({ 'Server address': '192.168.1.20:3000' });
  tablet.network.plan('GET /health', FATE.portal(200));
  await press('Connect');
  expectText(/^No Club Kiosk server answered/);
  await press('Connect');
  expectText(/code will be in the server's terminal/);
  await press('Use a pairing code');
  await typeCode((await newCode(club, false)).toLowerCase());
  expectText('Visits today');
  expect(addressesOf(tablet.network.sent())).toEqual([LAPTOP]);
});

test('a device that is signed in asks first, and its old tokens never go to the new server', async () => {
  const { client, ...device } = await operatorTablet(club);
  const { token, refreshToken, serverUrl } = client.currentSession();
  await launchApp(device.tablet);
  await scan(LAPTOP, await newCode(await openSampleClub(server, { name: 'Harbour Club' }), false));
  expect(device.tablet.network.sent('POST /auth/pair')).toEqual([]);
  await press('Pair');
  await wait(11 * SECOND);
  expectText('Harbour Club');

  const hasOldToken = (call) =>
    [token, refreshToken].some((secret) =>
      JSON.stringify([call.headers, call.data]).includes(secret),
    );
  const withTokens = device.tablet.network
    .sent()
    .filter((call) => hasOldToken(call) || call.headers.authorization);
  expect(addressesOf(withTokens.filter(hasOldToken))).toEqual([serverUrl]);
  expect(addressesOf(withTokens.filter((call) => !hasOldToken(call)))).toEqual([LAPTOP]);
});

test('a removed kiosk erases its names and numbers, and takes only its own club’s code', async () => {
  await launchByScanning();
  await enterNumber(await club.addMember());
  await press('Tap anywhere to finish');
  tablet.network.fail();
  await enterNumber({ phoneE164: '+12015550188' });
  await press('Leave my number for staff');
  await club.ask('DELETE', `/devices/${(await doorTablet()).id}`);
  tablet.network.recover();
  await wait(11 * SECOND);
  expectText(SIGNED_OUT);
  expect(JSON.stringify([tablet.storage, tablet.keychain])).not.toMatch(/Ana|5550188/);

  await scan('http://10.0.0.9', await newCode(await openSampleClub(server)));
  expectText('This kiosk takes only the codes of its own club');
  expect(addressesOf(tablet.network.sent('POST /auth/pair'))).toEqual([LAPTOP]);
  await press('Close');
  await press('Use a pairing code');
  await typeCode(await newCode());
  await press('Sign Out');
  expect(tiles()).toEqual(['Ana M.']);
});

test('a kiosk that a wrong clock has signed out keeps everything, tries slowly, and carries on', async () => {
  await launchByScanning();
  await enterNumber(await club.addMember());
  server.clockAheadMs = 365 * DAY;
  await server.restart();
  await wait(11 * SECOND);
  await launchApp(tablet);
  expectText(SIGNED_OUT);
  expect(tablet.storage['club-kiosk.roster']).toContain('Ana');
  await wait(SECOND);
  const before = tablet.network.sent().length;
  await wait(2 * MINUTE);
  expect(tablet.network.sent().length - before).toBe(4);

  server.clockAheadMs = 0;
  await wait(30 * SECOND);
  await enterNumber(await club.addMember({ firstName: 'Bea' }));
  expectText('Welcome, Bea');
});
