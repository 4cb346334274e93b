import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { KioskPressable } from '../../components/common/KioskPressable';
import { BalancePanel } from '../../components/greeting/BalancePanel';
import { Confetti } from '../../components/greeting/Confetti';
import { GoalBadge } from '../../components/greeting/GoalBadge';
import { WeekPanel } from '../../components/greeting/WeekPanel';
import { Headline } from '../../components/layout/Headline';
import { TimedScreen } from '../../components/layout/TimedScreen';
import { TIMING } from '../../constants/timing';
import { CORNER, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { shortName } from '../../domain/names.js';
import { useGreeting } from '../../hooks/kiosk/useGreeting';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape, palette }) => {
  const panel = { padding: scale(36), gap: scale(8), justifyContent: 'center' };
  return {
    // Confetti fades out as it passes behind the name.
    titleBackdrop: {
      alignSelf: 'center',
      maxWidth: '100%',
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

export function Greeting({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { prefersReducedMotion } = useTheme();
  const { title, balance, week, goalLines, spoken } = useGreeting(flow.member);
  const celebrates = goalLines.length > 0;
  return (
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
      <View style={celebrates && styles.titleBackdrop}>
        <Headline>{title}</Headline>
      </View>
      {celebrates && <GoalBadge goalLines={goalLines} />}
      <View style={styles.panels}>
        <BalancePanel {...balance} style={styles.balance} />
        <WeekPanel {...week} style={styles.week} />
      </View>
    </TimedScreen>
  );
}
