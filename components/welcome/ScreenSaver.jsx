import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FullPage } from '../layout/FullPage';

const DRIFT = 14;
const GRADIENT = Platform.select({
  web: 'backgroundImage',
  default: 'experimental_backgroundImage',
});

const styles = StyleSheet.create({
  content: { flex: 1 },
  glow: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

/** A light in the accent, from above. It wanders from side to side over an hour. */
function Glow({ minute }) {
  const { glow, page } = useTheme().palette;
  const across = Math.round(50 + 25 * Math.sin(minute / 10));
  const colors = `${glow} 0%, ${page} 80%`;
  return (
    <View
      style={[styles.glow, { [GRADIENT]: `radial-gradient(ellipse at ${across}% 0%, ${colors})` }]}
    />
  );
}

/**
 * Guards against burn-in. While `resting` it turns dark, and shifts its content a little each `minute`.
 * Waking changes only colours, so the first tap or hold works.
 */
export function ScreenSaver({ resting, minute, children }) {
  const theme = useTheme();
  const [step, setStep] = useState(null);
  if (resting && step !== minute) setStep(minute);
  const shift = (wave) => (step === null ? 0 : Math.round(DRIFT * wave(step)));
  const transform = [{ translateX: shift(Math.sin) }, { translateY: Math.abs(shift(Math.cos)) }];
  return (
    <FullPage theme={resting ? theme.resting : theme} testID={resting ? 'at-rest' : undefined}>
      {resting && <Glow minute={minute} />}
      <View style={[styles.content, { transform }]}>{children}</View>
    </FullPage>
  );
}
