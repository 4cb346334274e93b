import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Plays the system's side of `source.addEventListener`, and returns who is listening. */
export function listenersOf(source) {
  const listeners = new Set();
  jest.spyOn(source, 'addEventListener').mockImplementation((type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Call this before the launch. It returns a function that makes the app 'active', or puts it in the 'background'. */
export function playAppState() {
  const listeners = listenersOf(AppState);
  return (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
}
