import { Field } from '../../components/operator/Field';
import { SignInPage } from '../../components/operator/SignInPage';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useValidatedForm } from '../../hooks/operator/useValidatedForm';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { pairWithCode } from '../../services/account';
import { pairingSchema } from '../../utils/forms/signInForm';
import { pairingFailureText } from '../../utils/operatorText';

/** Pairs this device by a typed code. With `onBack` it stands inside a signed-out kiosk. */
export function PairingCode({ navigation, onBack }) {
  const t = useOperatorTexts();
  const untilLeft = useUnmountSignal();
  const form = useValidatedForm({
    texts: { code: '' },
    schema: pairingSchema(t),
    send: ({ code }) => pairWithCode(code, { signal: untilLeft() }).then(onBack),
    explain: (failure) => ({ fields: { code: pairingFailureText(t, failure) } }),
  });
  return (
    <SignInPage
      title={t('pairing.title')}
      intro={t('pairing.intro')}
      form={form}
      submitLabel={t('pairing.pair')}
      onBack={onBack ?? navigation.goBack}
    >
      <Field
        {...form.field('code')}
        label={t('pairing.code')}
        autoCapitalize="characters"
        autoFocus
      />
    </SignInPage>
  );
}
