import { Callout } from '../../components/common/Callout';
import { AccentButtons } from '../../components/look/AccentButtons';
import { WelcomePreview } from '../../components/look/WelcomePreview';
import { ButtonRow } from '../../components/operator/ButtonRow';
import { Checkbox } from '../../components/operator/Checkbox';
import { ChoiceButtons } from '../../components/operator/ChoiceButtons';
import { Columns } from '../../components/operator/Columns';
import { Field } from '../../components/operator/Field';
import { FormPage } from '../../components/operator/FormPage';
import { LanguageButtons } from '../../components/operator/LanguageButtons';
import { Section } from '../../components/operator/Section';
import { THEMES } from '../../constants/tokens';
import { useLookForm } from '../../hooks/operator/useLookForm';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';

export function KioskLook({ navigation }) {
  const t = useOperatorTexts();
  const { form, discardDialog, pickLogo, isPicking, isUnreadable } = useLookForm();
  const { logo, sound } = form.values;
  const field = (name) => ({ label: t(`look.${name}`), ...form.field(name) });
  const logoButtons = [
    { icon: 'image-outline', label: t('look.chooseLogo'), busy: isPicking, onPress: pickLogo },
    logo && {
      icon: 'trash-outline',
      label: t('look.removeLogo'),
      onPress: () => form.change('logo', null),
    },
  ];
  return (
    <FormPage
      hasColumns
      title={t('look.title')}
      onBack={navigation.goBack}
      form={form}
      discardDialog={discardDialog}
    >
      <Columns>
        <WelcomePreview look={form.values} />
        <Section>
          <AccentButtons {...field('accent')} />
          <ButtonRow variant="plain" buttons={logoButtons} />
          {isUnreadable && <Callout tone="danger" text={t('look.unreadable')} />}
          <Field {...field('notice')} hint={t('look.noticeHint')} autoCorrect />
          <ChoiceButtons
            {...field('theme')}
            showsLabel
            values={THEMES}
            nameOf={(theme) => t(`look.themes.${theme}`)}
          />
          <LanguageButtons {...field('language')} showsLabel noneLabel={t('look.tabletLanguage')} />
          <Checkbox {...field('sound')} checked={sound} />
        </Section>
      </Columns>
    </FormPage>
  );
}
