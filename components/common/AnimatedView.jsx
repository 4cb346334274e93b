import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { lazyAfterPaint } from './lazyComponent';

function FirstFrame({ animation, style, ...view }) {
  return <View style={[style, { transform: animation.keyframes.from.transform }]} {...view} />;
}

const Moving = lazyAfterPaint(() => import('./ReanimatedView'), 'ReanimatedView', FirstFrame);

export const preloadAnimations = Moving.preload;

/**
 * A view that plays `animation`, if there is one and motion is welcome. That is Reanimated's CSS animation
 * settings, with constant `keyframes`. Each has a `transform`, and may have a Bézier curve as its `easing`.
 */
export function AnimatedView({ animation, ...view }) {
  const { prefersReducedMotion } = useTheme();
  return animation && !prefersReducedMotion ? (
    <Moving animation={animation} {...view} />
  ) : (
    <View {...view} />
  );
}
