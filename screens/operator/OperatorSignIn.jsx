import { StyleSheet, View } from 'react-native';
import { AppAvatar } from '../../components/common/AppAvatar';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Panel } from '../../components/common/Panel';
import { Field } from '../../components/operator/Field';
import { Page } from '../../components/operator/Page';
import { GAP } from '../../constants/tokens';
import { useOperatorSignIn } from '../../hooks/operator/useOperatorSignIn';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 460, margin: 'auto', gap: GAP.medium },
  logo: { alignSelf: 'center' },
  panel: { padding: GAP.large, gap: GAP.base, marginTop: GAP.medium },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  other: { paddingHorizontal: GAP.base },
});

/** With `onBack` it stands inside the kiosk, for a forgotten PIN or an ended session. */
export function OperatorSignIn({ onBack, pinWasForgotten }) {
  const t = useOperatorTexts();
  const { hasRegion, sentTo, numberForm, codeForm, message, resend, resending, changeNumber } =
    useOperatorSignIn({ inKiosk: Boolean(onBack), pinWasForgotten });
  const form = sentTo ? codeForm : numberForm;
  return (
    <Page onBack={onBack}>
      <View style={styles.column}>
        <AppAvatar icon="leaf" size={72} style={styles.logo} />
        <AppText as="title" heading={1} centred>
          {t('signIn.title')}
        </AppText>
        <AppText soft centred>
          {sentTo ? t('signIn.sent', { phone: sentTo }) : t('signIn.intro')}
        </AppText>
        <Panel style={styles.panel}>
          {sentTo ? (
            <Field
              key="code"
              {...form.field('code')}
              label={t('signIn.code')}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
          ) : (
            <Field
              key="number"
              {...form.field('phoneE164')}
              label={t('signIn.phone')}
              hint={t(hasRegion ? 'signIn.anyCountry' : 'signIn.noCountry')}
              inputMode="tel"
              // A kiosk must not offer the operator's number to whoever stands at it.
              autoComplete={onBack ? 'off' : 'tel'}
            />
          )}
          {message && <Callout {...message} />}
          <Button
            label={t(sentTo ? 'signIn.verify' : 'signIn.send')}
            busy={form.busy}
            onPress={form.submit}
          />
        </Panel>
        {sentTo && (
          <View style={styles.others}>
            <Button
              variant="bare"
              label={t('signIn.resend')}
              busy={resending}
              onPress={resend}
              style={styles.other}
            />
            <Button
              variant="bare"
              label={t('signIn.changeNumber')}
              onPress={changeNumber}
              style={styles.other}
            />
          </View>
        )}
      </View>
    </Page>
  );
}
