import { ScrollView } from 'react-native';
import { PILL_ROOM } from '../../constants/tokens';
import { stylesFromLook } from '../../hooks/useLook';

const useStyles = stylesFromLook(({ fit, landscape }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: fit(32),
    paddingTop: fit(32),
    paddingHorizontal: fit(landscape ? 72 : 48),
    paddingBottom: PILL_ROOM,
  },
}));

/** Centres a kiosk screen's content, and scrolls if large text makes it too tall. */
export function Stage({ style, children }) {
  return <ScrollView contentContainerStyle={[useStyles().content, style]}>{children}</ScrollView>;
}
