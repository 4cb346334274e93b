import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { saveClub } from '../../services/clubSettings';
import { failureText } from '../../utils/operatorText';
import { useOperatorTexts } from './useOperatorTexts';

/** Takes a new PIN twice, saves it and calls `onSaved`. */
export function usePinChoice(onSaved) {
  const t = useOperatorTexts();
  const [first, setFirst] = useState(null);
  const [notice, setNotice] = useState(null);

  function startAgain(reason) {
    setFirst(null);
    setNotice(reason);
  }

  const saving = useMutation({
    mutationFn: (kioskPin) => saveClub({ kioskPin }).then(onSaved),
    onError: (failure) =>
      startAgain(failure.kind === 'unreachable' ? t('pin.offline') : failureText(t, failure)),
  });

  function takePin(pin) {
    if (saving.isPending) return;
    setNotice(null);
    if (first === null) setFirst(pin);
    else if (pin === first) saving.mutate(pin);
    else startAgain(t('pin.mismatch'));
  }

  return { isRepeat: first !== null, notice, saving: saving.isPending, takePin };
}
