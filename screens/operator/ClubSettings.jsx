import { ThisDevice } from '../../components/devices/ThisDevice';
import { ButtonRow } from '../../components/operator/ButtonRow';
import { ChoiceField } from '../../components/operator/ChoiceField';
import { Field } from '../../components/operator/Field';
import { FormPage } from '../../components/operator/FormPage';
import { Section, SideBySide } from '../../components/operator/Section';
import { LIMITS } from '../../domain/limits.js';
import { useClubForm } from '../../hooks/operator/useClubForm';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import {
  countryChoices,
  countryName,
  currencyChoices,
  zoneChoices,
  zoneName,
} from '../../utils/forms/choices';
import { priceHint } from '../../utils/forms/clubForm';

const MORE_SETTINGS = [
  { screen: 'KioskLook', icon: 'color-palette-outline', textKey: 'look.title' },
  { screen: 'Devices', icon: 'tablet-landscape-outline', textKey: 'devices.title' },
  { screen: 'Export', icon: 'download-outline', textKey: 'export.title' },
];

/** Club setup, and Settings: the same fields, and the kiosk's once the club exists. */
export function ClubSettings({ navigation }) {
  const t = useOperatorTexts();
  const { form, isSetup, ownZones, discardDialog, guarded } = useClubForm();
  const field = (name) => ({ label: t(`club.${name}`), ...form.field(name) });
  const links = MORE_SETTINGS.map(({ screen, icon, textKey }) => ({
    icon,
    label: t(textKey),
    onPress: () => navigation.navigate(screen),
  }));
  return (
    <FormPage
      title={t(isSetup ? 'club.setupTitle' : 'club.settingsTitle')}
      onBack={isSetup ? undefined : navigation.goBack}
      form={form}
      discardDialog={discardDialog}
    >
      {!isSetup && <ButtonRow variant="plain" buttons={links} />}
      <Section title={t('club.about')}>
        <SideBySide>
          <Field {...field('name')} autoCapitalize="words" />
          <ChoiceField
            {...field('timeZone')}
            nameOf={zoneName}
            listChoices={() => zoneChoices(t, ownZones)}
          />
        </SideBySide>
        <SideBySide>
          <ChoiceField
            {...field('region')}
            hint={t('club.regionHint')}
            nameOf={(region) => countryName(t, region)}
            listChoices={() => countryChoices(t)}
          />
          <Field
            {...field('defaultWeeklyGoal')}
            inputMode="numeric"
            hint={t('club.goalHint', LIMITS.weeklyGoal)}
          />
        </SideBySide>
      </Section>
      <Section title={t('club.renewal')}>
        <SideBySide>
          <Field {...field('packageName')} hint={t('club.packageHint')} />
          <SideBySide>
            <Field {...field('visits')} inputMode="numeric" />
            <Field {...field('validityDays')} inputMode="numeric" />
          </SideBySide>
        </SideBySide>
        <SideBySide>
          <Field {...field('price')} inputMode="decimal" hint={priceHint(t, form.values)} />
          <ChoiceField {...field('currency')} listChoices={() => currencyChoices(t)} />
        </SideBySide>
        {!isSetup && (
          <Field
            {...field('payInstructions')}
            multiline
            numberOfLines={3}
            onEnter={undefined}
            hint={t('club.payInstructionsHint')}
          />
        )}
      </Section>
      {!isSetup && (
        <Section title={t('club.kiosk')}>
          <SideBySide>
            <Field
              {...field('idleTimeoutSec')}
              inputMode="numeric"
              hint={t('club.idleHint', LIMITS.idleTimeoutSec)}
            />
            <Field
              {...field('kioskPin')}
              inputMode="numeric"
              hint={t('club.pinHint', { digits: LIMITS.pinDigits })}
            />
          </SideBySide>
        </Section>
      )}
      <ThisDevice guarded={guarded} />
    </FormPage>
  );
}
