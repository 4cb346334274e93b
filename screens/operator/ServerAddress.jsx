import { useSelector } from 'react-redux';
import { Field } from '../../components/operator/Field';
import { SignInPage } from '../../components/operator/SignInPage';
import { readServerUrl } from '../../domain/serverUrl.js';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useValidatedForm } from '../../hooks/operator/useValidatedForm';
import { selectServerUrl } from '../../redux/slices/connection';
import { chooseServer } from '../../services/account';
import { serverSchema } from '../../utils/forms/signInForm';

/** Tells the installed app which server is its club's. */
export function ServerAddress({ navigation }) {
  const t = useOperatorTexts();
  const form = useValidatedForm({
    texts: { address: useSelector(selectServerUrl) ?? '' },
    schema: serverSchema(t),
    async send({ address }) {
      await chooseServer(readServerUrl(address).url);
      navigation.popTo('OperatorSignIn');
    },
    explain: () => ({ fields: { address: t('server.noAnswer') } }),
  });
  return (
    <SignInPage
      title={t('server.title')}
      intro={t('server.intro')}
      form={form}
      submitLabel={t('server.connect')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      <Field
        {...form.field('address')}
        label={t('server.address')}
        inputMode="url"
        autoCapitalize="none"
      />
    </SignInPage>
  );
}
