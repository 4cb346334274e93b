import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useTimeout } from '../../hooks/useTimeout';
import { fingerProps } from '../../utils/fingerProps';

const styles = StyleSheet.create({
  target: { alignSelf: 'center', maxWidth: '100%', userSelect: 'none', touchAction: 'none' },
});

function HoldTimer({ onHeld }) {
  useTimeout(TIMING.secretHold, onHeld);
  return null;
}

/** A long press that shows nothing. Unlike Pressable's, it forgives a finger that trembles. */
export function SecretHold({ onHeld, children }) {
  const [down, setDown] = useState(false);
  return (
    <View
      style={styles.target}
      {...fingerProps({ onDown: () => setDown(true), onUp: () => setDown(false) })}
    >
      {children}
      {down && <HoldTimer onHeld={onHeld} />}
    </View>
  );
}
