import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useTimeout } from '../../hooks/useTimeout';
import { touchHandlers } from '../../utils/touchHandlers';

const styles = StyleSheet.create({
  target: { alignSelf: 'center', maxWidth: '100%', userSelect: 'none', touchAction: 'none' },
});

function HoldTimer({ onLongPress }) {
  useTimeout(TIMING.hiddenLongPress, onLongPress);
  return null;
}

/** A long press that shows nothing. Unlike Pressable's, it forgives a finger that trembles. */
export function HiddenLongPress({ onLongPress, children }) {
  const [down, setDown] = useState(false);
  return (
    <View
      style={styles.target}
      {...touchHandlers({ onDown: () => setDown(true), onUp: () => setDown(false) })}
    >
      {children}
      {down && <HoldTimer onLongPress={onLongPress} />}
    </View>
  );
}
