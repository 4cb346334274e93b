import { callServer } from './client';

export const getMembers = (params, signal) =>
  callServer({ url: '/members', params, expectField: 'members', signal });

export const getMember = (id, signal) =>
  callServer({ url: `/members/${id}`, expectField: 'phoneE164', signal });

export const getMemberVisits = (id, params, signal) =>
  callServer({ url: `/members/${id}/visits`, params, expectField: 'visits', signal });

export const getMemberHistory = (id, params, signal) =>
  callServer({ url: `/members/${id}/history`, params, expectField: 'entries', signal });

export const postMember = (data) =>
  callServer({ method: 'POST', url: '/members', data, expectField: 'phoneE164' });

export const putMember = (id, data) =>
  callServer({ method: 'PUT', url: `/members/${id}`, data, expectField: 'phoneE164' });

export const deleteMember = (id) => callServer({ method: 'DELETE', url: `/members/${id}` });
