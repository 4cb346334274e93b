import { checkInOutcome } from '../../domain/membership.js';
import { lockMemberByPhone } from '../members/lock.js';
import { answerFor, greetingFor, readArrival, withNames } from './arrival.js';
import { rememberAttempt, saveMemberLanguage } from './attempts.js';
import { holdVisit, recordVisit } from './spending.js';

function decide(arrival) {
  const { member, today, visitId } = arrival;
  const outcome = checkInOutcome({ member, today, visitedToday: Boolean(visitId) });
  if (outcome === 'not_found') return { outcome };
  if (outcome === 'ok') return greetingFor(arrival);
  const answer = answerFor(outcome, arrival);
  return outcome === 'needs_renewal' ? { ...answer, memberId: member.id } : answer;
}

/** Decides under the member's lock, claims the attempt's id, and only then changes anything. */
export async function checkIn(trx, club, { phoneE164, attemptId, language }) {
  const member = await lockMemberByPhone(trx, club.id, phoneE164);
  const arrival = member ? await readArrival(trx, club, member) : {};
  const answer = decide(arrival);
  const choseAnother = member && language && language !== member.language;
  if (choseAnother) Object.assign(answer, { language, languageBefore: member.language });

  if (attemptId) {
    const firstAnswer = await rememberAttempt(trx, {
      clubId: club.id,
      id: attemptId,
      phoneE164,
      member,
      visitId: answer.visitId ?? arrival.visitId,
      answer,
    });
    if (firstAnswer) return firstAnswer;
  }

  if (choseAnother) await saveMemberLanguage(trx, member, language);
  if (answer.outcome === 'ok') {
    await recordVisit(trx, member, {
      id: answer.visitId,
      localDate: arrival.today,
      source: 'kiosk',
    });
  } else if (arrival.visitId) {
    await holdVisit(trx, arrival.visitId);
  }
  return withNames(answer, member);
}
