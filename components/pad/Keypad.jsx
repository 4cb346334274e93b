import { memo } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { keyHaptic } from '../../services/device/feedback';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { KioskPressable } from '../common/KioskPressable';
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
  disabled: { opacity: 0.35 },
  blank: { flex: 1 },
  key: {
    ...raisedSurface(theme),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  // A key only changes colour. To shrink or fade it, a browser would first sort the screen into new layers.
  pressed: { backgroundColor: theme.palette.tones.brand.border, borderColor: theme.palette.brand },
}));

function Key({ value, press }) {
  const t = useTexts();
  const { scale } = useTheme();
  const styles = useStyles();
  const isDelete = value === 'delete';
  return (
    <KioskPressable
      effect="types"
      onTouchDown
      aria-label={isDelete ? t('pad.deleteDigit') : value}
      onPress={() => press(value)}
      onHold={isDelete ? () => press('clear') : undefined}
      style={styles.key}
      whilePressed={styles.pressed}
    >
      {isDelete ? (
        <AppIcon name="backspace-outline" size={scale(52)} />
      ) : (
        <AppText as="key">{value}</AppText>
      )}
    </KioskPressable>
  );
}

/** Twelve keys that answer on touch-down. `onKey` gets a digit, +, 'delete' or, on a hold, 'clear'. */
export const Keypad = memo(function Keypad({ onKey, withPlus, disabled }) {
  const styles = useStyles();
  function press(key) {
    if (disabled) return;
    onKey(key);
    keyHaptic();
  }
  return (
    <View style={[styles.pad, disabled && styles.disabled]}>
      {ROWS.map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map((value) =>
            value === '+' && !withPlus ? (
              <View key={value} style={styles.blank} />
            ) : (
              <Key key={value} value={value} press={press} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});
