import { onPageEvents } from './pageEvents';

/** Calls `listener` for each key, and each turn of a mouse wheel, anywhere on the page. */
export const watchKeyPresses = (listener) => onPageEvents(['keydown', 'wheel'], listener);
