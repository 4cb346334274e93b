import { Button } from '../../components/common/Button';
import { TimedMessage } from '../../components/layout/TimedMessage';
import { TIMING } from '../../constants/timing';
import { useTexts } from '../../hooks/useTexts';

export function Goodbye({ flow }) {
  const t = useTexts();
  const title = t('roster.goodbye', { name: flow.member.firstName });
  return (
    <TimedMessage
      icon="log-out-outline"
      title={title}
      detail={t('roster.seeYou')}
      ms={TIMING.goodbye}
      onDone={flow.goHome}
    >
      <Button
        pill
        effect="takesBack"
        variant="plain"
        icon="arrow-undo-outline"
        label={t('roster.undo')}
        onPress={flow.undoSignOut}
        style={{ alignSelf: 'center' }}
      />
    </TimedMessage>
  );
}
