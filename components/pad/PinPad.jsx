import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { LIMITS } from '../../domain/limits.js';
import { usePinDigits } from '../../hooks/usePinDigits';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { PadLayout } from './PadLayout';

const useStyles = themedStyles(({ scale, palette }) => ({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: scale(28),
    paddingVertical: scale(24),
  },
  dot: {
    width: scale(36),
    height: scale(36),
    borderRadius: CORNER.round,
    borderWidth: 3,
    borderColor: palette.brand,
  },
  filled: { backgroundColor: palette.brand },
}));

/**
 * A whole screen that takes a PIN and calls `onComplete(pin)` at its last digit. Its `notice` is
 * about the last try, so it goes as the next one starts.
 */
export function PinPad({ onComplete, notice, ...layout }) {
  const t = useTexts();
  const styles = useStyles();
  const { count, pressKey } = usePinDigits(onComplete);
  return (
    <PadLayout onKey={pressKey} notice={count === 0 && notice} {...layout}>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', { count, total: LIMITS.pinDigits })}
        style={styles.dots}
      >
        {Array.from({ length: LIMITS.pinDigits }, (_, place) => (
          <View key={place} style={[styles.dot, place < count && styles.filled]} />
        ))}
      </View>
    </PadLayout>
  );
}
