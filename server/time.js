import { clubDate } from '../domain/calendar.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The stored form of a time, `offset` ms from `now`. These strings sort in time order. */
export const timestamp = (offset = 0, now = Date.now()) => new Date(now + offset).toISOString();

/** Today's date for a club, or for a locked member, who comes with their club's zone. */
export const clubToday = ({ timeZone }) => clubDate(Date.now(), timeZone);
