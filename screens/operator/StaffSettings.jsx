import { Callout } from '../../components/common/Callout';
import { ThisDevice } from '../../components/devices/ThisDevice';
import { Page } from '../../components/operator/Page';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';

/** Settings on a paired device, which may change nothing about the club. */
export function StaffSettings({ navigation }) {
  const t = useOperatorTexts();
  return (
    <Page title={t('club.settingsTitle')} onBack={navigation.goBack}>
      <Callout quiet as="plain" tone="brand" icon="information-circle" text={t('club.staffOnly')} />
      <ThisDevice />
    </Page>
  );
}
