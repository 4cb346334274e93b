import { randomUUID } from 'node:crypto';
import { clubDate, dayEndsAt } from '../domain/calendar.js';
import {
  checkInOutcome,
  renewedBalance,
  streakWeeks,
  weeklyGoalOf,
  weekProgress,
} from '../domain/membership.js';
import { initialOf, sortRoster } from '../domain/names.js';
import { hashPin } from '../domain/pin.js';
import { HttpError, orNotFound } from '../server/http/http-error.js';
import { MINUTE, timestamp } from '../server/time.js';

const CODE = '482913';
const ID = /[\da-f-]{36}/;
const NEW_MEMBER = { lastName: '', visitsRemaining: 0, expiresOn: null, weeklyGoal: null };
const NEW_CLUB = { region: 'US', defaultWeeklyGoal: 3, idleTimeoutSec: 30, kioskPinHash: null };

const byId = (records, id) => orNotFound(records.find((record) => record.id === id));

/**
 * One club's backend in memory, with the product's core calls and nothing else: no search, pages,
 * attempts, history or token checks. It does not grow. Test any other route on the real server.
 * `__tests__/client/standIn.test.js` holds it to the real server's answers.
 */
export function newStandIn() {
  let club = null;
  let members = [];
  let visits = [];
  const renewals = [];

  const today = () => clubDate(Date.now(), club.timeZone);
  const datesOf = (member) => visits.filter((v) => v.member === member).map((v) => v.localDate);

  function checkIn(member) {
    const localDate = today();
    const visitedToday = datesOf(member).includes(localDate);
    const outcome = checkInOutcome({ member, visitedToday, today: localDate });
    if (outcome === 'not_found') return { outcome };

    const visitId = randomUUID();
    if (outcome === 'ok') {
      member.visitsRemaining -= 1;
      visits.push({ id: visitId, member, localDate, status: 'open' });
    }
    const { firstName, visitsRemaining: visitsLeft, expiresOn } = member;
    const week = {
      visitDates: datesOf(member),
      today: localDate,
      goal: weeklyGoalOf(member, club),
    };
    const { weekCount, ...progress } = weekProgress(week);
    const answer = {
      outcome,
      firstName,
      visitsLeft,
      expiresOn,
      weekCount,
      weeklyGoal: week.goal,
      language: null,
    };
    if (outcome === 'already_today') return answer;
    if (outcome === 'needs_renewal') return { ...answer, memberId: member.id };
    const visit = { visitId, localDate, lastInitial: initialOf(member.lastName) };
    return {
      ...answer,
      ...visit,
      ...progress,
      streakWeeks: progress.goalReached ? streakWeeks(week) : 0,
    };
  }

  const routes = {
    'POST /auth/code'() {},
    'POST /auth/verify'({ phoneE164, code }) {
      if (code !== CODE) throw new HttpError('code_incorrect');
      return { token: randomUUID(), refreshToken: randomUUID(), operator: { phoneE164 }, club };
    },

    'GET /club': () => orNotFound(club),
    'PUT /club'({ kioskPin, ...fields }) {
      const pin = kioskPin && { kioskPinHash: hashPin(kioskPin, randomUUID()) };
      return (club = { id: randomUUID(), ...NEW_CLUB, ...club, ...fields, ...pin });
    },

    'GET /members': () => ({ members, nextCursor: null }),
    'POST /members'(fields) {
      members.push({ id: randomUUID(), ...NEW_MEMBER, ...fields });
      return members.at(-1);
    },
    'PUT /members/:id': (fields, id) => Object.assign(byId(members, id), fields),
    'DELETE /members/:id'(_, id) {
      members = members.filter((member) => member.id !== id);
      visits = visits.filter(({ member }) => member.id !== id);
    },

    'POST /kiosk/checkin': (data) => checkIn(members.find((m) => m.phoneE164 === data.phoneE164)),
    'GET /visits/open'() {
      const open = visits
        .filter(({ status, localDate }) => status === 'open' && localDate === today())
        .map(({ id, member }) => ({
          id,
          firstName: member.firstName,
          lastInitial: initialOf(member.lastName),
        }));
      return {
        date: today(),
        dayEndsAt: dayEndsAt(Date.now(), club.timeZone),
        visits: sortRoster(open),
      };
    },
    'POST /visits/:id/close': (_, id) => ({ id, status: (byId(visits, id).status = 'closed') }),

    'POST /renewals'({ memberId }) {
      const id = randomUUID();
      renewals.push({ id, member: byId(members, memberId), welcome: null });
      const checkoutUrl = `http://kiosk.test/checkout/${id}`;
      return { id, checkoutUrl, expiresAt: timestamp(15 * MINUTE), package: club.package };
    },
    'GET /renewals/:id'(_, id) {
      const { welcome } = byId(renewals, id);
      return { id, status: welcome ? 'paid' : 'pending', welcome };
    },
  };

  return {
    async answer({ method, url, data }) {
      const route = `${method} ${url.split('?')[0].replace(ID, ':id')}`;
      try {
        const body = orNotFound(routes[route])(data, url.match(ID)?.[0]);
        return {
          status: body ? 200 : 204,
          headers: {},
          data: body && JSON.parse(JSON.stringify(body)),
        };
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        return { status: error.statusCode, headers: {}, data: error.body };
      }
    },

    codeFor: async () => CODE,

    /** The card processor's word that a renewal is paid. */
    async pay(id) {
      const renewal = byId(renewals, id);
      const { member } = renewal;
      renewal.welcome ??= checkIn(
        Object.assign(member, renewedBalance(member, club.package, today())),
      );
    },
  };
}
