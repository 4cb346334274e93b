import { callServer } from './client';

export const getClub = () => callServer({ url: '/club', expectField: 'timeZone' });

export const putClub = (data) =>
  callServer({ method: 'PUT', url: '/club', data, expectField: 'timeZone' });

export const getLogo = () =>
  callServer({ url: '/club/logo', params: { json: true }, expectField: 'base64' });

export const putLogo = ({ type, base64 }) =>
  callServer({
    method: 'PUT',
    url: '/club/logo',
    headers: { 'Content-Type': type },
    data: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
  });

export const deleteLogo = () => callServer({ method: 'DELETE', url: '/club/logo' });
