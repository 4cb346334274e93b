import { useEffect } from 'react';
import { View } from 'react-native';
import { ThemeContext, useSystemTheme } from '../../hooks/useTheme';
import { watchKeyPresses } from '../../services/device/keyPresses';
import { touchHandlers } from '../../utils/touchHandlers';
import { reportActivity } from '../../utils/userActivity';

const REPORT_TOUCHES = touchHandlers({ onDown: reportActivity });

/**
 * The view around every screen. It provides the theme, and reports each touch and key as activity.
 */
export function RootView({ children }) {
  const theme = useSystemTheme();
  useEffect(() => watchKeyPresses(reportActivity), []);
  return (
    <ThemeContext value={theme}>
      <View
        role="main"
        style={{ flex: 1, backgroundColor: theme.palette.page }}
        {...REPORT_TOUCHES}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
