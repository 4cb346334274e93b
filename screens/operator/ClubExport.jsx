import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/operator/Page';
import { Section } from '../../components/operator/Section';
import { useExport } from '../../hooks/operator/useExport';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';

function ExportSection({ name }) {
  const t = useOperatorTexts();
  const { mutate, isPending } = useExport(name);
  return (
    <Section>
      <AppText>{t(`export.${name}.about`)}</AppText>
      <Button
        variant="plain"
        icon="download-outline"
        label={t(`export.${name}.save`)}
        busy={isPending}
        onPress={() => mutate()}
      />
    </Section>
  );
}

export function ClubExport({ navigation }) {
  const t = useOperatorTexts();
  return (
    <Page title={t('export.title')} onBack={navigation.goBack}>
      <AppText soft>{t('export.intro')}</AppText>
      {['members', 'visits', 'history'].map((name) => (
        <ExportSection key={name} name={name} />
      ))}
    </Page>
  );
}
