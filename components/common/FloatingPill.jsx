import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GAP } from '../../constants/tokens';
import { stylesFromLook } from '../../hooks/useLook';
import { Callout } from './Callout';

const useStyles = stylesFromLook(() => ({
  strip: {
    position: 'absolute',
    left: GAP.base,
    right: GAP.base,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { borderRadius: CORNER.round, paddingVertical: GAP.hair, minHeight: 40, maxWidth: '100%' },
}));

/** A calm status at the foot of the screen. It never takes a touch. */
export function FloatingPill(callout) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + GAP.snug;
  return (
    <View style={[styles.strip, { bottom }]}>
      <Callout style={styles.pill} {...callout} />
    </View>
  );
}
