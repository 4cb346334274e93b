import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';
import { clubSlice, storedClub } from './slices/club';
import { linkSlice, storedLink } from './slices/link';
import { lockSlice, storedLock } from './slices/lock';
import { rosterSlice, storedRoster } from './slices/roster';

/** Raise this only with a `migrate` step, and a fixture of the format that it replaces. */
const FORMAT = 1;

const placeOf = (slice) => ({ key: slice.name, keyPrefix: 'club-kiosk.', storage: AsyncStorage });

/**
 * Stores the fields of a slice that `checks` names, each slice under its own key. A field that
 * fails its check when read back keeps its default, so damage to one costs nothing else.
 */
function stored(slice, checks) {
  const sound = (found) =>
    Object.entries(checks).filter(([field, isSound]) => isSound(found[field]));
  const stateReconciler = (found, _before, defaults) => ({
    ...defaults,
    ...Object.fromEntries(sound(found).map(([field]) => [field, found[field]])),
  });
  const whitelist = Object.keys(checks);
  return persistReducer(
    { ...placeOf(slice), version: FORMAT, timeout: 0, whitelist, stateReconciler },
    slice.reducer,
  );
}

export const store = configureStore({
  reducer: {
    lock: stored(lockSlice, storedLock),
    club: stored(clubSlice, storedClub),
    link: stored(linkSlice, storedLink),
    roster: stored(rosterSlice, storedRoster),
  },
  // redux-persist's own actions carry functions.
  middleware: (defaults) => defaults({ serializableCheck: false }),
  devTools: false,
});

let markRead;

/** Resolves once the stored state has been read. */
export const storeIsRead = new Promise((resolve) => (markRead = resolve));

export const persistor = persistStore(store, null, markRead);

/** The mode on disk now, which another browser tab may have changed. */
export const readStoredMode = async () => (await getStoredState(placeOf(lockSlice)))?.mode;
