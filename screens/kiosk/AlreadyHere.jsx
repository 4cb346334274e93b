import { Confirmation } from '../../components/frame/Confirmation';
import { TIMING } from '../../constants/timing';
import { useTexts } from '../../hooks/useTexts';

export function AlreadyHere({ flow }) {
  const title = useTexts()('greeting.already', { name: flow.member.firstName });
  return (
    <Confirmation
      icon="checkmark-done"
      title={title}
      titleAs="display"
      ms={TIMING.greeting}
      onDone={flow.goHome}
    />
  );
}
