import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { keyGapOf } from '../../components/pad/Keypad';
import { NumberDisplay } from '../../components/pad/NumberDisplay';
import { padColumnOf, PadLayout } from '../../components/pad/PadLayout';
import { CORNER } from '../../constants/tokens';
import { useNumberEntry } from '../../hooks/kiosk/useNumberEntry';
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

/** Apart from the rest, so that a key does not draw it again. */
const ClearButton = memo(function ClearButton({ onKey }) {
  const t = useTexts();
  return (
    <Button
      effect="harmless"
      variant="plain"
      as="label"
      label={t('pad.clear')}
      onPress={() => onKey('clear')}
      style={useStyles().clear}
    />
  );
});

export function NumberEntry({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { number, notice, canLeaveNumber } = useNumberEntry(flow);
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
          <ClearButton onKey={flow.pressKey} />
          <Button
            effect="types"
            as="subheading"
            label={t('pad.submit')}
            busy={flow.busy}
            onPress={flow.submit}
            style={styles.submit}
          />
        </View>
      }
    >
      <NumberDisplay number={number} />
    </PadLayout>
  );
}
