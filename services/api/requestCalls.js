import { callServer } from './client';

export const getRequests = async (signal) =>
  (await callServer({ url: '/requests', expectField: 'requests', signal })).requests;

export const postLeftNumber = (data, options) =>
  callServer({ method: 'POST', url: '/kiosk/requests', data, ...options });

export const deleteRequest = (id) => callServer({ method: 'DELETE', url: `/requests/${id}` });
