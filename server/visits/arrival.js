// Reads a member's standing and builds the kiosk's answer. The caller holds the member's lock throughout.
import { sql } from 'kysely';
import { streakStart, streakWeeks, weeklyGoalOf, weekProgress } from '../../domain/membership.js';
import { initialOf } from '../../domain/names.js';
import { batchedRead } from '../db/batched-statement.js';
import { newId } from '../ids.js';
import { clubToday } from '../time.js';
import { datesOfToday } from './midnight.js';

// The dates come back joined in one string, because fetching a year of rows is several times
// slower.
const selectDates = batchedRead((db, $) =>
  db
    .selectFrom('visits')
    .select(sql`string_agg("localDate", ' ')`.as('dates'))
    .where('memberId', '=', $.memberId)
    .where('localDate', '>=', $.from),
);

const selectVisitId = batchedRead((db, $) =>
  db
    .selectFrom('visits')
    .select('id')
    .where('memberId', '=', $.memberId)
    .where('localDate', '=', $.date),
);

/** A member's standing as they arrive. `visitId` is today's visit, if they have one already. */
export async function readArrival(trx, club, member) {
  const today = clubToday(member);
  const [{ dates }] = await selectDates(trx, { memberId: member.id, from: streakStart(today) });
  const visitDates = dates?.split(' ') ?? [];
  const date = datesOfToday(today).find((each) => visitDates.includes(each));
  const [visit] = date ? await selectVisitId(trx, { memberId: member.id, date }) : [];
  return { member, today, visitDates, goal: weeklyGoalOf(member, club), visitId: visit?.id };
}

/** Answers hold no name, so that remembering one keeps nothing of a member who is later deleted. */
export const answerFor = (outcome, { member, ...week }) => ({
  outcome,
  visitsLeft: member.visitsRemaining,
  expiresOn: member.expiresOn,
  weekCount: weekProgress(week).weekCount,
  weeklyGoal: week.goal,
  language: member.language,
});

export const withNames = (answer, member) =>
  answer.outcome === 'not_found'
    ? answer
    : {
        firstName: member.firstName,
        ...answer,
        ...(answer.outcome === 'ok' && { lastInitial: initialOf(member.lastName) }),
      };

/** The `ok` answer as it will stand once the visit is recorded. */
export function greetingFor({ member, today, visitDates, goal, visitId }) {
  const isNew = !visitId;
  const attendance = { visitDates: [...visitDates, today], today, goal };
  const { weekDates, weekCount, goalReached } = weekProgress(attendance);
  const celebrates = isNew && goalReached;
  return {
    outcome: 'ok',
    visitsLeft: member.visitsRemaining - (isNew ? 1 : 0),
    expiresOn: member.expiresOn,
    weeklyGoal: goal,
    language: member.language,
    visitId: visitId ?? newId(),
    localDate: today,
    weekDates,
    weekCount,
    goalReached: celebrates,
    streakWeeks: celebrates ? streakWeeks(attendance) : 0,
  };
}
