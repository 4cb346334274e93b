import { selectLook } from '../redux/slices/club';
import { store } from '../redux/store';
import { afterPaint } from '../utils/afterPaint';
import { outcomeHaptic, outcomeSound } from './device/feedback';

const SIGNALS = {
  ok: { sound: 'success' },
  goalReached: { sound: 'goal', haptic: 'success' },
  not_found: { sound: 'refusal', haptic: 'warning' },
  needs_renewal: { sound: 'refusal' },
  failed: { sound: 'refusal' },
  mistyped: { haptic: 'warning' },
};

/** Lets the member feel, and staff hear, how a check-in ended. The screen is drawn first. */
export function signalOutcome(outcome) {
  const { sound, haptic } = SIGNALS[outcome] ?? {};
  if (haptic) outcomeHaptic(haptic);
  if (sound && selectLook(store.getState()).sound) afterPaint(() => outcomeSound(sound));
}
