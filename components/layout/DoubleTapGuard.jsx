import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_RULES } from '../../domain/touchRules.js';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { lastPress } from '../../services/fingers';

const { echoMs, echoPoints } = TOUCH_RULES.navigates;

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: 2 * echoPoints, height: 2 * echoPoints },
});

/**
 * The operator's buttons do not follow the kiosk's touch rules. So as their side opens, this briefly
 * covers the PIN's last key, and a double tap on that presses nothing behind it.
 */
export function DoubleTapGuard() {
  const [touch] = useState(() => performance.now() - lastPress()?.at < echoMs && lastPress());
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
