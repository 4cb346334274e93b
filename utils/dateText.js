import { clubWallClock } from '../domain/calendar.js';

const STYLES = {
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  day: { weekday: 'long', month: 'long', day: 'numeric' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
  shortDate: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
};

// Making a formatter takes longer than drawing a screen.
const formatters = new Map();

/** Formats a Date's UTC fields, so the device's own zone has no say. */
function write(style, wallClock, locale) {
  const key = `${style} ${locale}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' }));
  }
  return formatters.get(key).format(wallClock);
}

/** A club date in one of STYLES, by default with its month in words: February 5, 2027. */
export const dateText = (date, locale, style = 'date') =>
  write(style, new Date(`${date}T00:00:00Z`), locale);

export const isSameYear = (date, other) => date.slice(0, 4) === other.slice(0, 4);

/** An instant as the club sees it, in one of STYLES. */
export const clubTimeText = (style, instant, timeZone, locale) =>
  write(style, clubWallClock(+new Date(instant), timeZone), locale);
