import { callServer } from './client';

export const getClub = () => callServer({ url: '/club', expectField: 'timeZone' });

export const putClub = (data) =>
  callServer({ method: 'PUT', url: '/club', data, expectField: 'timeZone' });
