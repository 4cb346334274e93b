import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { serialQueue } from '../../domain/concurrency.js';
import { HttpError } from '../http/http-error.js';
import { lockClub } from '../members/lock.js';
import { insertMembers } from '../members/members.js';
import { nameKeyOf } from '../members/search.js';
import { SECOND } from '../time.js';
import { tooMuch } from './refusals.js';

const READER = new URL('./reader-thread.js', import.meta.url);
const READING_TIME = 30 * SECOND;
const READING_MEGABYTES = 384;

const oneAtATime = serialQueue();

/** Resolves to what `readFile` gives. */
export const readInThread = (bytes, options) =>
  oneAtATime(async () => {
    const thread = new Worker(READER, {
      workerData: { bytes, options },
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: READING_MEGABYTES },
    });
    try {
      const [{ file, refusal }] = await once(thread, 'message', {
        signal: AbortSignal.timeout(READING_TIME),
      });
      if (refusal) throw new HttpError(refusal.error, refusal.message, refusal);
      return file;
    } catch (error) {
      throw ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code) ? tooMuch() : error;
    } finally {
      thread.terminate();
    }
  });

/** However a name is split between first and last, it is the same name. */
const sameName = (key, otherKey) => key.replaceAll(' ', '') === otherKey.replaceAll(' ', '');

/** Sorts a file's people into the `members` to add and the rows `skipped`. */
export async function planImport(db, clubId, people) {
  const known = await db
    .selectFrom('members')
    .select(['phoneE164', 'nameKey'])
    .where('clubId', '=', clubId)
    .execute();
  const nameKeys = new Map(known.map(({ phoneE164, nameKey }) => [phoneE164, nameKey]));
  const plan = { members: [], skipped: [] };
  for (const { names, fields, ...place } of people) {
    const holder = nameKeys.get(fields?.phoneE164);
    if (fields && holder === undefined) {
      nameKeys.set(fields.phoneE164, nameKeyOf(names));
      plan.members.push({ ...names, ...fields });
    } else {
      const reason =
        place.reason ?? (sameName(holder, nameKeyOf(names)) ? 'duplicate' : 'phone_taken');
      plan.skipped.push({ ...place, ...names, reason });
    }
  }
  return plan;
}

export async function importPeople(trx, clubId, people) {
  const club = await lockClub(trx, clubId);
  const plan = await planImport(trx, clubId, people);
  if (plan.members.length > 0) await insertMembers(trx, club, plan.members, 'import');
  return plan;
}
