import { TimedMessage } from '../../components/layout/TimedMessage';
import { TIMING } from '../../constants/timing';
import { useTexts } from '../../hooks/useTexts';

/** Thanks someone who has left their number for staff. */
export function NumberLeft({ flow }) {
  const t = useTexts();
  return (
    <TimedMessage
      icon="notifications-outline"
      title={t('leave.thanks')}
      detail={t('leave.staffWillFinish')}
      ms={TIMING.thanks}
      onDone={flow.goHome}
    />
  );
}
