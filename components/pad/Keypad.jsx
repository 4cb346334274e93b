import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { keyHaptic } from '../../services/device/feedback';
import { activationHandlers, touchHandlers } from '../../utils/touchHandlers';
import { reportActivity } from '../../utils/userActivity';
import { AppIcon } from '../common/AppIcon';
import { pressedStyle } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { raisedSurface } from '../common/Panel';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['+', '0', 'delete'],
];

export const keyGapOf = ({ scale }) => scale(14);

const useStyles = themedStyles((theme) => ({
  pad: { flex: 1, gap: keyGapOf(theme) },
  row: { flex: 1, flexDirection: 'row', gap: keyGapOf(theme) },
  blank: { flex: 1 },
  key: {
    ...raisedSurface(theme),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  pressed: { ...pressedStyle(theme), backgroundColor: theme.palette.tones.brand.border },
}));

function Key({ value, row, column, press }) {
  const t = useTexts();
  const theme = useTheme();
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const [size, setSize] = useState(null);

  // Android sends every overlapping finger to the key that the first one is on, with its position
  // measured from that key. So the position, not the target, says which key was meant.
  function keyUnder({ locationX, locationY }) {
    if (!size) return value;
    const gap = keyGapOf(theme);
    const keysAway = (offset, length) => Math.floor((offset + gap / 2) / (length + gap));
    return ROWS[row + keysAway(locationY, size.height)]?.[column + keysAway(locationX, size.width)];
  }

  function onDown({ nativeEvent }) {
    const key = keyUnder(nativeEvent);
    setPressed(key === value);
    if (key) press(key);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={value === 'delete' ? t('pad.deleteDigit') : value}
      style={[styles.key, pressed && styles.pressed]}
      onLayout={
        Platform.OS === 'android' ? (event) => setSize(event.nativeEvent.layout) : undefined
      }
      {...touchHandlers({ onDown, onUp: () => setPressed(false) })}
      {...activationHandlers(() => press(value))}
    >
      {value === 'delete' ? (
        <AppIcon name="backspace-outline" size={theme.scale(52)} />
      ) : (
        <AppText as="key">{value}</AppText>
      )}
    </View>
  );
}

/** Twelve keys that fill their box and answer on touch-down. `onKey` gets a digit, + or 'delete'. */
export const Keypad = memo(function Keypad({ onKey, withPlus }) {
  const styles = useStyles();
  function press(key) {
    reportActivity();
    onKey(key);
    keyHaptic();
  }
  return (
    <View style={styles.pad}>
      {ROWS.map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map((value, column) =>
            value === '+' && !withPlus ? (
              <View key={value} style={styles.blank} />
            ) : (
              <Key key={value} value={value} row={row} column={column} press={press} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});
