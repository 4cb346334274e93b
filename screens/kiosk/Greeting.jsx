import { View } from 'react-native';
import { BalancePanel } from '../../components/greeting/BalancePanel';
import { Confetti } from '../../components/greeting/Confetti';
import { GoalBadge } from '../../components/greeting/GoalBadge';
import { WeekPanel } from '../../components/greeting/WeekPanel';
import { Headline } from '../../components/layout/Headline';
import { TimedScreen } from '../../components/layout/TimedScreen';
import { TIMING } from '../../constants/timing';
import { useGreeting } from '../../hooks/kiosk/useGreeting';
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
    panels: { flexDirection: landscape ? 'row' : 'column', gap: scale(26), marginTop: scale(8) },
    balance: { ...panel, paddingTop: scale(12), ...(landscape && { flex: 6 }) },
    week: { ...panel, ...(landscape && { flex: 7 }) },
  };
});

export function Greeting({ flow }) {
  const styles = useStyles();
  const { prefersReducedMotion } = useTheme();
  const { title, balance, week, goalLines, spoken } = useGreeting(flow.member);
  const celebrates = goalLines.length > 0;
  return (
    <TimedScreen
      ms={TIMING.greeting}
      spoken={spoken}
      onDone={flow.goHome}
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
