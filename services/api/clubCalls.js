import { callServer } from './client';

export const getClub = () => callServer({ url: '/club', gives: 'timeZone' });

export const putClub = (data) =>
  callServer({ method: 'PUT', url: '/club', data, gives: 'timeZone' });
