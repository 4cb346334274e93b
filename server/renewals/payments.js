import { needsRenewal } from '../../domain/membership.js';
import { HttpError, orNotFound } from '../http/http-error.js';
import { newId } from '../ids.js';
import { lockWithMember } from '../members/lock.js';
import { reportPayment } from '../requests/requests.js';
import { recordSale } from '../sales/sales.js';
import { clubToday, timestamp } from '../time.js';
import { updateRenewal } from './pending-link.js';
import { renewalStatus } from './renewals.js';

const selectRenewal = (trx, id) =>
  trx.selectFrom('renewals').selectAll().where('id', '=', id).executeTakeFirst();

const recordPayment = (trx, renewal, paymentId, outcome) =>
  trx
    .insertInto('payments')
    .values({ renewalId: renewal.id, paymentId, outcome, receivedAt: timestamp() })
    .execute();

async function paymentIdsOf(trx, renewal) {
  const payments = await trx
    .selectFrom('payments')
    .select('paymentId')
    .where('renewalId', '=', renewal.id)
    .execute();
  return payments.map((payment) => payment.paymentId);
}

/** Only two different payment ids prove that there were two payments. */
async function isRepeat(trx, renewal, known, paymentId) {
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

async function credit(trx, renewal, member, paymentId) {
  await recordPayment(trx, renewal, paymentId, 'credited');
  // Money for an ended link is the member's all the same, but they may have left the club by now.
  const checkIn = renewalStatus(renewal) === 'pending';
  const { sale } = await recordSale(trx, member, {
    ...renewal,
    id: newId(),
    method: 'online',
    checkIn,
  });
  if (!needsRenewal(member, clubToday(member))) await reportPayment(trx, member, renewal, sale.id);
}

async function markForRefund(trx, renewal, member, paymentId) {
  await recordPayment(trx, renewal, paymentId, 'refund_due');
  await reportPayment(trx, member, renewal);
}

/** Resolves to the reason why this payment must be refunded, if it must. */
async function applyEvent(trx, { type, data }) {
  const terms = orNotFound(await selectRenewal(trx, data.renewalId));
  if (data.amountMinor !== terms.amountMinor || data.currency.toUpperCase() !== terms.currency) {
    throw new HttpError('amount_mismatch');
  }
  const { member, row: renewal } = await lockWithMember(trx, 'renewals', terms.clubId, terms.id);

  if (type === 'payment.failed') {
    if (renewalStatus(renewal) === 'pending')
      await updateRenewal(trx, renewal.id, { status: 'failed' });
    return null;
  }
  const paymentId = data.paymentId ?? '';
  const known = await paymentIdsOf(trx, renewal);
  if (await isRepeat(trx, renewal, known, paymentId)) return null;

  const refund = known.length > 0 ? 'second payment' : member.deletedAt && 'member deleted';
  if (refund) await markForRefund(trx, renewal, member, paymentId);
  else await credit(trx, renewal, member, paymentId);
  if (!renewal.paidAt) await updateRenewal(trx, renewal.id, { paidAt: timestamp() });
  return refund;
}

/** No money has moved before a test card is taken, so it is taken only while the link is pending. */
export async function payByTestCard(trx, { clubId, id }) {
  const { member, row: renewal } = await lockWithMember(trx, 'renewals', clubId, id);
  if (renewalStatus(renewal) === 'pending') await credit(trx, renewal, member, '');
}

/** Applies a verified payment event exactly once, however often and wherever it arrives. */
export async function receivePayment(database, event, log) {
  const reason = await database.write((trx) => applyEvent(trx, event));
  if (reason) log.warn({ ...event.data, reason }, 'Refund due: a payment could not be credited.');
}
