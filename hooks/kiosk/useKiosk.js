import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { LIMITS } from '../../domain/limits.js';
import { LANGUAGES } from '../../locales/translators';
import { selectClub, selectLook } from '../../redux/slices/club';
import { selectHasSession } from '../../redux/slices/connection';
import { interceptBack } from '../../services/device/backGuard';
import { deviceLanguage } from '../../services/device/deviceLanguage';
import { hideSystemBars } from '../../services/device/systemBars';
import { useAppState } from '../useAppState';
import { useKioskFlow } from './useKioskFlow';

/** All that holds for as long as the kiosk is showing, whichever its screen. */
export function useKiosk() {
  const flow = useKioskFlow();
  const { goHome, goBack } = flow;
  const hasSession = useSelector(selectHasSession);
  const idleTimeoutSec = useSelector(selectClub)?.idleTimeoutSec ?? LIMITS.idleTimeoutSec.default;
  const clubLanguage = useSelector(selectLook).language;
  const [ownLanguage] = useState(deviceLanguage);

  useEffect(() => hideSystemBars(), []);
  useEffect(() => interceptBack(goBack), [goBack]);
  useAppState('background', goHome);

  const needsStaff =
    !hasSession && ['welcome', 'pad', 'roster', 'renewal', 'pin'].includes(flow.screen);
  return {
    flow,
    screen: needsStaff ? 'staffNeeded' : flow.screen,
    language: [flow.language, flow.member?.language, clubLanguage, ownLanguage].find((language) =>
      LANGUAGES.includes(language),
    ),
    idleTimeoutMs: idleTimeoutSec * 1000,
  };
}
