// What the stand-in's routes share. An `account` is one operator with all of their club's records.
import { clubDate } from '../../domain/calendar.js';
import { orNotFound } from '../../server/http/http-error.js';

export const todayOf = ({ club }) => clubDate(Date.now(), club.timeZone);

export const byId = (records, id) => orNotFound(records.find((record) => record.id === id));

export const remove = (records, record) => records.splice(records.indexOf(record), 1);

export function pageOf(name, records, { limit = 50, cursor = 0 }) {
  const end = Number(cursor) + Number(limit);
  return { [name]: records.slice(cursor, end), nextCursor: end < records.length ? `${end}` : null };
}
