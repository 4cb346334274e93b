import { Pressable } from 'react-native';
import { stylesFromLook } from '../../hooks/useLook';
import { noteInput } from '../../utils/personInput';

/** How anything under a finger looks. It shrinks only where motion is welcome. */
export const pressedLook = ({ still }) => ({
  opacity: 0.8,
  ...(!still && { transform: [{ scale: 0.97 }] }),
});

const useStyles = stylesFromLook((look) => ({
  rest: { userSelect: 'none' },
  pressed: pressedLook(look),
}));

/** Anything that is pressed. A press by screen reader or keyboard counts as input, like a touch. */
export function Tappable({ style, onPress, ...rest }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      delayPressIn={0}
      onPress={() => {
        noteInput();
        onPress();
      }}
      style={({ pressed }) => [styles.rest, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}
