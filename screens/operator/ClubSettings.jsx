import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { SignOutButton } from '../../components/devices/SignOutButton';
import { ChoiceField } from '../../components/operator/ChoiceField';
import { Field } from '../../components/operator/Field';
import { FormPage } from '../../components/operator/FormPage';
import { Section, SideBySide } from '../../components/operator/Section';
import { GAP } from '../../constants/tokens';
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

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.base },
});

/** Club setup, and Settings: the same fields, and the kiosk's once the club exists. */
export function ClubSettings({ navigation }) {
  const t = useOperatorTexts();
  const { form, isSetup, ownZones, discardDialog, guarded } = useClubForm();
  const field = (name) => ({ label: t(`club.${name}`), ...form.field(name) });
  return (
    <FormPage
      title={t(isSetup ? 'club.setupTitle' : 'club.settingsTitle')}
      onBack={isSetup ? undefined : navigation.goBack}
      form={form}
      discardDialog={discardDialog}
    >
      {!isSetup && (
        <View style={styles.links}>
          <Button
            variant="plain"
            icon="tablet-landscape-outline"
            label={t('devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
        </View>
      )}
      <Section title={t('club.about')}>
        <SideBySide>
          <Field {...field('name')} autoCapitalize="words" />
          <ChoiceField
            {...field('timeZone')}
            nameOf={zoneName}
            listChoices={() => zoneChoices(ownZones)}
          />
        </SideBySide>
        <SideBySide>
          <ChoiceField
            {...field('region')}
            hint={t('club.regionHint')}
            nameOf={countryName}
            listChoices={countryChoices}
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
          <Field {...field('packageName')} />
          <SideBySide>
            <Field {...field('visits')} inputMode="numeric" />
            <Field {...field('validityDays')} inputMode="numeric" />
          </SideBySide>
        </SideBySide>
        <SideBySide>
          <Field {...field('price')} inputMode="decimal" hint={priceHint(t, form.values)} />
          <ChoiceField {...field('currency')} listChoices={currencyChoices} />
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
      <SignOutButton guarded={guarded} />
    </FormPage>
  );
}
