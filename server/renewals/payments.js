import { renewedBalance } from '../../domain/membership.js';
import { clubToday, findClub } from '../clubs/clubs.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { lockMember, saveBalance } from '../members/lock.js';
import { timestamp } from '../time.js';
import { admit, greetingFor, readArrival } from '../visits/arrival.js';
import { renewalStatus } from './renewals.js';

const selectRenewal = (trx, id) =>
  trx.selectFrom('renewals').selectAll().where('id', '=', id).executeTakeFirst();

const updateRenewal = (trx, { id }, changes) =>
  trx.updateTable('renewals').set(changes).where('id', '=', id).execute();

const recordPayment = (trx, renewal, paymentId, outcome) =>
  trx
    .insertInto('payments')
    .values({ renewalId: renewal.id, paymentId, outcome, receivedAt: timestamp() })
    .execute();

/** Only two different payment ids prove that there were two payments. */
async function isRepeat(trx, renewal, paymentId) {
  const payments = await trx
    .selectFrom('payments')
    .select('paymentId')
    .where('renewalId', '=', renewal.id)
    .execute();
  const known = payments.map((payment) => payment.paymentId);
  if (known.length === 0) return false;
  if (paymentId === '' || known.includes(paymentId)) return true;
  if (!known.includes('')) return false;
  await trx
    .updateTable('payments')
    .set({ paymentId })
    .where('renewalId', '=', renewal.id)
    .where('paymentId', '=', '')
    .execute();
  return true;
}

async function credit(trx, renewal, member) {
  const club = await findClub(trx, renewal.clubId);
  const today = clubToday(club);
  const paidAt = timestamp();
  const renewed = { ...member, ...renewedBalance(member, renewal, today), updatedAt: paidAt };
  const status = renewalStatus(renewal);
  if (status !== 'pending') {
    // The money is theirs all the same, but nothing says that they are still at the club.
    await saveBalance(trx, renewed);
    return updateRenewal(trx, renewal, { status, paidAt });
  }
  const arrival = await readArrival(trx, club, renewed, today);
  const greeting = await greetingFor(trx, arrival);
  await admit(trx, arrival, greeting, 'renewal');
  const answer = JSON.stringify(greeting);
  return updateRenewal(trx, renewal, { status: 'paid', paidAt, visitId: greeting.visitId, answer });
}

/** Resolves to the reason why this payment must be refunded, if it must. */
async function applyEvent(trx, { type, data: { renewalId, amountMinor, currency, paymentId } }) {
  const terms = orNotFound(await selectRenewal(trx, renewalId));
  if (amountMinor !== terms.amountMinor || currency.toUpperCase() !== terms.currency) {
    throw new HttpError('amount_mismatch');
  }
  const member = await lockMember(trx, terms.clubId, terms.memberId);
  // Read again: a copy of this event may have held the lock first.
  const renewal = await selectRenewal(trx, renewalId);

  if (type === 'payment.failed') {
    if (renewalStatus(renewal) === 'pending')
      await updateRenewal(trx, renewal, { status: 'failed' });
    return null;
  }
  if (await isRepeat(trx, renewal, paymentId ?? '')) return null;

  const refund = renewal.paidAt ? 'second payment' : member.deletedAt && 'member deleted';
  await recordPayment(trx, renewal, paymentId ?? '', refund ? 'refund_due' : 'credited');
  if (!refund) await credit(trx, renewal, member);
  else if (!renewal.paidAt) await updateRenewal(trx, renewal, { paidAt: timestamp() });
  return refund;
}

/** Applies a verified payment event exactly once, however often and wherever it arrives. */
export async function receivePayment(database, event, log) {
  const reason = await database.write((trx) => applyEvent(trx, event));
  if (reason) log.warn({ ...event.data, reason }, 'Refund due: a payment could not be credited.');
}
