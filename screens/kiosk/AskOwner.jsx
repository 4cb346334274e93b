import { BackButton } from '../../components/common/BackButton';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { useTexts } from '../../hooks/useTexts';

/** Where Forgot PIN leads on a staff device, which may not change the PIN. */
export function AskOwner({ flow }) {
  const t = useTexts();
  return (
    <EmptyMessage icon="key-outline" as="subheading" heading={1} text={t('pin.askOwner')}>
      <BackButton onPress={flow.goHome} />
    </EmptyMessage>
  );
}
