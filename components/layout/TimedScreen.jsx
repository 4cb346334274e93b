import { Pressable, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useTimeout } from '../../hooks/useTimeout';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { KioskLayout } from './KioskLayout';

const SHRINK = css.keyframes({
  from: { transform: [{ scaleX: 1 }] },
  to: { transform: [{ scaleX: 0 }] },
});

const useStyles = themedStyles(({ scale, palette }) => ({
  screen: { flex: 1, userSelect: 'none' },
  result: { gap: scale(28) },
  finish: { alignSelf: 'center', padding: scale(16) },
  timerBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: scale(8),
    backgroundColor: palette.brand,
    transformOrigin: 'left',
  },
}));

/** A result that screen readers say as `spoken`, and that leaves after `ms` or a tap anywhere. */
export function TimedScreen({ ms, spoken, onDone, backdrop, children }) {
  const t = useTexts();
  const styles = useStyles();
  const { prefersReducedMotion } = useTheme();
  useTimeout(ms, onDone);
  useAnnouncement(spoken);
  const countdown = {
    animationName: SHRINK,
    animationDuration: ms,
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onDone()} style={styles.screen}>
      {backdrop}
      <KioskLayout>
        <View role="alert" style={styles.result}>
          {children}
        </View>
        <AppPressable onPress={onDone} style={styles.finish}>
          <AppText as="detail" soft centred>
            {t('greeting.finish')}
          </AppText>
        </AppPressable>
      </KioskLayout>
      {!prefersReducedMotion && <Animated.View style={[styles.timerBar, countdown]} />}
    </Pressable>
  );
}
