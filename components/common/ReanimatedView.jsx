import Animated, { css, cubicBezier } from 'react-native-reanimated';

const { View } = Animated;

const withEasing = ({ easing, ...style }) =>
  easing ? { ...style, animationTimingFunction: cubicBezier(...easing) } : style;

// In a browser each rule is added to a style sheet, so it is built once.
const rules = new WeakMap();

function ruleOf(keyframes) {
  if (!rules.has(keyframes)) {
    const steps = Object.entries(keyframes).map(([at, step]) => [at, withEasing(step)]);
    rules.set(keyframes, css.keyframes(Object.fromEntries(steps)));
  }
  return rules.get(keyframes);
}

/** The part of AnimatedView that needs the library. */
export function ReanimatedView({ animation: { keyframes, ...timing }, style, ...view }) {
  return <View style={[style, { animationName: ruleOf(keyframes), ...timing }]} {...view} />;
}
