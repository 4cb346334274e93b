import { Button } from '../../components/common/Button';
import { DeviceCard } from '../../components/devices/DeviceCard';
import { LoadState } from '../../components/operator/LoadState';
import { Page } from '../../components/operator/Page';
import { useDevices } from '../../hooks/operator/useDevices';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { hasPin } from '../../services/kioskLock';

export function DeviceList({ navigation }) {
  const t = useOperatorTexts();
  const devices = useDevices();
  // Without a PIN nobody could leave the new device's kiosk.
  const add = () =>
    hasPin()
      ? navigation.navigate('AddDevice')
      : navigation.navigate('ChoosePin', { next: 'AddDevice' });
  return (
    <Page
      title={t('devices.title')}
      onBack={navigation.goBack}
      action={<Button icon="add" label={t('devices.add')} onPress={add} />}
    >
      <LoadState {...devices} />
      {devices.rows.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
    </Page>
  );
}
