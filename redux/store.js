import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';
import { clubSlice, storedClub } from './slices/club';
import { connectionSlice, storedConnection } from './slices/connection';
import { lockSlice, storedLock } from './slices/lock';
import { logoSlice, storedLogo } from './slices/logo';
import { preferencesSlice, storedPreferences } from './slices/preferences';
import { rosterSlice, storedRoster } from './slices/roster';

/** Raise this only with a `migrate` step, and a fixture of the format that it replaces. */
const FORMAT = 1;

const storageFor = (key) => ({ key, keyPrefix: 'club-kiosk.', storage: AsyncStorage });

/**
 * Stores the fields of a slice that `checks` names, under `key`. Keys are part of the stored format
 * and never change. A field that fails its check when read back keeps its default, so damage to one
 * field loses no other.
 */
function persisted(key, slice, checks) {
  const validChecks = (found) =>
    Object.entries(checks).filter(([field, isValid]) => isValid(found[field]));
  const stateReconciler = (found, _before, defaults) => ({
    ...defaults,
    ...Object.fromEntries(validChecks(found).map(([field]) => [field, found[field]])),
  });
  const whitelist = Object.keys(checks);
  return persistReducer(
    { ...storageFor(key), version: FORMAT, timeout: 0, whitelist, stateReconciler },
    slice.reducer,
  );
}

export const store = configureStore({
  reducer: {
    lock: persisted('lock', lockSlice, storedLock),
    club: persisted('club', clubSlice, storedClub),
    logo: persisted('logo', logoSlice, storedLogo),
    preferences: persisted('preferences', preferencesSlice, storedPreferences),
    connection: persisted('link', connectionSlice, storedConnection),
    roster: persisted('roster', rosterSlice, storedRoster),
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
export const readStoredMode = async () => (await getStoredState(storageFor('lock')))?.mode;
