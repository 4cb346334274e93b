import { View } from 'react-native';
import { Headline } from '../../components/frame/Headline';
import { PassingScreen } from '../../components/frame/PassingScreen';
import { BalancePanel } from '../../components/greeting/BalancePanel';
import { Confetti } from '../../components/greeting/Confetti';
import { GoalBadge } from '../../components/greeting/GoalBadge';
import { WeekPanel } from '../../components/greeting/WeekPanel';
import { TIMING } from '../../constants/timing';
import { useGreeting } from '../../hooks/kiosk/useGreeting';
import { stylesFromLook, useLook } from '../../hooks/useLook';

const useStyles = stylesFromLook(({ fit, landscape, palette }) => {
  const panel = { padding: fit(36), gap: fit(8), justifyContent: 'center' };
  return {
    // Confetti fades out as it passes behind the name.
    halo: {
      alignSelf: 'center',
      maxWidth: '100%',
      borderRadius: fit(40),
      backgroundColor: palette.page,
      boxShadow: `0 0 20px 12px ${palette.page}`,
    },
    panels: { flexDirection: landscape ? 'row' : 'column', gap: fit(26), marginTop: fit(8) },
    balance: { ...panel, paddingTop: fit(12), ...(landscape && { flex: 6 }) },
    week: { ...panel, ...(landscape && { flex: 7 }) },
  };
});

export function Greeting({ flow }) {
  const styles = useStyles();
  const { still } = useLook();
  const { title, balance, week, praise, spoken } = useGreeting(flow.member);
  const celebrates = praise.length > 0;
  return (
    <PassingScreen
      ms={TIMING.greeting}
      spoken={spoken}
      onDone={flow.goHome}
      backdrop={celebrates && !still && <Confetti />}
    >
      <View style={celebrates && styles.halo}>
        <Headline>{title}</Headline>
      </View>
      {celebrates && <GoalBadge praise={praise} />}
      <View style={styles.panels}>
        <BalancePanel {...balance} style={styles.balance} />
        <WeekPanel {...week} style={styles.week} />
      </View>
    </PassingScreen>
  );
}
