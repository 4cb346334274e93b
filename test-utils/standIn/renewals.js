import { randomUUID } from 'node:crypto';
import { needsRenewal, renewedBalance } from '../../domain/membership.js';
import { HttpError } from '../../server/http/http-error.js';
import { MINUTE, timestamp } from '../../server/time.js';
import { byId, todayOf } from './records';
import { welcome } from './visits';

const statusOf = ({ status, expiresAt }) =>
  status === 'pending' && expiresAt <= timestamp() ? 'expired' : status;

export function applyPayment(account, id, type) {
  const renewal = byId(account.renewals, id);
  const isPending = statusOf(renewal) === 'pending';
  if (isPending) renewal.status = type === 'payment.failed' ? 'failed' : 'paid';
  if (type === 'payment.failed' || renewal.paidAt) return;
  const { member } = renewal;
  renewal.paidAt = timestamp();
  Object.assign(member, renewedBalance(member, account.club.package, todayOf(account)));
  if (isPending) renewal.welcome = welcome(account, member, 'renewal');
}

export const renewalRoutes = {
  'POST /renewals'(account, { data }) {
    const member = byId(account.members, data.memberId);
    if (!needsRenewal(member, todayOf(account))) throw new HttpError('not_needed');
    const renewal = { id: randomUUID(), expiresAt: timestamp(15 * MINUTE) };
    account.renewals.push({ ...renewal, member, status: 'pending', welcome: null });
    const checkoutUrl = `http://kiosk.test/pay/${renewal.id}`;
    return { ...renewal, checkoutUrl, package: account.club.package };
  },

  'GET /renewals/:id'({ renewals }, { id }) {
    const renewal = byId(renewals, id);
    return { id, status: statusOf(renewal), welcome: renewal.welcome };
  },
};
