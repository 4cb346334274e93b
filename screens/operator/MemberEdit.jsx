import { LoadState } from '../../components/operator/LoadState';
import { MemberForm } from '../../components/operator/MemberForm';
import { Page } from '../../components/operator/Page';
import { useMemberRecord } from '../../hooks/operator/useMemberRecord';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';

/** The route's `id` is the member to edit; without one it adds a member. */
export function MemberEdit({ navigation, route: { params } }) {
  const t = useOperatorTexts();
  const { member, ...state } = useMemberRecord(params.id);
  const page = {
    title: t(params.id ? 'member.editTitle' : 'member.newTitle'),
    onBack: navigation.goBack,
  };
  if (member || !params.id) return <MemberForm {...page} member={member} />;
  return (
    <Page {...page}>
      <LoadState {...state} />
    </Page>
  );
}
