import { shiftDate, weekOf, weeksUpTo } from './calendar.js';
import { LIMITS } from './limits.js';

export const NOTICE_AT_VISITS = 2;
export const NOTICE_AT_DAYS = 3;

/** The two fields of a member that visits and sales change. */
export const balanceOf = ({ visitsRemaining, expiresOn }) => ({ visitsRemaining, expiresOn });

/** A membership is good through the whole of its last day, and for ever without one. */
export const hasExpired = (expiresOn, today) => expiresOn !== null && expiresOn < today;

export const needsRenewal = ({ visitsRemaining, expiresOn }, today) =>
  visitsRemaining <= 0 || hasExpired(expiresOn, today);

export const renewalIsNear = ({ visitsLeft, expiresOn }, today) =>
  visitsLeft <= NOTICE_AT_VISITS ||
  (expiresOn !== null && expiresOn <= shiftDate(today, NOTICE_AT_DAYS));

/** "Already" comes before "renew", so whoever spent their last visit today is not asked to pay. */
export function checkInOutcome({ member, visitedToday, today }) {
  if (!member) return 'not_found';
  if (visitedToday) return 'already_today';
  return needsRenewal(member, today) ? 'needs_renewal' : 'ok';
}

export const weeklyGoalOf = (member, club) => member.weeklyGoal ?? club.defaultWeeklyGoal;

/**
 * The week so far. `goalReached` says that the count equals the goal; callers celebrate it only for
 * a new visit.
 */
export function weekProgress({ visitDates, today, goal }) {
  const weekDates = weekOf(today).filter((date) => visitDates.includes(date));
  return { weekDates, weekCount: weekDates.length, goalReached: weekDates.length === goal };
}

/** The earliest date whose visit can count towards a streak. */
export const streakStart = (today) => weeksUpTo(today, LIMITS.streakWeeks).at(-1)[0];

/** The weeks in a row, this one included, with at least `goal` visits. */
export function streakWeeks({ visitDates, today, goal }) {
  const visited = new Set(visitDates);
  const weeks = weeksUpTo(today, LIMITS.streakWeeks);
  const missed = weeks.findIndex((week) => week.filter((date) => visited.has(date)).length < goal);
  return missed < 0 ? weeks.length : missed;
}

/**
 * The balance once a package is sold, before any visit is spent from it. The expiry becomes the
 * package's, except that a member whose visits are still usable keeps a later date.
 */
export function renewedBalance(member, { visits, validityDays }, today) {
  const packageEnd = shiftDate(today, validityDays);
  const keepsDate = !needsRenewal(member, today) && (member.expiresOn ?? '') > packageEnd;
  return {
    visitsRemaining: member.visitsRemaining + visits,
    expiresOn: keepsDate ? member.expiresOn : packageEnd,
  };
}
