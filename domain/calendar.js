// A "date" is YYYY-MM-DD in the club's zone. An "instant" is a Date or milliseconds since 1970.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Every zone's offset and clock change falls on a quarter of an hour. */
const QUARTER_MS = 15 * 60_000;
const QUARTERS_IN_LONGEST_DAY = 27 * 4;

/** Caches a pure function of up to two values, because streaks and exports ask the same again and again. */
function memoize(compute) {
  const known = new Map();
  return (first, second) => {
    const key = `${first} ${second}`;
    if (known.size > 20_000) known.clear();
    if (!known.has(key)) known.set(key, compute(first, second));
    return known.get(key);
  };
}

/**
 * A date as a Date in the device's zone. It is noon, so that no clock change can move it to another
 * day.
 */
export const noonOf = (date) => parseISO(`${date}T12:00`);

/** The date that a Date has in the device's own zone. */
export const dateOf = (day) => lightFormat(day, 'yyyy-MM-dd');

/** A zone's offset at `instant`, like -06:00. The functions here take one in place of a zone too. */
export const utcOffsetAt = (instant, timeZone) => formatInTimeZone(instant, timeZone, 'xxx');

const offsetMsIn = memoize(
  (quarter, timeZone) =>
    -Date.parse(`1970-01-01T00:00:00.000${utcOffsetAt(quarter * QUARTER_MS, timeZone)}`),
);

/**
 * A Date whose UTC fields read as the club's wall clock. Only the offset is taken from date-fns-tz,
 * since its other fields pass through the device's zone and slip an hour when that one changes.
 */
export const clubWallClock = (instant, timeZone) =>
  new Date(+instant + offsetMsIn(Math.floor(instant / QUARTER_MS), timeZone));

const wallDate = (instant, timeZone) => clubWallClock(instant, timeZone).toISOString().slice(0, 10);

/**
 * Finds the date at `instant` and when it ends. It searches for the end, because a clock change can
 * skip 00:00.
 */
function findDay(instant, timeZone) {
  // The library would quietly use the machine's own zone.
  if (!timeZone) throw new TypeError('A club date needs a time zone.');
  const date = wallDate(instant, timeZone);
  let inside = Math.floor(instant / QUARTER_MS);
  let beyond = inside + QUARTERS_IN_LONGEST_DAY;
  while (beyond - inside > 1) {
    const middle = Math.floor((inside + beyond) / 2);
    if (wallDate(middle * QUARTER_MS, timeZone) === date) inside = middle;
    else beyond = middle;
  }
  return { date, from: instant, endsAt: beyond * QUARTER_MS };
}

const latestDayByZone = new Map();

function dayAt(instant, timeZone) {
  const known = latestDayByZone.get(timeZone);
  if (known && instant >= known.from && instant < known.endsAt) return known;
  const day = findDay(instant, timeZone);
  latestDayByZone.set(timeZone, day);
  return day;
}

export const clubDate = (instant, timeZone) => dayAt(+instant, timeZone).date;

/** The first instant of the club's next day, as a Date. */
export const dayEndsAt = (instant, timeZone) => new Date(dayAt(+instant, timeZone).endsAt);

export const daysBetween = (from, to) => differenceInCalendarDays(noonOf(to), noonOf(from));

export const shiftDate = memoize((date, days) => dateOf(addDays(noonOf(date), days)));

/** The seven dates, Monday to Sunday, of the week that holds `date`. The list is shared. */
export const weekOf = memoize((date) => {
  const monday = startOfISOWeek(noonOf(date));
  return Array.from({ length: 7 }, (_, day) => dateOf(addDays(monday, day)));
});

/** The week that holds `date` and those before it, `count` in all, newest first. The list is shared. */
export const weeksUpTo = memoize((date, count) =>
  Array.from({ length: count }, (_, weeksAgo) => weekOf(shiftDate(date, -7 * weeksAgo))),
);

/** An IANA name. A bare offset is refused, as it would never change its clocks. */
export function isTimeZone(name) {
  if (!/^[A-Za-z][\w+/-]{1,63}$/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
