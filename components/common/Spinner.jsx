import { ActivityIndicator } from 'react-native';
import { TIMING } from '../../constants/timing';
import { useLasted } from '../../hooks/useLasted';
import { useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';

/** Mount it for as long as a call runs. It shows only if the call is slow. */
export function Spinner({ color, size = 'large', style }) {
  const t = useTexts();
  const { palette } = useLook();
  const isSlow = useLasted(true, TIMING.spinnerDelay);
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
