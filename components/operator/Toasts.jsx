import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CORNER, GAP, STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { hideToast } from '../../services/toasts';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: { marginHorizontal: GAP.base, borderRadius: CORNER.panel, pointerEvents: 'none' },
  withUndo: { paddingVertical: GAP.tiny, paddingRight: 0, pointerEvents: 'auto' },
});

function Done({ text1, props: { onUndo } }) {
  const t = useOperatorTexts();
  function undo() {
    hideToast();
    onUndo();
  }
  return (
    <Callout
      tone="brand"
      icon="checkmark-circle"
      text={text1}
      style={[styles.toast, onUndo && styles.withUndo]}
    >
      {onUndo && <Button variant="bare" label={t('undo')} onPress={undo} />}
    </Callout>
  );
}

const TOAST_TYPES = {
  success: (toast) => toast.isVisible && <Done {...toast} />,
  error: ({ text1, isVisible }) =>
    isVisible && <Callout tone="danger" text={text1} style={styles.toast} />,
};

/** Says that something was done or has failed, just above the offline pill's place. */
export function Toasts() {
  const bottomOffset = useSafeAreaInsets().bottom + STATUS_PILLS_HEIGHT;
  return (
    <View style={styles.layer}>
      <Toast config={TOAST_TYPES} position="bottom" bottomOffset={bottomOffset} swipeable={false} />
    </View>
  );
}
