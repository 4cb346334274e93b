import { useEffectEvent, useId, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useTheme } from '../../hooks/useTheme';
import { addControl, fingerDown, fingerUp } from '../../services/fingers';
import { afterPaint } from '../../utils/afterPaint';
import { controlHandlers } from '../../utils/touchHandlers';
import { reportActivity } from '../../utils/userActivity';
import { pressedStyle } from './AppPressable';

const styles = StyleSheet.create({ control: { userSelect: 'none', cursor: 'pointer' } });

/**
 * Anything that is pressed on the kiosk. `effect` says what a touch would do, as a key of TOUCH_RULES.
 * It acts as the finger lifts, or with `onTouchDown` as it lands. `onHold` runs if the finger stays.
 */
export function KioskPressable({
  effect,
  onTouchDown,
  onPress,
  onHold,
  style,
  whilePressed,
  ...rest
}) {
  const theme = useTheme();
  const view = useRef(null);
  const holdTimer = useRef(null);
  const id = useId();
  const [pressed, setPressed] = useState(false);

  // What a touch does comes first, and the control's own look follows it.
  const land = useEffectEvent(() => {
    clearTimeout(holdTimer.current);
    if (onHold) holdTimer.current = setTimeout(onHold, TIMING.hold);
    if (!onTouchDown) return setPressed(true);
    afterPaint(() => setPressed(true));
    onPress();
  });
  const lift = useEffectEvent((wasTap) => {
    clearTimeout(holdTimer.current);
    afterPaint(() => setPressed(false));
    if (wasTap && !onTouchDown) onPress();
  });
  useLayoutEffect(() => {
    const box = () => view.current.getBoundingClientRect();
    const remove = addControl(id, {
      effect,
      box,
      land: () => land(),
      lift: (wasTap) => lift(wasTap),
    });
    return () => {
      clearTimeout(holdTimer.current);
      remove();
    };
  }, [id, effect]);

  const handlers = controlHandlers({
    onDown: (finger) => fingerDown(id, finger),
    onUp: fingerUp,
    onActivate() {
      reportActivity();
      onPress();
    },
  });
  return (
    <View
      ref={view}
      accessible
      role="button"
      style={[styles.control, style, pressed && (whilePressed ?? pressedStyle(theme))]}
      {...handlers}
      {...rest}
    />
  );
}
