import { useRef, useState } from 'react';
import { View } from 'react-native';
import { STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape }) => ({
  room: {
    flex: 1,
    justifyContent: 'center',
    marginTop: scale(32),
    marginBottom: STATUS_PILLS_HEIGHT,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: scale(32),
    paddingHorizontal: scale(landscape ? 72 : 48),
  },
}));

/**
 * Centres a kiosk screen's content. Nobody scrolls a screen that leaves in seconds, so content that
 * large text or a long name makes too tall is shrunk to fit.
 */
export function KioskLayout({ style, children }) {
  const styles = useStyles();
  const heights = useRef({});
  const [shrink, setShrink] = useState(1);
  function measure(name, { nativeEvent }) {
    heights.current[name] = nativeEvent.layout.height;
    setShrink(Math.min(1, heights.current.room / heights.current.content) || 1);
  }
  return (
    <View style={[styles.room, style]} onLayout={(event) => measure('room', event)}>
      <View
        style={[styles.content, shrink < 1 && { transform: [{ scale: shrink }] }]}
        onLayout={(event) => measure('content', event)}
      >
        {children}
      </View>
    </View>
  );
}
