import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';

const DRIFT = 10;

const useStyles = themedStyles(({ palette }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim, pointerEvents: 'none' },
}));

/**
 * Guards against burn-in. While `resting` it dims, and shifts its content a little each `minute`.
 * The dimmer takes no touch and waking moves nothing, so the first tap on a button works.
 */
export function ScreenSaver({ resting, minute, children }) {
  const styles = useStyles();
  const [step, setStep] = useState(null);
  if (resting && step !== minute) setStep(minute);
  const shift = (wave) => (step === null ? 0 : Math.round(DRIFT * wave(step)));
  const transform = [{ translateX: shift(Math.sin) }, { translateY: shift(Math.cos) }];
  return (
    <View style={styles.screen}>
      <View style={[styles.content, { transform }]}>{children}</View>
      {resting && <View testID="dimmer" style={styles.dimmer} />}
    </View>
  );
}
