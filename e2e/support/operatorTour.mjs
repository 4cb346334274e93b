// A walk through the operator's screens on a busy day, for the access tests and the pictures in the docs.
import { randomUUID } from 'node:crypto';
import { PIN } from './club.mjs';
import { see, tapEach } from './controls.mjs';
import { ana, bea, MONDAY, person, TUESDAY, WEDNESDAY } from './people.mjs';

/** What `openOperator` needs for the tour, on a tablet with these options. */
export const operatorTourClub = (tablet) => ({
  now: WEDNESDAY,
  tablet,
  club: { kioskPin: PIN },
  members: [
    ana({ visits: [MONDAY, TUESDAY], visitsRemaining: 0 }),
    bea({ checkedIn: true }),
    person(3, 'Sam', 'Okafor', { visitsRemaining: 0 }),
    person(4, 'Luz', 'Vega'),
  ],
});

/** Calls `look(name)` on each screen, starting and ending on Home. */
export async function tourOperator({ page, api, members: [anaMember, , sam, luz] }, look) {
  await api.post(`/members/${anaMember.id}/sales`, {
    id: randomUUID(),
    method: 'cash',
    checkIn: true,
  });
  await api.post('/renewals', { memberId: sam.id });
  for (const phoneE164 of [luz.phoneE164, '+12015550188']) {
    await api.post('/kiosk/requests', { id: randomUUID(), phoneE164, at: `${TUESDAY}T14:12:00Z` });
  }
  async function stop(name, words, ...leaveBy) {
    await see(page, words);
    await look(name);
    await tapEach(page, ...leaveBy);
  }

  await see(page, '(201) 555-0188 is not on file');
  await stop('home', 'Cash · 1 sale', 'Members');
  await stop('members', 'Needs renewal', /^Ana/);
  await stop('member', /Sale of 10 visits/, 'Sell package');
  await stop('sale', /^After this sale/, 'Cancel', 'Record an earlier visit');
  await stop('earlier-day', 'Record a visit on', 'Cancel', /^Undo: .*Sale/);
  await stop('undo-sale', 'Undo sale', 'Cancel', 'Back', 'Back', 'Settings');
  await stop('settings', 'New PIN', 'Devices');
  await stop('devices', 'This device', 'Add a device');
  await stop('add-device', /^Or open/, 'Back', 'Back', 'Back');
}
