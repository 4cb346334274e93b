// What a check-in and a paid renewal share. The caller holds the member's lock throughout.
import { sql } from 'kysely';
import { weekOf } from '../../domain/calendar.js';
import { streakStart, streakWeeks, weeklyGoalOf, weekProgress } from '../../domain/membership.js';
import { initialOf } from '../../domain/names.js';
import { slotsFor, statement } from '../db/statement.js';
import { newId } from '../ids.js';
import { saveBalance } from '../members/lock.js';
import { timestamp } from '../time.js';

// The dates come back joined in one string, because fetching a year of rows is several times
// slower.
const selectDates = statement((db, $) =>
  db
    .selectFrom('visits')
    .select(sql`string_agg("localDate", ' ')`.as('dates'))
    .where('memberId', '=', $.memberId)
    .where('localDate', '>=', $.from),
);

const datesFrom = async (trx, memberId, from) =>
  (await selectDates(trx, { memberId, from }))[0].dates?.split(' ') ?? [];

const selectVisitId = statement((db, $) =>
  db
    .selectFrom('visits')
    .select('id')
    .where('memberId', '=', $.memberId)
    .where('localDate', '=', $.today),
);

/** A member's standing as they arrive. `visitId` is today's visit, if they have one already. */
export async function readArrival(trx, club, member, today) {
  const visitDates = await datesFrom(trx, member.id, weekOf(today)[0]);
  const [visit] = visitDates.includes(today)
    ? await selectVisitId(trx, { memberId: member.id, today })
    : [];
  return { member, today, visitDates, goal: weeklyGoalOf(member, club), visitId: visit?.id };
}

/** Answers hold no name, so that remembering one keeps nothing of a member who is later deleted. */
export const answerFor = (outcome, { member, ...week }) => ({
  outcome,
  visitsLeft: member.visitsRemaining,
  expiresOn: member.expiresOn,
  weekCount: weekProgress(week).weekCount,
  weeklyGoal: week.goal,
});

export const withNames = (answer, member) =>
  answer.outcome === 'not_found'
    ? answer
    : {
        firstName: member.firstName,
        ...answer,
        ...(answer.outcome === 'ok' && { lastInitial: initialOf(member.lastName) }),
      };

/** The `ok` answer as it will stand once `admit` has run. It writes nothing. */
export async function greetingFor(trx, { member, today, visitDates, goal, visitId }) {
  const isNew = !visitId;
  const progress = weekProgress({ visitDates: [...visitDates, today], today, goal });
  const goalReached = isNew && progress.goalReached;
  const year = goalReached && [...(await datesFrom(trx, member.id, streakStart(today))), today];
  return {
    outcome: 'ok',
    visitsLeft: member.visitsRemaining - (isNew ? 1 : 0),
    expiresOn: member.expiresOn,
    weeklyGoal: goal,
    visitId: visitId ?? newId(),
    localDate: today,
    ...progress,
    goalReached,
    streakWeeks: year ? streakWeeks({ visitDates: year, today, goal }) : 0,
  };
}

const insertVisit = statement((db, $) =>
  db.insertInto('visits').values({
    ...slotsFor($, ['id', 'clubId', 'memberId', 'localDate', 'signedInAt', 'source']),
    status: 'open',
    holders: 1,
  }),
);

/** Adds `change` to the number of answers that hold a visit, and gives the visit. */
export const changeHolders = statement((db, $) =>
  db
    .updateTable('visits')
    .set((eb) => ({ holders: eb('holders', '+', $.change) }))
    .where('id', '=', $.id)
    .returning(['holders', 'status']),
);

/** Makes a welcome true: its visit exists and is held, and the balance is the one it shows. */
export async function admit(trx, { member, visitId }, greeting, source) {
  const now = timestamp();
  if (visitId) {
    await changeHolders(trx, { id: visitId, change: 1 });
  } else {
    await insertVisit(trx, {
      id: greeting.visitId,
      clubId: member.clubId,
      memberId: member.id,
      localDate: greeting.localDate,
      signedInAt: now,
      source,
    });
  }
  const { visitsLeft: visitsRemaining, expiresOn } = greeting;
  await saveBalance(trx, { id: member.id, visitsRemaining, expiresOn, updatedAt: now });
}
