import { ScrollView } from 'react-native';
import { STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: scale(32),
    paddingTop: scale(32),
    paddingHorizontal: scale(landscape ? 72 : 48),
    paddingBottom: STATUS_PILLS_HEIGHT,
  },
}));

/** Centres a kiosk screen's content, and scrolls if large text makes it too tall. */
export function KioskLayout({ style, children }) {
  return <ScrollView contentContainerStyle={[useStyles().content, style]}>{children}</ScrollView>;
}
