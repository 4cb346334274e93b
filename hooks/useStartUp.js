import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '../constants/fonts';
import { restoreDevice } from '../services/startUp';

/** The splash stays until stored state is read, so a kiosk never flashes the operator's side. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    Promise.allSettled([restoreDevice(), loadAsync(FONT_FILES)]).then(() => setReady(true));
  }, []);
  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);
  return ready;
}
