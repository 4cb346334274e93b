// All the people and numbers here are made up.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHONE_CASES } from '../domain/test/phoneCases.js';
import { button, field, see, tap, text } from './support/controls.mjs';
import { fillIn, memberRow, seeAtField } from './support/forms.mjs';
import { openOperator } from './support/open.mjs';
import { loseNextReply, PHONE } from './support/tablet.mjs';

const ANA = { firstName: 'Ana', lastName: 'Martins', phoneE164: '+12015550123' };
const JOSE = { firstName: 'José', lastName: 'Núñez', phoneE164: '+12125550188' };

async function openMembers(t, options) {
  const opened = await openOperator(t, options);
  await tap(opened.page, 'Members');
  return opened;
}

async function openAna(t, { ana, ...options } = {}) {
  const opened = await openMembers(t, { members: [{ ...ANA, ...ana }, JOSE], ...options });
  await memberRow(opened.page, /^Ana/).tap();
  await field(opened.page, 'First name').waitFor();
  return { ...opened, stored: () => opened.api.get(`/members/${opened.members[0].id}`) };
}

async function save(page) {
  await tap(page, 'Save');
  await button(page, 'Add member').waitFor();
}

test('a member is added with every field, listed, edited and deleted', async (t) => {
  const { api, page } = await openMembers(t, { tablet: PHONE });
  const stored = async () => (await api.get('/members')).members[0];
  await see(page, 'No members yet – add your first member');
  await tap(page, 'Add member');
  await fillIn(page, { 'Visits remaining': '-1', 'Expiry date': '2031-02', 'Weekly goal': '0' });
  await tap(page, 'Save');
  await seeAtField(page, 'First name', 'Fill in this field');
  await seeAtField(page, 'Mobile number', 'Enter a full mobile number');
  await seeAtField(page, 'Visits remaining', 'from 0 to 9999');
  await seeAtField(page, 'Expiry date', 'Enter a real date');
  await seeAtField(page, 'Weekly goal', 'from 1 to 7');

  await fillIn(page, {
    'First name': '<b>Zoë</b>',
    'Last name': '$& %{name}',
    'Mobile number': '201.555.0123',
    'Visits remaining': '8',
    'Expiry date': '2031/2/5',
    'Weekly goal': '5',
  });
  await save(page);
  await see(page, '<b>Zoë</b> $& %{name}');
  await see(page, '(201) 555-0123');
  const added = await stored();
  assert.deepEqual(
    [added.visitsRemaining, added.expiresOn, added.weeklyGoal],
    [8, '2031-02-05', 5],
  );

  await memberRow(page, /Zoë/).tap();
  await fillIn(page, { 'Expiry date': '', 'Weekly goal': '' });
  await save(page);
  const edited = await stored();
  assert.deepEqual([edited.visitsRemaining, edited.expiresOn, edited.weeklyGoal], [8, null, null]);

  await memberRow(page, /Zoë/).tap();
  await tap(page, 'Delete');
  await see(page, 'Delete <b>Zoë</b> $& %{name}?');
  await tap(page, 'Cancel');
  assert.ok(await stored());
  await tap(page, 'Delete');
  await tap(page, 'Delete member');
  await see(page, 'No members yet – add your first member');
  assert.equal(await stored(), undefined);
});

test('search finds any part of a name or number, and the list comes in pages', async (t) => {
  const many = Array.from({ length: 60 }, (_, n) => ({
    firstName: `Member ${n + 10}`,
    phoneE164: `+130355501${n + 10}`,
  }));
  const { page } = await openMembers(t, { members: [ANA, JOSE, ...many] });
  for (const search of ['NUNEZ', 'osé nú', '+1 (212) 555-0188', '0188']) {
    await see(page, 'Ana Martins');
    await fillIn(page, { Search: search });
    await text(page, 'Ana Martins').waitFor({ state: 'detached' });
    await see(page, 'José Núñez');
    await tap(page, 'Clear search');
  }
  await fillIn(page, { Search: 'nobody' });
  await see(page, 'Nothing matches this search');
  await tap(page, 'Clear search');

  await text(page, 'Ana Martins').hover();
  assert.equal(await text(page, 'Member 69').count(), 0);
  while (!(await text(page, 'Member 69').isVisible())) await page.mouse.wheel(0, 600);
  await text(page, 'Member 69').tap();
  assert.equal(await field(page, 'Mobile number').inputValue(), '(303) 555-0169');
});

test('fixing a surname does not undo a check-in made meanwhile', async (t) => {
  const { api, page, stored } = await openAna(t);
  await api.post('/kiosk/checkin', ANA);
  await fillIn(page, { 'Last name': 'Martínez' });
  await save(page);
  await memberRow(page, /Ana Martínez.*4 left/).tap();
  assert.equal((await stored()).visitsRemaining, 4);
  assert.equal(await field(page, 'Visits remaining').inputValue(), '4');
});

test('a balance edit over a changed balance says so, and keeps what was typed', async (t) => {
  const { api, page, stored } = await openAna(t);
  await fillIn(page, { 'Visits remaining': '15' });
  await api.post('/kiosk/checkin', ANA);
  await tap(page, 'Save');
  await seeAtField(page, 'Visits remaining', 'It is now 4 visits, with no expiry');
  assert.equal(await field(page, 'Visits remaining').inputValue(), '15');
  assert.equal((await stored()).visitsRemaining, 4);
  await save(page);
  assert.equal((await stored()).visitsRemaining, 15);
});

test('an expiry edit over a changed balance never gives the visit back', async (t) => {
  const { api, page, stored } = await openAna(t);
  await fillIn(page, { 'Expiry date': '2040-01-31' });
  await api.post('/kiosk/checkin', ANA);
  await tap(page, 'Save');
  await seeAtField(page, 'Expiry date', 'It is now 4 visits');
  await save(page);
  const { visitsRemaining, expiresOn } = await stored();
  assert.deepEqual([visitsRemaining, expiresOn], [4, '2040-01-31']);
});

test('a failed save keeps the form, and one whose reply was lost adds one member', async (t) => {
  const { api, page } = await openMembers(t, { tablet: { serviceWorkers: 'block' } });
  await see(page, /^No members yet/);
  await tap(page, 'Add member');
  await fillIn(page, { 'First name': 'Anna', 'Mobile number': ANA.phoneE164 });
  await loseNextReply(page, '**/members');
  await tap(page, 'Save');
  await see(page, /^Not saved\. The server did not answer/);
  await fillIn(page, { 'First name': 'Ana' });
  await save(page);
  assert.deepEqual(
    (await api.get('/members')).members.map(({ firstName }) => firstName),
    ['Ana'],
  );
});

test("Back, the browser's too, asks before typed text is lost", async (t) => {
  const { page, stored } = await openAna(t);
  await fillIn(page, { 'Last name': 'Typed' });
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  assert.equal(await field(page, 'Last name').inputValue(), 'Typed');
  await page.evaluate('history.back()');
  await tap(page, 'Discard changes');
  await button(page, 'Add member').waitFor();
  await page.evaluate('history.back()');
  await button(page, 'Start kiosk').waitFor();
  assert.equal((await stored()).lastName, 'Martins');
});

test('the form reads every spelling of a number, and refuses one that the club has', async (t) => {
  const { api, page } = await openOperator(t);
  const owners = new Set();
  for (const region of new Set(PHONE_CASES.map(([caseRegion]) => caseRegion))) {
    await api.put('/club', { region, name: `Club in ${region}` });
    await see(page, `Club in ${region}`);
    await tap(page, 'Members');
    await tap(page, 'Add member');
    for (const [, typed, phoneE164] of PHONE_CASES.filter(([each]) => each === region)) {
      if (phoneE164 && !owners.has(phoneE164)) {
        owners.add(phoneE164);
        await api.post('/members', { firstName: 'Owner', phoneE164 });
      }
      await fillIn(page, { 'First name': 'Second', 'Mobile number': typed });
      const sent =
        phoneE164 &&
        page.waitForRequest(
          (request) => request.method() === 'POST' && request.url().endsWith('/members'),
        );
      await tap(page, 'Save');
      if (sent) assert.equal((await sent).postDataJSON().phoneE164, phoneE164, typed);
      await seeAtField(page, 'Mobile number', sent ? 'already has this number' : 'Enter a full');
    }
    await tap(page, 'Back');
    await tap(page, 'Discard changes');
    await tap(page, 'Back');
  }
  assert.equal((await api.get('/members')).members.length, owners.size);
});
