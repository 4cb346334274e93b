import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ThemeContext, useThemeOf } from '../../hooks/useTheme';
import { selectLook } from '../../redux/slices/club';
import { selectIsKiosk } from '../../redux/slices/lock';
import { deviceLanguage } from '../../services/device/deviceLanguage';
import { watchKeyPresses } from '../../services/device/keyPresses';
import { touchHandlers } from '../../utils/touchHandlers';
import { reportActivity, reportTouch } from '../../utils/userActivity';
import { InLanguage } from './InLanguage';

const REPORT_TOUCHES = touchHandlers({ onDown: reportTouch });

/**
 * The view around every screen. It provides the theme and the operator's language, and reports each
 * touch and key as activity. The club's choice of light or dark is for its kiosks only.
 */
export function RootView({ children }) {
  const look = useSelector(selectLook);
  const theme = useThemeOf(useSelector(selectIsKiosk) ? look : { ...look, theme: 'system' });
  const language = useSelector((state) => state.preferences.language) ?? deviceLanguage();
  useEffect(() => watchKeyPresses(reportActivity), []);
  return (
    <ThemeContext value={theme}>
      <InLanguage
        language={language}
        role="main"
        style={{ flex: 1, backgroundColor: theme.palette.page }}
        {...REPORT_TOUCHES}
      >
        {children}
      </InLanguage>
    </ThemeContext>
  );
}
