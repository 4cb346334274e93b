// Sales, check-ins, undos and the history, on the operator's phone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { field, see, tap, tapEach, text } from './support/controls.mjs';
import { fillIn } from './support/forms.mjs';
import { eventually } from './support/gestures.mjs';
import { openOperator } from './support/open.mjs';
import { accountOf, ana, WEDNESDAY } from './support/people.mjs';
import { PHONE } from './support/tablet.mjs';

async function openAna(t, fields, tablet = PHONE) {
  const desk = await openOperator(t, { now: WEDNESDAY, members: [ana(fields)], tablet });
  await tap(desk.page, 'Members');
  await tap(desk.page, /^Ana/);
  return { ...desk, account: () => accountOf(desk.api, desk.members[0]) };
}

/** The history's lines, without their times. */
const historyOf = async (page) =>
  (await text(page, /^\d+:\d\d.[AP]M · .* left$/).allInnerTexts()).map((line) =>
    line.replace(/^.*?· /, ''),
  );

for (const [device, tablet] of Object.entries({ phone: PHONE, tablet: {} })) {
  test(`on a ${device} a cash sale is two taps, and shows in the history and the takings`, async (t) => {
    const { page, account } = await openAna(
      t,
      { visitsRemaining: 3, expiresOn: '2027-01-03' },
      tablet,
    );
    for (const words of ['3 visits left', 'Expired January 3, 2027', 'No visits yet'])
      await see(page, words);
    assert.equal(await text(page, /Good through/).count(), 0);

    await tap(page, 'Sell package');
    await see(page, 'After this sale: 13 visits left, expiring February 5, 2027.');
    await tap(page, 'Confirm sale');
    await see(page, '13 visits left');
    await see(page, 'Cash · $45.00 · Expires February 5, 2027');
    assert.equal(await field(page, 'Visits remaining').inputValue(), '13');
    assert.deepEqual(await account(), { left: 13, visits: [] });

    await tapEach(page, 'Back', 'Back');
    await page
      .getByRole('group', { name: 'Takings' })
      .filter({ hasText: '$45.00Cash · 1 sale' })
      .waitFor();
  });
}

test('a trial is a sale with other figures, and undoing it offers to undo its visit', async (t) => {
  const { page, account } = await openAna(t, { visitsRemaining: 0 });
  await see(page, /^Nothing has changed yet/);
  await tap(page, 'Sell package');
  await fillIn(page, { Visits: '3', 'Valid for (days)': '7', Price: '0' });
  await tap(page, 'Other');
  await page.getByRole('checkbox', { name: 'Also check in for today' }).tap();
  await see(page, 'After this sale: 2 visits left, expiring January 13, 2027.');
  await tap(page, 'Confirm sale');
  await see(page, 'Last visit: Today');

  await tap(page, /^Undo: .*Sale of 3/);
  const withVisit = page.getByRole('checkbox', { name: 'Also undo the visit that it recorded' });
  await withVisit.tap();
  await tap(page, 'Undo sale');
  await see(page, /^Some of this sale's visits are spent/);
  await withVisit.tap();
  await tap(page, 'Undo sale');
  await eventually(
    () => historyOf(page),
    [
      'Sale undone · 0 left',
      'Visit undone · 3 left',
      'Visit · 2 left',
      'Sale of 3 visits · 3 left',
      'Opening balance · 0 left',
    ],
  );
  assert.deepEqual(await account(), { left: 0, visits: [] });
});

test('staff record today’s visit and an earlier one, and Home signs out, steps back and undoes', async (t) => {
  const { page, account } = await openAna(t);
  await tap(page, 'Check in');
  await see(page, 'Ana is checked in · 4 left');
  await tap(page, 'Check in');
  await see(page, 'Ana already has a visit that day');
  await tapEach(page, 'Record an earlier visit', 'Mon, Jan 4');
  await see(page, 'For January 4, 2027 · Recorded by staff');

  await tapEach(page, 'Back', 'Back', 'Sign out: Ana Martínez');
  await eventually(account, { left: 3, visits: ['closed', 'autoClosed'] });
  await tap(page, 'Previous day');
  await see(page, 'No visits on this day');
  await tap(page, 'Previous day');
  await see(page, 'Mon, Jan 4 · 1 visit');
  await tapEach(page, 'Undo: Ana Martínez', 'Cancel', 'Undo: Ana Martínez', 'Undo visit');
  await see(page, 'No visits on this day');
  await tapEach(page, 'Next day', 'Next day', /^Ana Martínez/);
  await see(page, '4 visits left');
});

test('the page and the list follow a check-in on the tablet', async (t) => {
  const { page, api, members } = await openAna(t);
  await see(page, '5 visits left');
  const { visitId } = await api.post('/kiosk/checkin', members[0]);
  await see(page, '4 visits left');
  assert.equal(await field(page, 'Visits remaining').inputValue(), '4');
  await tap(page, 'Back');
  await see(page, '4 left');
  await api.delete(`/visits/${visitId}`);
  await see(page, '5 left');
});

test('the history is grouped by day, newest first and in pages, and undoes a visit', async (t) => {
  const visits = Array.from({ length: 11 }, (_, n) => `2026-12-${n + 10}`);
  const { page, account } = await openAna(t, { visits, checkedIn: true });
  await tap(page, 'Show more');
  await see(page, 'Thu, Dec 10, 2026');
  assert.deepEqual(await historyOf(page), [
    ...Array.from({ length: 12 }, (_, n) => `Visit · ${n + 5} left`),
    'Opening balance · 17 left',
  ]);
  assert.equal(await text(page, /^12:00.PM, did not sign out$/).count(), 11);

  await tap(page, /^Undo: .*16 left/);
  await see(page, /^The visit on December 10, 2026 is removed/);
  await tap(page, 'Undo visit');
  await see(page, '6 visits left');
  assert.equal((await account()).visits.length, 11);
});
