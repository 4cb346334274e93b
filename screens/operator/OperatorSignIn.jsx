import { Callout } from '../../components/common/Callout';
import { Field } from '../../components/operator/Field';
import { SignInPage } from '../../components/operator/SignInPage';
import { useOperatorSignIn } from '../../hooks/operator/useOperatorSignIn';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { CAN_CHOOSE_SERVER } from '../../services/device/serverAddress';

/** With `onBack` it stands inside the kiosk, for a forgotten PIN or an ended session. */
export function OperatorSignIn({ navigation, onBack, pinWasForgotten }) {
  const t = useOperatorTexts();
  const inKiosk = Boolean(onBack);
  const {
    hasRegion,
    codesGoTo,
    sentTo,
    numberForm,
    codeForm,
    message,
    resend,
    resending,
    changeNumber,
  } = useOperatorSignIn({ inKiosk, pinWasForgotten });
  const callout = message && <Callout {...message} />;
  const linkTo = (screen, label) =>
    !inKiosk && { label, onPress: () => navigation.navigate(screen) };

  if (sentTo) {
    return (
      <SignInPage
        title={t('signIn.title')}
        intro={t(`signIn.sent.${codesGoTo}`, { phone: sentTo })}
        form={codeForm}
        submitLabel={t('signIn.verify')}
        others={[
          { label: t('signIn.resend'), busy: resending, onPress: resend },
          { label: t('signIn.changeNumber'), onPress: changeNumber },
        ]}
        onBack={onBack}
      >
        <Field
          key="code"
          {...codeForm.field('code')}
          label={t('signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        {callout}
      </SignInPage>
    );
  }
  return (
    <SignInPage
      title={t('signIn.title')}
      intro={t(`signIn.intro.${codesGoTo}`)}
      form={numberForm}
      submitLabel={t('signIn.send')}
      others={[
        linkTo('PairingCode', t('pairing.open')),
        CAN_CHOOSE_SERVER && linkTo('ServerAddress', t('server.change')),
      ]}
      onBack={onBack}
    >
      <Field
        key="number"
        {...numberForm.field('phoneE164')}
        label={t('signIn.phone')}
        hint={t(hasRegion ? 'signIn.anyCountry' : 'signIn.noCountry')}
        inputMode="tel"
        // A kiosk must not offer the operator's number to whoever stands at it.
        autoComplete={inKiosk ? 'off' : 'tel'}
      />
      {callout}
    </SignInPage>
  );
}
