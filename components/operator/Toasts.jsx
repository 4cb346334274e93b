import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CORNER, PILL_ROOM } from '../../constants/tokens';
import { Callout } from '../common/Callout';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  pill: { borderRadius: CORNER.round, pointerEvents: 'none' },
});

const LOOKS = {
  success: ({ text1, isVisible }) =>
    isVisible && <Callout tone="brand" icon="checkmark-circle" text={text1} style={styles.pill} />,
};

/** Says that something was saved, just above the offline pill's place. */
export function Toasts() {
  const bottomOffset = useSafeAreaInsets().bottom + PILL_ROOM;
  return (
    <View style={styles.layer}>
      <Toast config={LOOKS} position="bottom" bottomOffset={bottomOffset} swipeable={false} />
    </View>
  );
}
