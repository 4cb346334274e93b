import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useDialog } from '../../hooks/operator/useDialog';
import { useMemberForm } from '../../hooks/operator/useMemberForm';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { selectIsOwner } from '../../redux/slices/connection';
import { expiryHint } from '../../utils/forms/memberForm';
import { Button } from '../common/Button';
import { Columns } from '../operator/Columns';
import { Field } from '../operator/Field';
import { FormPage } from '../operator/FormPage';
import { LanguageButtons } from '../operator/LanguageButtons';
import { Section, SideBySide } from '../operator/Section';
import { ExpiryField } from './ExpiryField';
import { DeleteMemberDialog } from './MemberDialogs';

const styles = StyleSheet.create({ delete: { alignSelf: 'flex-start' } });

/** The form of `member`, or of a new one. Its children stand before the fields. */
export function MemberForm({ member, request, children, ...page }) {
  const t = useOperatorTexts();
  const { form, expiry, clubGoal, discardDialog, leave } = useMemberForm(member, request);
  const { dialog, open } = useDialog();
  const isOwner = useSelector(selectIsOwner);
  const today = useClubToday();
  const field = (name) => ({ label: t(`member.${name}`), ...form.field(name) });
  return (
    <FormPage {...page} hasColumns={Boolean(member)} form={form} discardDialog={discardDialog}>
      <Columns>
        {children && <>{children}</>}
        <>
          <Section title={t('member.person')}>
            <SideBySide>
              <Field {...field('firstName')} autoCapitalize="words" />
              <Field {...field('lastName')} autoCapitalize="words" />
            </SideBySide>
            <Field {...field('phoneE164')} inputMode="tel" hint={t('signIn.anyCountry')} />
            <LanguageButtons
              {...field('language')}
              showsLabel
              noneLabel={t('member.kioskLanguage')}
            />
          </Section>
          <Section title={t('member.membership')}>
            <SideBySide>
              <Field {...field('visitsRemaining')} inputMode="numeric" selectTextOnFocus />
              <ExpiryField
                {...field('expiresOn')}
                date={expiry}
                hint={expiryHint(t, expiry, today)}
              />
            </SideBySide>
            <Field
              {...field('weeklyGoal')}
              inputMode="numeric"
              hint={t('member.goalHint', { goal: clubGoal })}
            />
          </Section>
          {member && isOwner && (
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('member.delete')}
              onPress={() => open(DeleteMemberDialog, { member, onDeleted: leave })}
              style={styles.delete}
            />
          )}
        </>
      </Columns>
      {dialog}
    </FormPage>
  );
}
