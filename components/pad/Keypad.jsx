import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';
import { feelKey } from '../../services/device/feedback';
import { fingerlessProps, fingerProps } from '../../utils/fingerProps';
import { noteInput } from '../../utils/personInput';
import { Glyph } from '../common/Glyph';
import { raisedSurface } from '../common/Panel';
import { pressedLook } from '../common/Tappable';
import { Words } from '../common/Words';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['+', '0', 'delete'],
];

export const keyGapOf = ({ fit }) => fit(14);

const useStyles = stylesFromLook((look) => ({
  pad: { flex: 1, gap: keyGapOf(look) },
  row: { flex: 1, flexDirection: 'row', gap: keyGapOf(look) },
  blank: { flex: 1 },
  key: {
    ...raisedSurface(look),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  pressed: { ...pressedLook(look), backgroundColor: look.palette.tones.brand.edge },
}));

function Key({ value, row, column, press }) {
  const t = useTexts();
  const look = useLook();
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const [size, setSize] = useState(null);

  // Android sends every overlapping finger to the key that the first one is on, with its position
  // measured from that key. So the position, not the target, says which key was meant.
  function keyUnder({ locationX, locationY }) {
    if (!size) return value;
    const gap = keyGapOf(look);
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
      {...fingerProps({ onDown, onUp: () => setPressed(false) })}
      {...fingerlessProps(() => press(value))}
    >
      {value === 'delete' ? (
        <Glyph name="backspace-outline" size={look.fit(52)} />
      ) : (
        <Words as="key">{value}</Words>
      )}
    </View>
  );
}

/** Twelve keys that fill their box and answer on touch-down. `onKey` gets a digit, + or 'delete'. */
export const Keypad = memo(function Keypad({ onKey, withPlus }) {
  const styles = useStyles();
  function press(key) {
    noteInput();
    onKey(key);
    feelKey();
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
