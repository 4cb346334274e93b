import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { ringChime } from './chime';
import { quietly } from './quietly';

// Many tablets have no vibration motor and a browser may refuse sound. Neither stops a check-in.

export const feelKey = () => quietly(selectionAsync);

export const feelOutcome = (outcome) =>
  quietly(() =>
    notificationAsync(NotificationFeedbackType[outcome === 'success' ? 'Success' : 'Warning']),
  );

export const playChime = () => quietly(ringChime);
