import { TIMING } from '../../constants/timing';
import { callServer } from './client';

export const getHealth = () =>
  callServer({ url: '/health', gives: 'now', anonymous: true, budgetMs: TIMING.probeBudget });
