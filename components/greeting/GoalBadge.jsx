import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AnimatedView } from '../common/AnimatedView';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { tonedSurface } from '../common/Panel';

const POP = {
  keyframes: {
    from: { transform: [{ scale: 0.4 }] },
    '60%': { transform: [{ scale: 1.08 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 550,
  animationTimingFunction: 'ease-out',
};

const useStyles = themedStyles((theme) => ({
  badge: {
    ...tonedSurface(theme, 'brand'),
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: theme.scale(14),
    paddingHorizontal: theme.scale(32),
    paddingVertical: theme.scale(14),
    borderRadius: theme.scale(40),
  },
  line: { flexShrink: 1 },
}));

/** `goalLines` is the goal's line, then the streak's if there is one. */
export function GoalBadge({ goalLines }) {
  const styles = useStyles();
  const { palette, scale } = useTheme();
  return (
    <AnimatedView animation={POP} style={styles.badge}>
      <AppIcon
        name={goalLines.length > 1 ? 'flame' : 'trophy'}
        size={scale(40)}
        color={palette.brand}
      />
      {goalLines.map((line) => (
        <AppText key={line} as="subheading" centred color={palette.brand} style={styles.line}>
          {line}
        </AppText>
      ))}
    </AnimatedView>
  );
}
