import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { keyGapOf } from '../../components/pad/Keypad';
import { NumberDisplay, NumberText } from '../../components/pad/NumberDisplay';
import { padColumnOf, PadLayout } from '../../components/pad/PadLayout';
import { CORNER } from '../../constants/tokens';
import { useIsBusy, usePadNotice, useTypedNumber } from '../../hooks/kiosk/useNumberEntry';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles((theme) => {
  const button = {
    minHeight: theme.scale(theme.landscape ? 112 : 100),
    borderRadius: CORNER.panel,
    paddingHorizontal: 0,
  };
  return {
    actions: { flexDirection: 'row', gap: keyGapOf(theme) },
    clear: { ...button, width: (padColumnOf(theme) - 2 * keyGapOf(theme)) / 3 },
    submit: { ...button, flex: 1 },
  };
});

// These two stand apart from the pad, so that a key or Submit draws nothing else again.

function TypedNumber({ flow }) {
  return <NumberText number={useTypedNumber(flow)} />;
}

function SubmitButton({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const busy = useIsBusy(flow);
  return (
    <Button
      effect="types"
      as="subheading"
      label={t('pad.submit')}
      busy={busy}
      onPress={flow.submit}
      style={styles.submit}
    />
  );
}

export function NumberEntry({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { notice, canLeaveNumber } = usePadNotice(flow);
  return (
    <PadLayout
      withPlus
      title={t('pad.title')}
      notice={notice}
      offer={canLeaveNumber && { label: t('leave.offer'), onPress: flow.leaveNumber }}
      onKey={flow.pressKey}
      onEnter={flow.submit}
      onBack={flow.goBack}
      action={
        <View style={styles.actions}>
          <Button
            effect="harmless"
            variant="plain"
            as="label"
            label={t('pad.clear')}
            onPress={() => flow.pressKey('clear')}
            style={styles.clear}
          />
          <SubmitButton flow={flow} />
        </View>
      }
    >
      <NumberDisplay>
        <TypedNumber flow={flow} />
      </NumberDisplay>
    </PadLayout>
  );
}
