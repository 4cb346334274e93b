import { Button } from '../../components/common/Button';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { GiveNumberDialog } from '../../components/member/MemberDialogs';
import { Page } from '../../components/operator/Page';
import { RowList } from '../../components/operator/RowList';
import { SearchField } from '../../components/operator/SearchField';
import { needsRenewal } from '../../domain/membership.js';
import { formatStoredPhone } from '../../domain/phone.js';
import { useDialog } from '../../hooks/operator/useDialog';
import { useMemberList } from '../../hooks/operator/useMemberList';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { fullName } from '../../utils/operatorText';

/** With the route's `leftNumber`, tapping a member gives them that number instead of opening them. */
export function MemberList({ navigation, route }) {
  const t = useOperatorTexts();
  const { members, region, today, typed, setTyped, isWholeClub, openMember } = useMemberList();
  const { dialog, open } = useDialog();
  const phoneE164 = route.params?.leftNumber;
  const giveNumber = (member) =>
    open(GiveNumberDialog, { member, phoneE164, onGiven: navigation.goBack });

  const rowOf = (member) => ({
    avatar: true,
    title: fullName(t, member),
    detail: formatStoredPhone(member.phoneE164, region),
    tag: needsRenewal(member, today)
      ? { text: t('members.needsRenewal'), tone: 'caution' }
      : { text: t('members.left', { count: member.visitsRemaining }) },
    icon: 'chevron-forward',
    onPress: () => (phoneE164 ? giveNumber(member) : openMember(member.id)),
  });

  return (
    <Page
      fixed
      title={
        phoneE164
          ? t('requests.pickOwner', { phone: formatStoredPhone(phoneE164, region) })
          : t('members.title')
      }
      onBack={navigation.goBack}
      action={
        !phoneE164 && <Button icon="add" label={t('members.add')} onPress={() => openMember()} />
      }
    >
      <SearchField value={typed} onChange={setTyped} placeholder={t('members.searchHint')} />
      <RowList
        list={members}
        rowOf={rowOf}
        empty={
          isWholeClub ? (
            <EmptyMessage icon="person-add-outline" text={t('members.empty')} />
          ) : (
            <EmptyMessage icon="search" text={t('noMatch')} />
          )
        }
      />
      {dialog}
    </Page>
  );
}
