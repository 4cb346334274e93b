import { randomUUID } from 'node:crypto';
import { dayEndsAt } from '../../domain/calendar.js';
import {
  checkInOutcome,
  streakWeeks,
  weeklyGoalOf,
  weekProgress,
} from '../../domain/membership.js';
import { initialOf, sortRoster } from '../../domain/names.js';
import { HttpError } from '../../server/http/http-error.js';
import { timestamp } from '../../server/time.js';
import { byId, remove, todayOf } from './records';

const visitToday = (account, member) =>
  account.visits.find((v) => v.memberId === member?.id && v.localDate === todayOf(account));

const weekFacts = (account, member) => ({
  visitDates: account.visits.filter((v) => v.memberId === member.id).map((v) => v.localDate),
  today: todayOf(account),
  goal: weeklyGoalOf(member, account.club),
});

function standing(account, member) {
  const week = weekFacts(account, member);
  return {
    firstName: member.firstName,
    visitsLeft: member.visitsRemaining,
    expiresOn: member.expiresOn,
    weekCount: weekProgress(week).weekCount,
    weeklyGoal: week.goal,
  };
}

/** Spends a visit, unless the member has today's already, and gives the `ok` reply. */
export function welcome(account, member, source) {
  const isNew = !visitToday(account, member);
  if (isNew) {
    member.visitsRemaining -= 1;
    account.visits.push({
      id: randomUUID(),
      clubId: member.clubId,
      memberId: member.id,
      localDate: todayOf(account),
      signedInAt: timestamp(),
      signedOutAt: null,
      source,
      status: 'open',
    });
  }
  const week = weekFacts(account, member);
  const progress = weekProgress(week);
  const goalReached = isNew && progress.goalReached;
  return {
    outcome: 'ok',
    ...standing(account, member),
    ...progress,
    goalReached,
    streakWeeks: goalReached ? streakWeeks(week) : 0,
    visitId: visitToday(account, member).id,
    lastInitial: initialOf(member.lastName),
    localDate: week.today,
  };
}

function decide(account, member) {
  const visitedToday = Boolean(visitToday(account, member));
  const outcome = checkInOutcome({ member, visitedToday, today: todayOf(account) });
  if (outcome === 'not_found') return { outcome };
  if (outcome === 'ok') return welcome(account, member, 'kiosk');
  const forRenewal = outcome === 'needs_renewal' && { memberId: member.id };
  return { outcome, ...standing(account, member), ...forRenewal };
}

const namedVisitsToday = (account) =>
  account.visits.flatMap((visit) => {
    const member = account.members.find(({ id }) => id === visit.memberId);
    if (!member || visit.localDate !== todayOf(account)) return [];
    return { ...visit, firstName: member.firstName, lastName: member.lastName };
  });

const isOpen = ({ status }) => status === 'open';

export function closeEarlierDays(account) {
  for (const visit of account.visits.filter(isOpen)) {
    if (visit.localDate < todayOf(account)) visit.status = 'autoClosed';
  }
}

export const visitRoutes = {
  'POST /kiosk/checkin'(account, { data: { phoneE164, attemptId = randomUUID() } }) {
    if (!account.attempts.has(attemptId)) {
      const member = account.members.find((each) => each.phoneE164 === phoneE164);
      const answer = decide(account, member);
      account.attempts.set(attemptId, { answer, member, visit: visitToday(account, member) });
    }
    const { answer } = account.attempts.get(attemptId);
    if (!answer) throw new HttpError('attempt_withdrawn');
    return answer;
  },

  'DELETE /kiosk/checkin/:id'({ attempts, visits, renewals }, { id }) {
    const { member, visit } = attempts.get(id) ?? {};
    attempts.set(id, {});
    if (!visits.includes(visit) || visit.status === 'closed') return;
    if ([...attempts.values()].some((other) => other.visit === visit)) return;
    if (renewals.some((renewal) => renewal.welcome?.visitId === visit.id)) return;
    remove(visits, visit);
    member.visitsRemaining += 1;
  },

  'GET /visits/open': (account) => ({
    date: todayOf(account),
    dayEndsAt: dayEndsAt(Date.now(), account.club.timeZone).toISOString(),
    visits: sortRoster(
      namedVisitsToday(account)
        .filter(isOpen)
        .map(({ id, firstName, lastName }) => ({
          id,
          firstName,
          lastInitial: initialOf(lastName),
        })),
    ),
  }),

  'GET /visits/today'(account) {
    const visits = namedVisitsToday(account).reverse();
    const openCount = visits.filter(isOpen).length;
    return { date: todayOf(account), count: visits.length, openCount, visits };
  },

  'POST /visits/:id/close'({ visits }, { id, data }) {
    const visit = byId(visits, id);
    if (isOpen(visit)) {
      Object.assign(visit, { status: 'closed', signedOutAt: data?.at ?? timestamp() });
    }
    return { id, status: visit.status };
  },
};
