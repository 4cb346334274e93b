import { MemberForm } from '../../components/member/MemberForm';
import { MemberHistory } from '../../components/member/MemberHistory';
import { MemberStanding } from '../../components/member/MemberStanding';
import { LoadState } from '../../components/operator/LoadState';
import { Page } from '../../components/operator/Page';
import { useMemberRecord } from '../../hooks/operator/useMemberRecord';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { fullName } from '../../utils/operatorText';

/**
 * A member's page: where they stand, their history and their fields. Without an `id` it adds a
 * member. `request` is the unknown number at the door that they are being added for.
 */
export function MemberEdit({ navigation, route }) {
  const t = useOperatorTexts();
  const { id, request } = route.params;
  const { member, ...state } = useMemberRecord(id);
  const onBack = navigation.goBack;
  if (!id) return <MemberForm title={t('member.newTitle')} onBack={onBack} request={request} />;
  if (member) {
    return (
      <MemberForm title={fullName(t, member)} onBack={onBack} member={member}>
        <MemberStanding member={member} request={request} />
        <MemberHistory member={member} />
      </MemberForm>
    );
  }
  return (
    <Page title={t('member.loadingTitle')} onBack={onBack}>
      <LoadState {...state} />
    </Page>
  );
}
