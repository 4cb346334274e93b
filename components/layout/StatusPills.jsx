import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { CORNER, GAP } from '../../constants/tokens';
import { useIdleCountdown } from '../../hooks/useIdleCountdown';
import { useTexts } from '../../hooks/useTexts';
import { selectOnline } from '../../redux/slices/connection';
import { Callout } from '../common/Callout';

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: GAP.small,
    right: GAP.small,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    gap: GAP.medium,
    pointerEvents: 'none',
  },
  pill: { borderRadius: CORNER.round, paddingVertical: GAP.tiny, minHeight: 40, flexShrink: 1 },
});

/** Calls `onIdle` after `timeoutMs` without input, and counts down the last `warningMs` in words. */
export function IdlePill({ textKey, ...idle }) {
  const t = useTexts();
  const count = useIdleCountdown(idle);
  const text = count > 0 && t(textKey, { count });
  return text && <Callout quiet tone="brand" icon="time-outline" text={text} style={styles.pill} />;
}

/**
 * Status messages at the foot of the screen: the offline banner, and any children. They ignore
 * touches.
 */
export function StatusPills({ children }) {
  const t = useTexts();
  const online = useSelector(selectOnline);
  const bottom = useSafeAreaInsets().bottom + GAP.small;
  return (
    <View style={[styles.strip, { bottom }]}>
      {!online && (
        <Callout icon="cloud-offline-outline" text={t('offlinePill')} style={styles.pill} />
      )}
      {children}
    </View>
  );
}
