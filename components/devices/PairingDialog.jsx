import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { TIMING } from '../../constants/timing';
import { readServerUrl } from '../../domain/serverUrl.js';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useTimeout } from '../../hooks/useTimeout';
import { selectHasSession } from '../../redux/slices/connection';
import { pairWithCode } from '../../services/account';
import { ignoreApiError } from '../../services/background';
import { CAN_CHOOSE_SERVER } from '../../services/device/serverAddress';
import { failureText, pairingFailureText } from '../../utils/operatorText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ConfirmDialog } from '../operator/ConfirmDialog';
import { Dialog } from '../operator/Dialog';

/** Pairs this device by a link. One that is signed in asks first. */
export function PairingDialog({ link, onClose }) {
  const t = useOperatorTexts();
  const [mustAsk] = useState(useSelector(selectHasSession));
  const { url: linkedUrl, problem } = CAN_CHOOSE_SERVER ? readServerUrl(link.address) : {};
  const {
    mutate: pair,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => pairWithCode(link.code, { linkedUrl }),
    onSuccess: onClose,
    onError: ignoreApiError,
  });
  useEffect(() => {
    if (!mustAsk && !problem) pair();
  }, [mustAsk, problem, pair]);
  useTimeout(TIMING.pairingQuestion, onClose);

  if (problem || error?.kind === 'refused') {
    return (
      <Dialog title={t('pairing.failed')} onClose={onClose}>
        <Callout text={problem ? t(`invalid.server.${problem}`) : pairingFailureText(t, error)} />
        <Button label={t('close')} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('pairing.title')}
      text={mustAsk && t('pairing.question', link)}
      confirm={t('pairing.pair')}
      variant="main"
      busy={isPending}
      failure={error && failureText(t, error)}
      onConfirm={() => pair()}
      onCancel={onClose}
    />
  );
}
