import { callServer } from './client';

export const postRenewal = (memberId, signal) =>
  callServer({
    method: 'POST',
    url: '/renewals',
    data: { memberId },
    expectField: 'checkoutUrl',
    signal,
  });

export const getRenewal = (id, signal) =>
  callServer({ url: `/renewals/${id}`, expectField: 'status', signal });
