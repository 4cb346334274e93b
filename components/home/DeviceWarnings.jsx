import { useDevices } from '../../hooks/operator/useDevices';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { deviceWarning } from '../../utils/deviceText';
import { Callout } from '../common/Callout';

/** A line for each kiosk that has gone silent or is off its charger. */
export function DeviceWarnings() {
  const t = useOperatorTexts();
  return useDevices().rows.map((device) => {
    const text = deviceWarning(t, device);
    return text && <Callout key={device.id} quiet icon="tablet-landscape-outline" text={text} />;
  });
}
