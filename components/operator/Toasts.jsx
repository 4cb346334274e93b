import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CORNER, STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { Callout } from '../common/Callout';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  pill: { borderRadius: CORNER.round, pointerEvents: 'none' },
});

const TOAST_TYPES = {
  success: ({ text1, isVisible }) =>
    isVisible && <Callout tone="brand" icon="checkmark-circle" text={text1} style={styles.pill} />,
};

/** Says that something was saved, just above the offline pill's place. */
export function Toasts() {
  const bottomOffset = useSafeAreaInsets().bottom + STATUS_PILLS_HEIGHT;
  return (
    <View style={styles.layer}>
      <Toast config={TOAST_TYPES} position="bottom" bottomOffset={bottomOffset} swipeable={false} />
    </View>
  );
}
