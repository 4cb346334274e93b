import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';
import { AfterPaint } from '../common/AfterPaint';
import { AnimatedView } from '../common/AnimatedView';

const useStyles = themedStyles(({ scale, palette }) => ({
  track: {
    height: scale(32),
    borderRadius: CORNER.round,
    backgroundColor: palette.mutedFill,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: CORNER.round, backgroundColor: palette.fill },
}));

const growths = new Map();

/** Slides the fill in from where it stood before this visit. Each is built once and kept. */
function growthTo(filled) {
  if (!growths.has(filled)) {
    const from = { transform: [{ translateX: `${-100 / filled}%` }] };
    growths.set(filled, { from, to: { transform: [{ translateX: '0%' }] } });
  }
  return {
    keyframes: growths.get(filled),
    animationDuration: 700,
    animationDelay: 150,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  };
}

/** A count beyond the goal is a full bar. */
export function GoalBar({ count, goal, label }) {
  const styles = useStyles();
  const filled = Math.min(count, goal);
  const grows = count > 0 && count <= goal;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={goal}
      aria-valuenow={filled}
      style={styles.track}
    >
      <AfterPaint>
        <AnimatedView
          animation={grows && growthTo(filled)}
          style={[styles.fill, { width: `${(100 * filled) / goal}%` }]}
        />
      </AfterPaint>
    </View>
  );
}
