import { TIMING } from '../../constants/timing';
import { callServer } from './client';

export const getHealth = (baseURL) =>
  callServer({
    baseURL,
    url: '/health',
    expectField: 'now',
    anonymous: true,
    timeoutMs: TIMING.probeTimeout,
  });
