import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { ringChime } from './chime';
import { tryQuietly } from './tryQuietly';

// Many tablets have no vibration motor and a browser may refuse sound. Neither stops a check-in.

export const keyHaptic = () => tryQuietly(selectionAsync);

export const outcomeHaptic = (outcome) =>
  tryQuietly(() =>
    notificationAsync(NotificationFeedbackType[outcome === 'success' ? 'Success' : 'Warning']),
  );

export const playChime = () => tryQuietly(ringChime);
