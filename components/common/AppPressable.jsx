import { Pressable } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { reportActivity } from '../../utils/userActivity';

/** How anything under a finger looks. It shrinks only where motion is welcome. */
export const pressedStyle = ({ prefersReducedMotion }) => ({
  opacity: 0.8,
  ...(!prefersReducedMotion && { transform: [{ scale: 0.97 }] }),
});

const useStyles = themedStyles((theme) => ({
  rest: { userSelect: 'none' },
  pressed: pressedStyle(theme),
}));

/** Anything that is pressed on the operator's side. A screen reader's press counts as activity too. */
export function AppPressable({ style, onPress, ...rest }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      delayPressIn={0}
      onPress={() => {
        reportActivity();
        onPress();
      }}
      style={({ pressed }) => [styles.rest, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}
