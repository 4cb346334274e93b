import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { workbookOf } from '../server/test/support/workbook.js';
import { button, field, see, tap, tapEach } from './support/controls.mjs';
import { chooseFile } from './support/forms.mjs';
import { doubleTap } from './support/gestures.mjs';
import { openOperator } from './support/open.mjs';
import { ana, WEDNESDAY } from './support/people.mjs';
import { checkIn, startKiosk } from './support/steps.mjs';

test('a new owner goes from a workbook to a greeted member, and takes the list out again', async (t) => {
  const { page } = await openOperator(t, { now: WEDNESDAY });
  await tap(page, 'Members');
  await see(page, /^No members yet/);
  await tap(page, 'Import');
  await chooseFile(page, 'Choose a file', 'old.xls', Buffer.from('x'));
  await see(page, /Save it as \.xlsx/);

  const rows = [
    ['Sunrise members'],
    ['Name', 'Cell', 'Card', 'Good until'],
    ['Núñez, Ana', 2015550123, 5, '3/4/2027'],
    ['Bo Li', '5.21222E+12', 2, ''],
  ];
  await chooseFile(page, 'Choose a file', 'members.xlsx', workbookOf({ Members: rows }));
  await see(page, 'Which day is 3/4/2027?');
  await tap(page, 'March 4, 2027');
  await see(page, /has rounded this number.*5\.21222E\+12/);
  await see(page, /everyone starts with 0/);
  await field(page, 'Card').tap();
  await tap(page, 'Visits remaining');
  await see(page, '5 left');
  await tap(page, 'Import 1 member');
  await see(page, '1 member added');

  await tapEach(page, 'Back', 'Settings', 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export members'),
  ]);
  assert.equal(download.suggestedFilename(), 'members-2027-01-06.csv');
  assert.match(
    await readFile(await download.path(), 'utf8'),
    /^\ufeffFirst name,.*\r\nAna,Núñez,\(\+1\) 201 555 0123,5,2027-03-04,/,
  );

  await tapEach(page, 'Back', 'Back');
  await startKiosk(page);
  await checkIn(page, '2015550123');
  for (const words of ['Welcome, Ana', '4 visits left', 'Expires March 4, 2027'])
    await see(page, words);
});

test('with no idle time the list still grows as it scrolls, and a search or filter starts at its top', async (t) => {
  const prepare = (page) => page.addInitScript(() => (window.requestIdleCallback = () => 0));
  const { page, api } = await openOperator(t, { tablet: { prepare } });
  const lines = Array.from({ length: 120 }, (_, n) => `Ana ${100 + n},${2_012_000_000 + n},${n}`);
  await api.post(
    '/members/import?fileName=a.csv',
    Buffer.from(['Name,Phone,Visits', ...lines].join('\n')),
  );
  await tap(page, 'Members');
  for (const row of [124, 149, 174, 199, 219])
    await button(page, new RegExp(`^Ana ${row}`)).scrollIntoViewIfNeeded();
  await field(page, 'Search').fill('ana');
  await see(page, 'Ana 219', { state: 'detached' });
  assert.ok((await button(page, /^Ana 100/).boundingBox()).y > 0);

  await tap(page, 'Renew soon');
  await see(page, 'Ana 100', { state: 'detached' });
  assert.equal(await button(page, /^Ana/).count(), 2);
});

test('a double tap on Save presses nothing on the list behind it', async (t) => {
  const { page } = await openOperator(t, { members: [ana()], tablet: { size: [820, 1180] } });
  await tapEach(page, 'Members', /^Ana/);
  await field(page, 'Last name').fill('Mora');
  await doubleTap(page, button(page, 'Save'), 'Member saved');
  await button(page, /^Ana Mora/).tap({ trial: true });
  assert.equal(await field(page, 'First name').count(), 0);
});

test('a time zone is found by a large city in it', async (t) => {
  const { page } = await openOperator(t);
  await tap(page, 'Settings');
  await field(page, 'Time zone').tap();
  const ZONES = {
    Houston: 'Chicago',
    Miami: 'New York',
    Guadalajara: 'Mexico City',
    Mumbai: 'Kolkata',
  };
  for (const [city, zone] of Object.entries(ZONES)) {
    await field(page, 'Search').fill(city);
    await button(page, new RegExp(`/${zone} ${city}`)).waitFor();
  }
});
