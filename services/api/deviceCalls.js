import { TIMING } from '../../constants/timing';
import { callServer } from './client';

export const postHeartbeat = (data) =>
  callServer({
    method: 'POST',
    url: '/heartbeat',
    data,
    expectField: 'rosterTag',
    timeoutMs: TIMING.probeTimeout,
  });

export const getDevices = async (signal) =>
  (await callServer({ url: '/devices', expectField: 'devices', signal })).devices;

export const postInvite = (data) =>
  callServer({ method: 'POST', url: '/devices/invites', data, expectField: 'code' });

export const putDeviceName = (id, name) =>
  callServer({ method: 'PUT', url: `/devices/${id}`, data: { name }, expectField: 'role' });

export const deleteDevice = (id) => callServer({ method: 'DELETE', url: `/devices/${id}` });
