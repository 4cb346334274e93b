import { View } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { KioskPressable } from '../../components/common/KioskPressable';
import { BalancePanel } from '../../components/greeting/BalancePanel';
import { Confetti } from '../../components/greeting/Confetti';
import { GoalBadge } from '../../components/greeting/GoalBadge';
import { WeekPanel } from '../../components/greeting/WeekPanel';
import { FullPage } from '../../components/layout/FullPage';
import { Headline } from '../../components/layout/Headline';
import { TimedScreen } from '../../components/layout/TimedScreen';
import { TIMING } from '../../constants/timing';
import { CORNER, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { shortName } from '../../domain/names.js';
import { useGreeting } from '../../hooks/kiosk/useGreeting';
import { useTexts } from '../../hooks/useTexts';
import { ThemeContext, themedStyles, useTheme } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape, filled: { palette } }) => {
  const panel = { padding: scale(36), gap: scale(8), justifyContent: 'center' };
  return {
    title: {
      alignSelf: 'center',
      maxWidth: '100%',
      flexDirection: landscape ? 'row' : 'column',
      alignItems: 'center',
      gap: scale(28),
    },
    name: { flexShrink: 1, maxWidth: '100%' },
    // Confetti fades out as it passes behind the name.
    nameBackdrop: {
      borderRadius: scale(40),
      backgroundColor: palette.page,
      boxShadow: `0 0 20px 12px ${palette.page}`,
    },
    notMe: {
      maxWidth: '100%',
      minHeight: Math.max(scale(56), MIN_TOUCH_SIZE),
      justifyContent: 'center',
      paddingHorizontal: scale(24),
      borderRadius: CORNER.round,
      borderWidth: 1,
      borderColor: palette.fieldBorder,
      backgroundColor: palette.page,
    },
    panels: { flexDirection: landscape ? 'row' : 'column', gap: scale(26), marginTop: scale(8) },
    balance: { ...panel, paddingTop: scale(12), ...(landscape && { flex: 6 }) },
    week: { ...panel, ...(landscape && { flex: 7 }) },
  };
});

/** The one screen that is filled with the accent, so that staff can tell it from across the room. */
export function Greeting({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const theme = useTheme();
  const { landscape, prefersReducedMotion } = theme;
  const tickSize = theme.scale(landscape ? 172 : 220);
  const { title, balance, week, goalLines, spoken } = useGreeting(flow.member);
  const celebrates = goalLines.length > 0;
  return (
    <FullPage theme={theme.filled}>
      <TimedScreen
        ms={TIMING.greeting}
        spoken={spoken}
        onDone={flow.goHome}
        corner={
          flow.member.attemptId && (
            <KioskPressable effect="takesBack" onPress={flow.takeBack} style={styles.notMe}>
              <AppText as="smallDetail" soft numberOfLines={2}>
                {t('greeting.notMe', { name: shortName(flow.member) })}
              </AppText>
            </KioskPressable>
          )
        }
        backdrop={celebrates && !prefersReducedMotion && <Confetti />}
      >
        <View style={styles.title}>
          <AppIcon name="checkmark-circle" size={tickSize} color={theme.filled.palette.fill} />
          <View style={[styles.name, celebrates && styles.nameBackdrop]}>
            <Headline beside={landscape ? tickSize : 0}>{title}</Headline>
          </View>
        </View>
        <ThemeContext value={theme}>
          {celebrates && <GoalBadge goalLines={goalLines} />}
          <View style={styles.panels}>
            <BalancePanel {...balance} style={styles.balance} />
            <WeekPanel {...week} style={styles.week} />
          </View>
        </ThemeContext>
      </TimedScreen>
    </FullPage>
  );
}
