// A walk through the operator's screens on a busy day, for the access tests and the pictures in the docs.
import { randomUUID } from 'node:crypto';
import { kioskTexts } from '../../locales/kiosk/index.js';
import { operatorTexts } from '../../locales/operator/index.js';
import { PIN } from './club.mjs';
import { see, tapEach } from './controls.mjs';
import { chooseFile } from './forms.mjs';
import { ana, bea, MONDAY, person, TUESDAY, WEDNESDAY } from './people.mjs';

const FILE = 'Noor Aziz,201 555 0150,8,2027-02-15\nJo Silva,201 555 0151,3,\nHana Kato,555 01,5,';

/** What `openOperator` needs for the tour, on a tablet with these options. */
export const operatorTourClub = (tablet, club) => ({
  now: WEDNESDAY,
  tablet,
  club: { kioskPin: PIN, ...club },
  members: [
    ana({ visits: [MONDAY, TUESDAY], visitsRemaining: 0 }),
    bea({ checkedIn: true }),
    person(3, 'Sam', 'Okafor', { visitsRemaining: 0 }),
    person(4, 'Luz', 'Vega'),
  ],
});

/** Calls `look(name)` on each screen, which must be in this language, starting and ending on Home. */
export async function tourOperator(
  { page, api, members: [anaMember, , sam, luz] },
  language,
  look,
) {
  const t = operatorTexts(language);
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

  const [back, cancel] = [kioskTexts(language)('back'), t('cancel')];
  await see(page, t('requests.unknown', { phone: '(201) 555-0188' }));
  await stop(
    'home',
    t('home.sales', { method: t('sale.methods.cash'), count: 1 }),
    t('home.members'),
  );
  await stop('members', 'Sam Okafor', t('import.open'));
  await chooseFile(page, t('import.choose'), 'club.csv', Buffer.from(FILE));
  await stop('import', t('import.firstMembers'), back, /^Ana/);
  const sale = t('history.sale', { count: 10 });
  await stop('member', new RegExp(sale), t('sale.open'));
  await stop('sale', t('sale.confirm'), cancel, t('checkIn.earlier'));
  await stop('earlier-day', t('checkIn.chooseDay'), cancel, new RegExp(`^${t('undo')}: .*${sale}`));
  await stop('undo-sale', t('undoing.confirmSale'), cancel, back, back, t('home.settings'));
  await stop('settings', t('club.kioskPin'), t('look.title'));
  await stop('look', t('look.sound'), back, t('export.title'));
  await stop('export', t('export.intro'), back, t('devices.title'));
  await stop('devices', t('devices.current'), t('devices.add'));
  await stop('add-device', t('invite.forApp'), back, back, back);
}
