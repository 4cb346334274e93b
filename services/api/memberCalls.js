import { callServer } from './client';

export const getMembers = (params, signal) =>
  callServer({ url: '/members', params, gives: 'members', signal });

export const getMember = (id, signal) =>
  callServer({ url: `/members/${id}`, gives: 'phoneE164', signal });

export const getMemberVisits = (id, params, signal) =>
  callServer({ url: `/members/${id}/visits`, params, gives: 'visits', signal });

export const postMember = (data) =>
  callServer({ method: 'POST', url: '/members', data, gives: 'phoneE164' });

export const putMember = (id, data) =>
  callServer({ method: 'PUT', url: `/members/${id}`, data, gives: 'phoneE164' });

export const deleteMember = (id) => callServer({ method: 'DELETE', url: `/members/${id}` });
