import { Button } from '../../components/common/Button';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { Page } from '../../components/operator/Page';
import { RowList } from '../../components/operator/RowList';
import { SearchField } from '../../components/operator/SearchField';
import { needsRenewal } from '../../domain/membership.js';
import { formatStoredPhone } from '../../domain/phone.js';
import { useMemberList } from '../../hooks/operator/useMemberList';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { fullName } from '../../utils/operatorText';

export function MemberList({ navigation }) {
  const t = useOperatorTexts();
  const { members, region, today, typed, setTyped, isWholeClub, openMember } = useMemberList();

  const rowOf = (member) => ({
    avatar: true,
    title: fullName(t, member),
    detail: formatStoredPhone(member.phoneE164, region),
    tag: needsRenewal(member, today)
      ? { text: t('members.needsRenewal'), tone: 'caution' }
      : { text: t('members.left', { count: member.visitsRemaining }) },
    icon: 'chevron-forward',
    onPress: () => openMember(member.id),
  });

  return (
    <Page
      fixed
      title={t('members.title')}
      onBack={navigation.goBack}
      action={<Button icon="add" label={t('members.add')} onPress={() => openMember()} />}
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
    </Page>
  );
}
