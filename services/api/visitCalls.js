import { callServer, requestFromServer } from './client';

export const postCheckIn = (data, options) =>
  callServer({ method: 'POST', url: '/kiosk/checkin', data, expectField: 'outcome', ...options });

export const deleteAttempt = (attemptId, options) =>
  callServer({ method: 'DELETE', url: `/kiosk/checkin/${attemptId}`, ...options });

export const postVisitClose = (visitId, at, options) =>
  callServer({
    method: 'POST',
    url: `/visits/${visitId}/close`,
    data: { at },
    expectField: 'status',
    ...options,
  });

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

export const getTodaysVisits = () => callServer({ url: '/visits/today', expectField: 'openCount' });
