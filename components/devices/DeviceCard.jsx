import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useDialog } from '../../hooks/operator/useDialog';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useTheme } from '../../hooks/useTheme';
import { deviceDetail, deviceName } from '../../utils/deviceText';
import { Panel } from '../common/Panel';
import { isWide } from '../operator/Page';
import { Row, RowAction } from '../operator/Row';
import { RemoveDeviceDialog, RenameDeviceDialog } from './DeviceDialogs';

const styles = StyleSheet.create({
  card: { paddingHorizontal: GAP.base, paddingVertical: GAP.tiny },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});

export function DeviceCard({ device }) {
  const t = useOperatorTexts();
  const wide = isWide(useTheme());
  const { dialog, open } = useDialog();
  const name = deviceName(t, device);
  const actions = (
    <View style={styles.actions}>
      <RowAction
        label={t('devices.rename')}
        subject={name}
        onPress={() => open(RenameDeviceDialog, { device })}
      />
      {!device.current && (
        <RowAction
          label={t('devices.remove')}
          subject={name}
          onPress={() => open(RemoveDeviceDialog, { device })}
        />
      )}
    </View>
  );
  return (
    <Panel style={styles.card}>
      <Row
        first
        title={name}
        detail={deviceDetail(t, device)}
        tag={device.current && { text: t('devices.current'), tone: 'brand' }}
        actions={wide && actions}
      />
      {!wide && actions}
      {dialog}
    </Panel>
  );
}
