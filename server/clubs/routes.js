import { ACCENTS, THEMES } from '../../constants/tokens.js';
import { LIMITS } from '../../domain/limits.js';
import {
  booleanField,
  choiceField,
  digits,
  formatted,
  languageField,
  nameField,
  object,
  orNull,
  plainText,
  wholeNumber,
} from '../http/fields.js';
import { clubRecord, record, responses } from '../http/reply-shapes.js';
import { findClub, saveClub } from './clubs.js';

const clubFields = object({
  onlyIfNew: booleanField,
  name: nameField,
  timeZone: formatted('time-zone', 'an IANA time zone, such as America/Chicago'),
  region: formatted('region', 'a two-letter country code, such as US'),
  defaultWeeklyGoal: wholeNumber(LIMITS.weeklyGoal),
  idleTimeoutSec: wholeNumber(LIMITS.idleTimeoutSec),
  kioskPin: digits(LIMITS.pinDigits),
  payInstructions: orNull(plainText(LIMITS.payInstructionsLength)),
  accent: choiceField(ACCENTS),
  theme: choiceField(THEMES),
  language: languageField,
  sound: booleanField,
  notice: orNull(plainText(LIMITS.noticeLength)),
  package: record({
    name: nameField,
    visits: wholeNumber(LIMITS.packageVisits),
    validityDays: wholeNumber(LIMITS.validityDays),
    priceMinor: wholeNumber(LIMITS.priceMinor),
    currency: formatted('currency', 'an ISO 4217 currency code, such as USD'),
  }),
});

export async function clubRoutes(app, { database }) {
  app.get('/club', {
    schema: { summary: 'Read the club', response: responses({ 200: clubRecord }) },
    handler: ({ caller }) => findClub(database.db, caller.club.id),
  });

  app.put('/club', {
    config: { access: 'owner' },
    schema: {
      summary: 'Set up or change the club',
      description: 'The first call needs name, timeZone and package.',
      body: clubFields,
      response: responses({ 200: clubRecord }, 'forbidden'),
    },
    handler: ({ caller, body }) => database.write((trx) => saveClub(trx, caller.operatorId, body)),
  });
}
