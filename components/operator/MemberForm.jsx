import { StyleSheet } from 'react-native';
import { useMemberForm } from '../../hooks/operator/useMemberForm';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { fullName } from '../../utils/operatorText';
import { Button } from '../common/Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ExpiryField } from './ExpiryField';
import { Field } from './Field';
import { FormPage } from './FormPage';
import { Section, SideBySide } from './Section';
import { VisitHistory } from './VisitHistory';

const styles = StyleSheet.create({ delete: { alignSelf: 'flex-start' } });

/** The form of `member`, or of a new one. */
export function MemberForm({ member, ...page }) {
  const t = useOperatorTexts();
  const { form, clubGoal, discardDialog, askToDelete, deleteDialog } = useMemberForm(member);
  const field = (name) => ({ label: t(`member.${name}`), ...form.field(name) });
  return (
    <FormPage {...page} form={form} discardDialog={discardDialog}>
      <Section title={t('member.person')}>
        <SideBySide>
          <Field {...field('firstName')} autoCapitalize="words" />
          <Field {...field('lastName')} autoCapitalize="words" />
        </SideBySide>
        <Field {...field('phoneE164')} inputMode="tel" hint={t('signIn.anyCountry')} />
      </Section>
      <Section title={t('member.membership')}>
        <SideBySide>
          <Field {...field('visitsRemaining')} inputMode="numeric" selectTextOnFocus />
          <ExpiryField {...field('expiresOn')} />
          <Field
            {...field('weeklyGoal')}
            inputMode="numeric"
            hint={t('member.goalHint', { goal: clubGoal })}
          />
        </SideBySide>
      </Section>
      {member && (
        <>
          <VisitHistory memberId={member.id} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('member.delete')}
            onPress={askToDelete}
            style={styles.delete}
          />
        </>
      )}
      {deleteDialog && (
        <ConfirmDialog
          title={t('member.deleteTitle', { name: fullName(t, member) })}
          text={t('member.deleteText')}
          confirm={t('member.confirmDelete')}
          cancel={t('cancel')}
          {...deleteDialog}
        />
      )}
    </FormPage>
  );
}
