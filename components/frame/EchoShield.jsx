import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useLasted } from '../../hooks/useLasted';
import { touchWithin } from '../../utils/personInput';

const SIZE = 96;

const styles = StyleSheet.create({ shield: { position: 'absolute', width: SIZE, height: SIZE } });

/**
 * Mounted with each new screen, it briefly covers the spot that was last touched. The second half
 * of a double tap lands on it, not on a key, a greeting or somebody's name. The rest of the
 * screen answers at once.
 */
export function EchoShield() {
  const [touch] = useState(() => touchWithin(TIMING.doubleTap));
  const spent = useLasted(touch !== null, TIMING.doubleTap);
  if (!touch || spent) return null;
  const place = { left: touch.x - SIZE / 2, top: touch.y - SIZE / 2 };
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, place]}
    />
  );
}
