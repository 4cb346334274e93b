import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { playSound } from './sounds';
import { tryQuietly } from './tryQuietly';

// Many tablets have no vibration motor and a browser may refuse sound. Neither stops a check-in.

export const keyHaptic = () => tryQuietly(selectionAsync);

export const outcomeHaptic = (outcome) =>
  tryQuietly(() =>
    notificationAsync(NotificationFeedbackType[outcome === 'success' ? 'Success' : 'Warning']),
  );

/** `name` is a key of SOUND_FILES. */
export const outcomeSound = (name) => tryQuietly(() => playSound(name));
