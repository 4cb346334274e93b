import { clubWallClock } from '../domain/calendar.js';

const STYLES = {
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  day: { weekday: 'long', month: 'long', day: 'numeric' },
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

/** A club date with its month in words: February 5, 2027. */
export const dateText = (date, locale) => write('date', new Date(`${date}T00:00:00Z`), locale);

/** An instant as the club sees it, in the style 'date', 'day' or 'time'. */
export const clubTimeText = (style, instant, timeZone, locale) =>
  write(style, clubWallClock(+new Date(instant), timeZone), locale);
