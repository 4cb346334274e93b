import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import { LIMITS } from '../../domain/limits.js';
import { selectLook } from '../../redux/slices/club';
import { selectLogo } from '../../redux/slices/logo';
import { deleteLogo, putLogo } from '../../services/api/clubCalls';
import { saveClub } from '../../services/clubSettings';
import { pickPhoto, shrinkToLogo } from '../../services/device/photos';
import { withSystemPicker } from '../../services/kioskLock';
import { changedFields, optionalName } from '../../utils/forms/rules';
import { useOperatorTexts } from './useOperatorTexts';
import { useUnsavedGuard } from './useUnsavedGuard';
import { useValidatedForm } from './useValidatedForm';

/** The form of the kiosk's look. Nothing reaches a kiosk before Save. */
export function useLookForm() {
  const t = useOperatorTexts();
  const saved = { ...useSelector(selectLook), logo: useSelector(selectLogo) };
  const schema = object({ notice: optionalName(t, LIMITS.noticeLength) });
  const form = useValidatedForm({ texts: saved, schema, send });
  const guard = useUnsavedGuard(form.dirty);

  async function send(values) {
    const { logo, ...changes } = changedFields(saved, values);
    if (logo !== undefined) await (logo ? putLogo(logo) : deleteLogo());
    await saveClub(changes);
    guard.finish(t('look.saved'));
  }

  const picking = useMutation({
    async mutationFn() {
      const photo = await withSystemPicker(pickPhoto);
      if (photo) form.change('logo', await shrinkToLogo(photo));
    },
  });

  return {
    form,
    discardDialog: guard.dialog,
    pickLogo: () => picking.mutate(),
    isPicking: picking.isPending,
    isUnreadable: picking.isError,
  };
}
