import { callServer, requestFromServer } from './client';

export const postCheckIn = (data, options) =>
  callServer({ method: 'POST', url: '/kiosk/checkin', data, expectField: 'outcome', ...options });

export const deleteAttempt = (attemptId, options) =>
  callServer({ method: 'DELETE', url: `/kiosk/checkin/${attemptId}`, ...options });

const postToVisit = (action) => (visitId, at, options) =>
  callServer({
    method: 'POST',
    url: `/visits/${visitId}/${action}`,
    data: { at },
    expectField: 'status',
    ...options,
  });

export const postVisitClose = postToVisit('close');

/** `at` is that of the sign-out being undone. */
export const postVisitReopen = postToVisit('reopen');

/** The open visits with their ETag, or null if they are as they were at `etag`. */
export async function getOpenVisits(etag) {
  const headers = etag ? { 'If-None-Match': etag } : {};
  const response = await requestFromServer({
    url: '/visits/open',
    headers,
    expectField: 'dayEndsAt',
  });
  return response.status === 304 ? null : { ...response.data, etag: response.headers.etag };
}

export const getClubDay = (date, signal) =>
  callServer({ url: '/visits/today', params: { date }, expectField: 'openCount', signal });

export const postStaffVisit = (memberId, data) =>
  callServer({ method: 'POST', url: `/members/${memberId}/visits`, data, expectField: 'visit' });

export const deleteVisit = (id) => callServer({ method: 'DELETE', url: `/visits/${id}` });
