import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUB, operatorApi, seedClub } from './support/club.mjs';
import { button, field, see, seeWelcome, tap, text, typeNumber } from './support/controls.mjs';
import { choose, fillIn, seeAtField } from './support/forms.mjs';
import { openOperator, openServer, openTablet, PLAIN_HTTP_HOST } from './support/open.mjs';
import { leaveKiosk, openPinPrompt, signInOperator, startKiosk } from './support/steps.mjs';

const SETUP = {
  'Club name': ' Sol  Nutrición ',
  'Package name': 'Ten',
  Visits: '10',
  'Valid for (days)': '30',
};

async function openSetup(t, tablet) {
  const server = await openServer(t);
  const api = await operatorApi(server);
  const page = await openTablet(t, server.url, tablet);
  await signInOperator(page, server);
  return { api, page };
}

async function saveAndReturn(page) {
  await tap(page, 'Save');
  await button(page, 'Start kiosk').waitFor();
}

const seeCount = (page, name, count) =>
  field(page, name).getByText(`${count}`, { exact: true }).waitFor();

test('Club setup starts from the device, and reads a price with a comma', async (t) => {
  const { api, page } = await openSetup(t, { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await fillIn(page, { ...SETUP, Price: '19,99' });
  await seeAtField(page, 'Price', 'Members see €19.99');
  await saveAndReturn(page);
  const { name, timeZone, region, defaultWeeklyGoal, package: terms } = await api.get('/club');
  assert.deepEqual(
    [name, timeZone, region, defaultWeeklyGoal],
    ['Sol Nutrición', 'Europe/Berlin', 'US', 3],
  );
  assert.deepEqual(terms, {
    name: 'Ten',
    visits: 10,
    validityDays: 30,
    priceMinor: 1999,
    currency: 'EUR',
  });
});

test('zone, country and currency come from searchable lists, and yen has no decimals', async (t) => {
  const { api, page } = await openSetup(t);
  await fillIn(page, { ...SETUP, Price: '19.99' });
  await choose(page, 'Time zone', 'são paulo', 'America/Sao Paulo');
  await choose(page, 'Country', 'JAP', 'Japan');
  await choose(page, 'Currency', 'yen', 'JPY');
  await tap(page, 'Save');
  await seeAtField(page, 'Price', 'Prices in JPY have no decimals');
  await fillIn(page, { Price: '4,500' });
  await saveAndReturn(page);
  const { timeZone, region, package: terms } = await api.get('/club');
  assert.deepEqual(
    [timeZone, region, terms.priceMinor, terms.currency],
    ['America/Sao_Paulo', 'JP', 4500, 'JPY'],
  );
});

test('Settings refuses each value out of range at its field, and takes the limits', async (t) => {
  const { api, club, page } = await openOperator(t);
  await tap(page, 'Settings');
  const cases = [
    ['Club name', '  ', 'Fill in this field', 'Sunset'],
    ['Package name', 'x'.repeat(101), 'at most 100', 'x'.repeat(100)],
    ['Weekly goal', '8', 'from 1 to 7', '7'],
    ['Visits', '201', 'from 1 to 200', ' 200 '],
    ['Valid for (days)', '1.5', 'from 1 to 730', '730'],
    ['Price', '1.500', 'thousands or decimals', '$1,500.00'],
    ['Idle timeout (seconds)', '14', 'whole number from 15 to 120', '15'],
    ['New PIN', '123', 'exactly 4 digits', '0007'],
  ];
  for (const [name, wrong] of cases) await field(page, name).fill(wrong);
  await tap(page, 'Save');
  for (const [name, , error] of cases) await seeAtField(page, name, error);
  assert.deepEqual(await api.get('/club'), club);

  for (const [name, , , right] of cases) await field(page, name).fill(right);
  await saveAndReturn(page);
  const saved = await api.get('/club');
  assert.deepEqual([saved.name, saved.defaultWeeklyGoal, saved.idleTimeoutSec], ['Sunset', 7, 15]);
  assert.deepEqual(Object.values(saved.package), ['x'.repeat(100), 200, 730, 150000, 'USD']);

  await tap(page, 'Start kiosk');
  await seeWelcome(page);
  await openPinPrompt(page, 'Sunset');
  await typeNumber(page, '0007');
  await button(page, 'Settings').waitFor();
});

test('saving Settings keeps what another device changed meanwhile', async (t) => {
  const { api, page } = await openOperator(t);
  await tap(page, 'Settings');
  await fillIn(page, { Visits: '12', 'Weekly goal': '2' });
  await api.put('/club', { name: 'Renamed', package: { ...CLUB.package, priceMinor: 5000 } });
  await saveAndReturn(page);
  const saved = await api.get('/club');
  assert.deepEqual([saved.name, saved.defaultWeeklyGoal], ['Renamed', 2]);
  assert.deepEqual(saved.package, { ...CLUB.package, visits: 12, priceMinor: 5000 });
});

test("home follows today's visits as they happen", async (t) => {
  const members = [
    { firstName: 'Ana', lastName: 'Martins', phoneE164: '+12015550123', checkedIn: true },
    { firstName: 'Bea', lastName: 'Torres', phoneE164: '+12015550124' },
  ];
  const { api, page } = await openOperator(t, { members, now: '2027-01-06T15:00:00Z' });
  await seeCount(page, 'Visits today', 1);
  await see(page, 'Ana Martins');
  await see(page, /^Since 10:0\d.AM$/);

  const { visitId } = await api.post('/kiosk/checkin', { phoneE164: '+12015550124' });
  await seeCount(page, 'Checked in now', 2);
  await api.post(`/visits/${visitId}/close`, {});
  await seeCount(page, 'Checked in now', 1);
  await seeCount(page, 'Visits today', 2);
  await see(page, 'Bea Torres');
  assert.equal(await text(page, /may go to sleep/).count(), 0);
});

test('a PIN is chosen twice, and with one the kiosk starts offline', async (t) => {
  const { api, server, page } = await openOperator(t);
  await tap(page, 'Start kiosk');
  await typeNumber(page, '12344321');
  await see(page, 'The two PINs differ. Start again.');
  assert.equal((await api.get('/club')).kioskPinHash, null);
  await typeNumber(page, '00420042');
  await seeWelcome(page);

  await server.stop();
  await leaveKiosk(page);
  await see(page, /^The server did not answer/);
  await tap(page, 'Start kiosk');
  await seeWelcome(page);
});

test('over plain HTTP, home says why the screen may sleep, and the kiosk still starts', async (t) => {
  const server = await openServer(t);
  await seedClub(server);
  const page = await openTablet(t, server.url.replace('127.0.0.1', PLAIN_HTTP_HOST));
  await signInOperator(page, server);
  await see(page, /only once it has been touched/);
  await startKiosk(page);
});
