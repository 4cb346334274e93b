import { View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { TOUCH_RULES } from '../../domain/touchRules.js';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useTimeout } from '../../hooks/useTimeout';
import { AfterPaint } from '../common/AfterPaint';
import { AnimatedView } from '../common/AnimatedView';
import { AppText } from '../common/AppText';
import { KioskPressable } from '../common/KioskPressable';
import { HardwareKeys } from '../pad/HardwareKeys';
import { KioskLayout } from './KioskLayout';

const SHRINK = {
  from: { transform: [{ scaleX: 1 }] },
  to: { transform: [{ scaleX: 0 }] },
};

const useStyles = themedStyles(({ scale, palette }) => ({
  screen: { flex: 1 },
  corner: {
    zIndex: 1,
    alignItems: 'flex-start',
    paddingTop: GAP.medium,
    paddingHorizontal: GAP.medium,
  },
  belowCorner: { marginTop: 0 },
  result: { gap: scale(28) },
  finish: { alignSelf: 'center', padding: scale(16) },
  timerBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: scale(8),
    backgroundColor: palette.fill,
    transformOrigin: 'left',
  },
}));

function ResultKeys({ onDone }) {
  const hasBeenSeen = useDelayedFlag(true, TOUCH_RULES.dismisses.unseenMs);
  return hasBeenSeen && <HardwareKeys onEnter={onDone} onEscape={onDone} />;
}

/**
 * A result that screen readers say as `spoken`. It leaves after `ms`, or once it has been seen, on a
 * tap anywhere, Enter or Escape. `corner` stands at the top left, far from where Submit was.
 */
export function TimedScreen({ ms, spoken, onDone, backdrop, corner, children }) {
  const t = useTexts();
  const styles = useStyles();
  const { prefersReducedMotion } = useTheme();
  useTimeout(ms, onDone);
  useAnnouncement(spoken);
  const countdown = {
    keyframes: SHRINK,
    animationDuration: ms,
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  };
  return (
    <KioskPressable
      effect="dismisses"
      accessible={false}
      role={undefined}
      onPress={onDone}
      style={styles.screen}
      whilePressed={false}
    >
      {backdrop && <AfterPaint>{backdrop}</AfterPaint>}
      {corner && <View style={styles.corner}>{corner}</View>}
      <KioskLayout style={corner && styles.belowCorner}>
        <View role="alert" style={styles.result}>
          {children}
        </View>
        <KioskPressable effect="dismisses" onPress={onDone} style={styles.finish}>
          <AppText as="detail" soft centred>
            {t('greeting.finish')}
          </AppText>
        </KioskPressable>
      </KioskLayout>

      {!prefersReducedMotion && (
        <AfterPaint>
          <AnimatedView animation={countdown} style={styles.timerBar} />
        </AfterPaint>
      )}
      <ResultKeys onDone={onDone} />
    </KioskPressable>
  );
}
