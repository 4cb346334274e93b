import { TimedMessage } from '../../components/layout/TimedMessage';
import { TIMING } from '../../constants/timing';
import { useTexts } from '../../hooks/useTexts';

export function AlreadyCheckedIn({ flow }) {
  const title = useTexts()('greeting.already', { name: flow.member.firstName });
  return (
    <TimedMessage
      icon="checkmark-done"
      title={title}
      titleAs="display"
      ms={TIMING.greeting}
      onDone={flow.goHome}
    />
  );
}
