// JSON Schemas for what the routes give. A column that is not listed here never leaves the server.
import { ACCENTS, THEMES } from '../../constants/tokens.js';
import { DESK_METHODS } from '../../domain/money.js';
import { object, orNull } from './fields.js';
import { HTTP_ERRORS } from './http-error.js';

export const text = { type: 'string' };
export const count = { type: 'integer' };
export const flag = { type: 'boolean' };
export const date = { type: 'string', description: "YYYY-MM-DD in the club's zone" };
export const instant = { type: 'string', description: 'ISO 8601 in UTC' };
export const oneOf = (...values) => ({ type: 'string', enum: values });
export const listOf = (items) => ({ type: 'array', items });
export const record = (properties) => object(properties, Object.keys(properties));
export const noContent = { type: 'null', description: 'Done' };

export const operatorRecord = record({
  id: text,
  authSubject: text,
  phoneE164: text,
  clubId: orNull(text),
  createdAt: instant,
});

export const packageRecord = record({
  name: text,
  visits: count,
  validityDays: count,
  priceMinor: count,
  currency: text,
});

export const clubRecord = record({
  id: text,
  name: text,
  timeZone: text,
  utcOffset: {
    ...text,
    description: "The zone's offset now, for a device that does not know the zone",
  },
  region: text,
  defaultWeeklyGoal: count,
  idleTimeoutSec: count,
  kioskPinHash: orNull(text),
  package: packageRecord,
  payInstructions: text,
  accent: oneOf(...ACCENTS),
  theme: oneOf(...THEMES),
  language: orNull(text),
  sound: flag,
  notice: text,
  logoTag: orNull({ ...text, description: 'Changes whenever the logo does' }),
  createdAt: instant,
});

export const memberRecord = record({
  id: text,
  clubId: text,
  firstName: text,
  lastName: text,
  phoneE164: text,
  visitsRemaining: count,
  expiresOn: orNull(date),
  weeklyGoal: orNull(count),
  language: orNull(text),
  createdAt: instant,
  updatedAt: instant,
});

export const visitRecord = record({
  id: text,
  clubId: text,
  memberId: text,
  localDate: date,
  signedInAt: instant,
  signedOutAt: orNull(instant),
  source: oneOf('kiosk', 'renewal', 'staff'),
  status: oneOf('open', 'closed', 'autoClosed'),
});

export const saleRecord = record({
  id: text,
  memberId: text,
  at: instant,
  localDate: date,
  method: oneOf(...DESK_METHODS, 'online'),
  visits: count,
  validityDays: count,
  amountMinor: count,
  currency: text,
  visitId: orNull(text),
});

/** Some of a record's fields, by name. */
export const fieldsOf = ({ properties }, ...names) =>
  Object.fromEntries(names.map((name) => [name, properties[name]]));

export const entryRecord = object(
  {
    id: text,
    at: instant,
    kind: oneOf('opening', 'visit', 'sale', 'edit', 'undo'),
    change: count,
    visitsLeft: count,
    expiresOn: orNull(date),
    by: oneOf('kiosk', 'staff', 'payment', 'import'),
    visitId: text,
    visitDate: date,
    visit: orNull(record(fieldsOf(visitRecord, 'signedInAt', 'signedOutAt', 'source', 'status'))),
    saleId: text,
    sale: record({
      ...fieldsOf(saleRecord, 'method', 'amountMinor', 'currency', 'visitId'),
      undoneAt: orNull(instant),
    }),
  },
  ['id', 'at', 'kind', 'change', 'visitsLeft', 'expiresOn', 'by'],
);

export const checkInAnswer = object(
  {
    outcome: oneOf('not_found', 'already_today', 'needs_renewal', 'ok'),
    firstName: text,
    visitsLeft: count,
    expiresOn: orNull(date),
    weekCount: count,
    weeklyGoal: count,
    language: orNull(text),
    memberId: text,
    visitId: text,
    lastInitial: text,
    localDate: date,
    weekDates: listOf(date),
    goalReached: flag,
    streakWeeks: count,
  },
  ['outcome'],
);

export const errorRecord = {
  $id: 'Error',
  ...object(
    {
      error: oneOf(...Object.keys(HTTP_ERRORS)),
      message: text,
      fields: { type: 'object', additionalProperties: text },
      member: memberRecord,
      removed: flag,
      wait: oneOf('hour', 'day'),
      needsNewCode: flag,
      mayArrive: flag,
      problem: oneOf('otherKind', 'damaged', 'strayQuote', 'empty'),
      row: count,
      example: text,
    },
    ['error', 'message'],
  ),
};

/** A route's `response` schema: its successes, its own errors by name, and the common ones. */
export function responses(successes, ...errorNames) {
  const failure = (description) => ({ $ref: 'Error#', description });
  const response = { ...successes, default: failure('An error that any call may give') };
  for (const status of new Set(errorNames.map((name) => HTTP_ERRORS[name][0]))) {
    response[status] = failure(
      errorNames.filter((name) => HTTP_ERRORS[name][0] === status).join(', '),
    );
  }
  return response;
}
