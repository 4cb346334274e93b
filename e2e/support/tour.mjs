// A walk through every kiosk screen, for the layout tests and the pictures in the docs.
import { sampleLogo } from '../../server/test/support/images.js';
import { CLUB } from './club.mjs';
import { see, tap, untilReady } from './controls.mjs';
import { digitsOf, MONDAY, person, present, TUESDAY, WEDNESDAY } from './people.mjs';
import { openPinPrompt } from './steps.mjs';

const TEXTS = Object.fromEntries(
  await Promise.all(
    ['en', 'es', 'pt'].map(async (code) => [
      code,
      (await import(`../../locales/kiosk/${code}.js`))[code],
    ]),
  ),
);

const LONG_NAME = 'María de los Ángeles Guadalupe Concepción '.repeat(3).slice(0, 100);
const EARLIER_WEEKS = ['12-21', '12-23', '12-25', '12-28', '12-30', '12-31'].map(
  (day) => `2026-${day}`,
);
const PRESENT = [
  'Álvaro Ruiz',
  'Carlos Díaz',
  'Dee White',
  'Élise Petit',
  'Hana Kim',
  'Jo Smith',
  'Luz Vega',
  'Maria Gómez',
  'Noor Aziz',
  'प्रिया शर्मा',
  'Óscar León',
];
const ODD_NAMES = {
  'long-name': LONG_NAME,
  'unbroken-name': 'W'.repeat(100),
  arabic: 'فاطمة',
  markup: '<b>Jo</b> 🌻',
};

const NOTICE = 'Shake of the day: mango';

/** Clubs to tour: one that has changed nothing, a usual one, and one with the longest of everything. */
export const LOOKS = {
  plain: {},
  branded: { accent: 'orange', logo: sampleLogo(640, 160), notice: NOTICE },
  crowded: {
    name: 'Club de Nutrición y Bienestar Las Palmeras del Valle Oriente',
    accent: 'purple',
    logo: sampleLogo(160, 480),
    notice: `${NOTICE}. `.repeat(6).slice(0, 140),
  },
};

/**
 * Results leave by themselves after some seconds; on the tour they wait to be looked at. Welcome rests
 * when `window.rest()` is called, instead of after a minute.
 */
function holdResults() {
  const { setTimeout } = window;
  const endsResult = (ms) =>
    [3000, 4000, 8000].includes(ms) &&
    document.querySelector(ms === 4000 ? '[role=alert]' : '[role=alert] h1');
  window.setTimeout = (task, ms, ...rest) => {
    if (ms === 60_000) window.rest = task;
    return setTimeout(task, endsResult(ms) ? 1e9 : ms, ...rest);
  };
}

/** What `openKiosk` needs for a tour, on a tablet with these options. */
export const tourClub = (tablet, club) => ({
  now: WEDNESDAY,
  club: { idleTimeoutSec: 120, ...club },
  tablet: { ...tablet, prepare: (page) => page.addInitScript(holdResults) },
  members: [
    person(1, 'Ana', 'Martínez', { visits: [MONDAY], expiresOn: '2027-02-05' }),
    person(2, 'Bea', 'Torres', {
      visits: [...EARLIER_WEEKS, MONDAY, TUESDAY],
      visitsRemaining: 3,
      expiresOn: '2027-09-25',
    }),
    person(3, 'Sam', 'Okafor', { visitsRemaining: 0 }),
    person(4, LONG_NAME, 'Ríos', { visitsRemaining: 3, expiresOn: '2027-01-03' }),
    person(5, 'Ana Guadalupe Concepción', 'Ruiz', { checkedIn: true }),
    person(6, 'Иван', 'Петров', { visits: [MONDAY, TUESDAY], weeklyGoal: 1, visitsRemaining: 2 }),
    ...Object.values(ODD_NAMES).map((name, at) =>
      person(10 + at, name, '', { visitsRemaining: 9999, weeklyGoal: 1 }),
    ),
    ...present(PRESENT),
  ],
});

/** Calls `look(name)` on each screen, in this language. */
export async function tourKiosk({ page, server, api, club }, language, look) {
  const texts = TEXTS[language];
  const choose = () => tap(page, texts.languageName);
  const named = (template, name) => template.replace('%{name}', name);

  async function submit(digits) {
    await page.keyboard.type(digits);
    await page.keyboard.press('Enter');
  }
  async function enter(door) {
    await choose();
    await tap(page, texts.welcome[door]);
  }
  async function stop(name, words, leaveBy) {
    await see(page, words);
    await untilReady(page);
    await look(name);
    if (leaveBy) await tap(page, leaveBy);
  }
  async function arrive(name, serial, words, leaveBy = texts.greeting.finish) {
    await enter('signIn');
    await submit(digitsOf(serial));
    await stop(name, words, leaveBy);
  }

  await choose();
  await stop('welcome', texts.welcome.signIn);
  await page.evaluate(() => window.rest());
  await page.getByTestId('at-rest').waitFor();
  await look('at-rest');
  await arrive('pad', 99, texts.notice.notFound, texts.leave.offer);
  await stop('thanks', texts.leave.thanks, texts.greeting.finish);
  await arrive('greeting', 1, named(texts.greeting.title, 'Ana'));
  await arrive('celebration', 2, texts.greeting.goalReached);
  await arrive('past-goal', 6, named(texts.greeting.title, 'Иван'));
  await arrive('already', 1, named(texts.greeting.already, 'Ana'));
  await arrive('renewal', 3, texts.renewal.payAtDesk, texts.renewal.cancel);
  await api.put('/club', {
    package: { ...CLUB.package, name: LONG_NAME, priceMinor: 15_000_000, currency: 'COP' },
  });
  await arrive('long-renewal', 4, texts.renewal.payAtDesk, texts.renewal.cancel);
  await enter('signOut');
  await stop('list', 'Álvaro R.', 'Ana M.');
  await stop('goodbye', texts.roster.seeYou, texts.greeting.finish);
  for (const [at, [name, firstName]] of Object.entries(ODD_NAMES).entries()) {
    await arrive(name, 10 + at, named(texts.greeting.title, firstName));
  }
  await arrive('long-already', 10, named(texts.greeting.already, LONG_NAME));
  await choose();
  await openPinPrompt(page, club.name, texts.pin.enter);
  await page.keyboard.type('9999');
  await stop('pin', texts.pin.wrong, texts.back);

  await server.stop();
  await enter('signOut');
  await stop('list-offline', texts.offlinePill, texts.back);
  await enter('signIn');
  await page.keyboard.type('+5491123456789');
  await stop('pad-offline', texts.notice.offline, texts.back);
  await choose();
  await stop('welcome-offline', texts.welcome.whileOffline);
}
