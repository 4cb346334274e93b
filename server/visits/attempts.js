import { batchedInsert } from '../db/batched-statement.js';
import { HttpError } from '../http/http-error.js';
import { digest } from '../ids.js';
import { lockMember } from '../members/lock.js';
import { DAY, timestamp } from '../time.js';
import { withNames } from './arrival.js';
import { releaseVisit } from './spending.js';

const REMEMBERED_FOR = 31 * DAY;
const FORGOTTEN_PER_COMMIT = 1000;

const BLANK = { numberHash: null, memberId: null, visitId: null, answer: null, withdrawnAt: null };

const insertAttempt = batchedInsert(
  'attempts',
  ['clubId', 'id', 'createdAt', ...Object.keys(BLANK)],
  { unlessTaken: ['id', 'clubId'] },
);

/**
 * Inserts the attempt, and resolves to whether it is new. A check-in, its repeats and its
 * withdrawal can race, and the primary key lets exactly one of them be first.
 */
async function claim(trx, attempt) {
  const inserted = await insertAttempt(trx, { createdAt: timestamp(), ...BLANK, ...attempt });
  return inserted.length > 0;
}

const selectAttempt = (trx, { clubId, id }) =>
  trx
    .selectFrom('attempts')
    .leftJoin('members', 'members.id', 'attempts.memberId')
    .selectAll('attempts')
    .select(['members.firstName', 'members.lastName', 'members.salt', 'members.deletedAt'])
    .where('attempts.clubId', '=', clubId)
    .where('attempts.id', '=', id)
    .executeTakeFirstOrThrow();

// A bare hash would give a number away, as there are so few to try. Deleting a member erases the
// salt, which leaves nothing of their number in any attempt.
const hashNumber = (id, phoneE164, member) => digest(`${id} ${phoneE164} ${member?.salt ?? ''}`);

/** Remembers a new attempt's answer and gives null, or gives the answer that this id got before. */
export async function rememberAttempt(trx, { clubId, id, phoneE164, member, visitId, answer }) {
  const attempt = {
    clubId,
    id,
    numberHash: hashNumber(id, phoneE164, member),
    memberId: member?.id ?? null,
    visitId: visitId ?? null,
    answer: JSON.stringify(answer),
  };
  if (await claim(trx, attempt)) return null;

  const first = await selectAttempt(trx, attempt);
  if (first.withdrawnAt) throw new HttpError('attempt_withdrawn');
  if (first.deletedAt) return { outcome: 'not_found' };
  if (first.numberHash !== hashNumber(id, phoneE164, first))
    throw new HttpError('attempt_mismatch');
  return withNames(JSON.parse(first.answer), first);
}

export const saveMemberLanguage = (trx, { id }, language) =>
  trx.updateTable('members').set({ language }).where('id', '=', id).execute();

/** Takes back an attempt, with its visit and its choice of language, which may have been someone else's. */
export async function withdrawAttempt(trx, clubId, id) {
  const now = timestamp();
  if (await claim(trx, { clubId, id, withdrawnAt: now })) return;

  const { memberId } = await selectAttempt(trx, { clubId, id });
  const member = memberId && (await lockMember(trx, clubId, memberId));
  const attempt = await trx
    .updateTable('attempts')
    .set({ withdrawnAt: now })
    .where('clubId', '=', clubId)
    .where('id', '=', id)
    .where('withdrawnAt', 'is', null)
    .returning(['visitId', 'answer'])
    .executeTakeFirst();
  if (!attempt || !member || member.deletedAt) return;
  if (attempt.visitId) await releaseVisit(trx, member, attempt.visitId);
  const { language, languageBefore } = JSON.parse(attempt.answer);
  if (languageBefore !== undefined && language === member.language) {
    await saveMemberLanguage(trx, member, languageBefore);
  }
}

export async function forgetOldAttempts(database, now, signal) {
  const forgetSome = (trx) =>
    trx
      .deleteFrom('attempts')
      .where(({ eb, refTuple, selectFrom }) =>
        eb(
          refTuple('clubId', 'id'),
          'in',
          selectFrom('attempts')
            .select(['clubId', 'id'])
            .where('createdAt', '<', timestamp(-REMEMBERED_FOR, now))
            .limit(FORGOTTEN_PER_COMMIT),
        ),
      )
      .executeTakeFirst();
  let forgotten;
  do forgotten = Number((await database.write(forgetSome)).numDeletedRows);
  while (forgotten === FORGOTTEN_PER_COMMIT && !signal?.aborted);
}
