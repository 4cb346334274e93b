import { object } from 'yup';
import { useConfirmedChange, useRefresh } from '../../hooks/operator/useChange';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useValidatedForm } from '../../hooks/operator/useValidatedForm';
import { deleteDevice, putDeviceName } from '../../services/api/deviceCalls';
import { deviceName } from '../../utils/deviceText';
import { requiredName } from '../../utils/forms/rules';
import { ConfirmDialog } from '../operator/ConfirmDialog';
import { Field } from '../operator/Field';

export function RenameDeviceDialog({ device, onClose }) {
  const t = useOperatorTexts();
  const refresh = useRefresh();
  const form = useValidatedForm({
    texts: { name: deviceName(t, device) },
    schema: object({ name: requiredName(t) }),
    send: ({ name }) => putDeviceName(device.id, name).finally(refresh).then(onClose),
  });
  return (
    <ConfirmDialog
      title={t('devices.rename')}
      confirm={t('save')}
      variant="main"
      busy={form.busy}
      failure={form.notice}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <Field {...form.field('name')} label={t('devices.name')} autoFocus selectTextOnFocus />
    </ConfirmDialog>
  );
}

export function RemoveDeviceDialog({ device, onClose }) {
  const t = useOperatorTexts();
  return (
    <ConfirmDialog
      title={t('devices.removeTitle', { name: deviceName(t, device) })}
      text={t('devices.removeText')}
      confirm={t('devices.confirmRemove')}
      onCancel={onClose}
      {...useConfirmedChange(() => deleteDevice(device.id), onClose)}
    />
  );
}
