import { TIMING } from '../../constants/timing';
import { callServer } from './client';

export const getHealth = () =>
  callServer({
    url: '/health',
    expectField: 'now',
    anonymous: true,
    timeoutMs: TIMING.probeTimeout,
  });
