import Animated, { css } from 'react-native-reanimated';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Glyph } from '../common/Glyph';
import { tonedSurface } from '../common/Panel';
import { Words } from '../common/Words';

const POP = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0.4 }] },
    '60%': { transform: [{ scale: 1.08 }] },
    to: { transform: [{ scale: 1 }] },
  }),
  animationDuration: 550,
  animationTimingFunction: 'ease-out',
};

const useStyles = stylesFromLook((look) => ({
  badge: {
    ...tonedSurface(look, 'brand'),
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: look.fit(14),
    paddingHorizontal: look.fit(32),
    paddingVertical: look.fit(14),
    borderRadius: look.fit(40),
  },
  line: { flexShrink: 1 },
}));

/** `praise` is the goal's line, then the streak's if there is one. */
export function GoalBadge({ praise }) {
  const styles = useStyles();
  const { palette, fit, still } = useLook();
  return (
    <Animated.View style={[styles.badge, !still && POP]}>
      <Glyph name={praise.length > 1 ? 'flame' : 'trophy'} size={fit(40)} color={palette.brand} />
      {praise.map((line) => (
        <Words key={line} as="lead" centred color={palette.brand} style={styles.line}>
          {line}
        </Words>
      ))}
    </Animated.View>
  );
}
