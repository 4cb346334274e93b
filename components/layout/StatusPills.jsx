import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { CORNER, GAP, STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { useIdleCountdown } from '../../hooks/useIdleCountdown';
import { useTexts } from '../../hooks/useTexts';
import { selectOnline } from '../../redux/slices/connection';
import { textStyleOf } from '../common/AppText';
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

/** The room that two pills need side by side. With large text on a narrow screen, each takes two lines. */
export const statusPillsHeightOf = (theme) =>
  STATUS_PILLS_HEIGHT +
  (theme.width / theme.textScale < 520 ? textStyleOf('strong', theme).lineHeight : 0);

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
export function StatusPills({ forStaff, showsOffline = true, children }) {
  const t = useTexts();
  const online = useSelector(selectOnline);
  const bottom = useSafeAreaInsets().bottom + GAP.small;
  return (
    <View style={[styles.strip, { bottom }]}>
      {!online && showsOffline && (
        <Callout
          icon="cloud-offline-outline"
          text={t(forStaff ? 'forStaff.offline' : 'offlinePill')}
          style={styles.pill}
        />
      )}
      {children}
    </View>
  );
}
