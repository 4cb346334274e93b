import { Button } from '../../components/common/Button';
import { NothingHere } from '../../components/common/NothingHere';
import { useTexts } from '../../hooks/useTexts';

/** Stands in for welcome once the kiosk's session has ended. */
export function StaffNeeded({ flow }) {
  const t = useTexts();
  return (
    <NothingHere icon="lock-closed" as="prompt" heading={1} text={t('signedOut.title')}>
      <Button pill label={t('signedOut.staffSignIn')} onPress={() => flow.open('staffSignIn')} />
    </NothingHere>
  );
}
