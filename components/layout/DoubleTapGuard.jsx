import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_RULES } from '../../domain/touchRules.js';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { lastTouch } from '../../utils/userActivity';

const { echoMs, echoPoints } = TOUCH_RULES.navigates;

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: 2 * echoPoints, height: 2 * echoPoints },
});

/**
 * The operator's buttons do not follow the kiosk's touch rules. So as each of their screens opens, this briefly
 * covers the spot that was tapped, and a double tap presses nothing on the new screen.
 */
export function DoubleTapGuard() {
  const [touch] = useState(() => performance.now() - lastTouch()?.at < echoMs && lastTouch());
  const isOver = useDelayedFlag(Boolean(touch), echoMs);
  if (!touch || isOver) return null;
  const place = { left: touch.x - echoPoints, top: touch.y - echoPoints };
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, place]}
    />
  );
}
