import { Button } from '../../components/common/Button';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { useTexts } from '../../hooks/useTexts';

/** Stands in for welcome once the kiosk's session has ended. */
export function StaffNeeded({ flow }) {
  const t = useTexts();
  return (
    <EmptyMessage icon="lock-closed" as="heading" heading={1} text={t('staffNeeded.title')}>
      <Button pill label={t('staffNeeded.staffSignIn')} onPress={() => flow.open('staffSignIn')} />
      <Button
        pill
        variant="plain"
        label={t('staffNeeded.usePairingCode')}
        onPress={() => flow.open('pairing')}
      />
    </EmptyMessage>
  );
}
