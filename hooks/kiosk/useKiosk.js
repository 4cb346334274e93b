import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { LIMITS } from '../../domain/limits.js';
import { LANGUAGES } from '../../locales/catalogue';
import { selectClub } from '../../redux/slices/club';
import { selectOnline, selectSignedIn } from '../../redux/slices/link';
import { keepRepeating } from '../../services/background';
import { refreshClub } from '../../services/clubSettings';
import { trapBack } from '../../services/device/backGuard';
import { hideSystemBars } from '../../services/device/systemBars';
import { refreshRoster } from '../../services/roster';
import { useAppState } from '../useAppState';
import { useKioskFlow } from './useKioskFlow';

function tabletLanguage() {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

const refreshAll = () => Promise.all([refreshClub(), refreshRoster()]);

/** Keeps the settings and the list fresh, at once when the server comes back. */
function useUpkeep(signedIn) {
  const online = useSelector(selectOnline);
  useEffect(() => {
    if (!signedIn || !online) return undefined;
    return keepRepeating(refreshAll, () => TIMING.upkeepGap).stop;
  }, [signedIn, online]);
}

/** All that holds for as long as the kiosk is showing, whichever its screen. */
export function useKiosk() {
  const flow = useKioskFlow();
  const { goHome } = flow;
  const signedIn = useSelector(selectSignedIn);
  const idleTimeoutSec = useSelector(selectClub)?.idleTimeoutSec ?? LIMITS.idleTimeoutSec.default;
  const [ownLanguage] = useState(tabletLanguage);

  useEffect(() => hideSystemBars(), []);
  useEffect(() => trapBack(goHome), [goHome]);
  useAppState('background', goHome);
  useUpkeep(signedIn);

  const needsStaff = !signedIn && ['welcome', 'pad', 'roster', 'renewal'].includes(flow.screen);
  return {
    flow,
    screen: needsStaff ? 'signedOut' : flow.screen,
    language: flow.language ?? ownLanguage,
    idleTimeoutMs: idleTimeoutSec * 1000,
  };
}
