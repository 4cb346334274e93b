import { ActivityIndicator } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useTexts } from '../../hooks/useTexts';
import { useTheme } from '../../hooks/useTheme';

/** Mount it for as long as a call runs. It shows only if the call is slow. */
export function Spinner({ color, size = 'large', style }) {
  const t = useTexts();
  const { palette } = useTheme();
  const isSlow = useDelayedFlag(true, TIMING.spinnerDelay);
  return (
    isSlow && (
      <ActivityIndicator
        aria-label={t('loading')}
        color={color ?? palette.brand}
        size={size}
        style={style}
      />
    )
  );
}
