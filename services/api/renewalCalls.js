import { callServer } from './client';

export const postRenewal = (memberId, signal) =>
  callServer({
    method: 'POST',
    url: '/renewals',
    data: { memberId },
    gives: 'checkoutUrl',
    signal,
  });

export const getRenewal = (id, signal) =>
  callServer({ url: `/renewals/${id}`, gives: 'status', signal });
