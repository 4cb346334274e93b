import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatStoredPhone } from '../../domain/phone.js';
import { selectClub } from '../../redux/slices/club';
import { selectServerUrl } from '../../redux/slices/connection';
import {
  forgetAwaitedCode,
  numberAwaitingCode,
  sendSecurityCode,
  signInWithCode,
} from '../../services/account';
import { getSignInOptions } from '../../services/api/authCalls';
import { deviceRegion } from '../../services/device/deviceLocale';
import { codeSchema, numberSchema } from '../../utils/forms/signInForm';
import { failureText } from '../../utils/operatorText';
import { useUnmountSignal } from '../useUnmountSignal';
import { useOperatorTexts } from './useOperatorTexts';
import { useValidatedForm } from './useValidatedForm';

const ENDS_THE_FLOW = ['too_many_attempts', 'not_this_club'];

function reasonFor(t, failure) {
  if (failure.kind === 'unreachable') return t('signIn.offline');
  return failure.code === 'not_this_club' ? t('signIn.notThisClub') : failureText(t, failure);
}

function cautionFor(t, { isSlow, waitSeconds: seconds }) {
  if (!isSlow && seconds === 0) return null;
  return {
    icon: 'time-outline',
    text: isSlow ? t('signIn.slow') : t('signIn.notResent', { seconds }),
  };
}

/** The two steps of signing in. `sentTo` is set during the second. */
export function useOperatorSignIn({ inKiosk, pinWasForgotten }) {
  const t = useOperatorTexts();
  const club = useSelector(selectClub);
  const region = (inKiosk && club?.region) || deviceRegion();
  const untilLeft = useUnmountSignal();
  const [phoneE164, setPhoneE164] = useState(numberAwaitingCode);
  const [wasResumed] = useState(phoneE164 !== null);
  const [message, setMessage] = useState(null);

  const options = useQuery({
    queryKey: ['sign-in options', useSelector(selectServerUrl), phoneE164 !== null],
    queryFn: ({ signal }) => getSignInOptions(signal),
    placeholderData: keepPreviousData,
  });

  function startAgain() {
    forgetAwaitedCode();
    setPhoneE164(null);
  }

  function fail(failure) {
    setMessage({ tone: 'danger', text: reasonFor(t, failure) });
    if (ENDS_THE_FLOW.includes(failure.code)) startAgain();
    return {};
  }

  function refuseCode({ needsNewCode }) {
    if (needsNewCode) setMessage({ text: t('signIn.needsNewCode') });
    return { fields: { code: t('signIn.codeIncorrect') } };
  }

  const codeForm = useValidatedForm({
    texts: { code: '' },
    schema: codeSchema(t),
    send({ code }) {
      setMessage(null);
      return signInWithCode(phoneE164, code, { signal: untilLeft(), needsNewPin: pinWasForgotten });
    },
    explain: (failure) =>
      failure.code === 'code_incorrect' ? refuseCode(failure.reply) : fail(failure),
  });

  const numberForm = useValidatedForm({
    texts: { phoneE164: '' },
    schema: numberSchema(t, region),
    async send(values) {
      setMessage(null);
      setMessage(cautionFor(t, await sendSecurityCode(values.phoneE164, t.language)));
      codeForm.reset();
      setPhoneE164(values.phoneE164);
    },
    explain: (failure) =>
      failure.code === 'not_this_club'
        ? { fields: { phoneE164: reasonFor(t, failure) } }
        : fail(failure),
  });

  const resending = useMutation({
    mutationFn: () => sendSecurityCode(phoneE164, t.language),
    onMutate: () => setMessage(null),
    onSuccess: (outcome) =>
      setMessage(
        cautionFor(t, outcome) ?? {
          tone: 'brand',
          icon: 'checkmark-circle',
          text: t('signIn.resent'),
        },
      ),
    onError: fail,
  });

  return {
    hasRegion: region !== null,
    codesGoTo: options.data?.codesGoTo ?? 'unknown',
    // Whoever comes back to a kiosk's sign-in may not be the operator, so the number is masked.
    sentTo:
      phoneE164 &&
      (wasResumed ? `•••• ${phoneE164.slice(-2)}` : formatStoredPhone(phoneE164, region)),
    numberForm,
    codeForm,
    message,
    resend: () => resending.mutate(),
    resending: resending.isPending,
    changeNumber() {
      setMessage(null);
      startAgain();
    },
  };
}
