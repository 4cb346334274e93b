import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { touchWithin } from '../../utils/userActivity';

const SIZE = 96;

const styles = StyleSheet.create({ guard: { position: 'absolute', width: SIZE, height: SIZE } });

/**
 * Mounted with each new screen, it briefly covers the spot that was last touched. The second half
 * of a double tap lands on it, not on a key, a greeting or somebody's name. The rest of the
 * screen answers at once.
 */
export function DoubleTapGuard() {
  const [touch] = useState(() => touchWithin(TIMING.doubleTap));
  const spent = useDelayedFlag(touch !== null, TIMING.doubleTap);
  if (!touch || spent) return null;
  const place = { left: touch.x - SIZE / 2, top: touch.y - SIZE / 2 };
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, place]}
    />
  );
}
