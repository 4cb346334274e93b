import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { GiveNumberDialog } from '../../components/member/MemberDialogs';
import { ChoiceButtons } from '../../components/operator/ChoiceButtons';
import { Page, PAGE_END } from '../../components/operator/Page';
import { RowList } from '../../components/operator/RowList';
import { SearchField } from '../../components/operator/SearchField';
import { GAP } from '../../constants/tokens';
import { LIMITS } from '../../domain/limits.js';
import { needsRenewal } from '../../domain/membership.js';
import { formatStoredPhone } from '../../domain/phone.js';
import { useDialog } from '../../hooks/operator/useDialog';
import { useMemberList } from '../../hooks/operator/useMemberList';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { selectIsOwner } from '../../redux/slices/connection';
import { fullName } from '../../utils/operatorText';

const FILTERS = [undefined, 'needs_renewal', 'renew_soon', 'away'];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP.small },
  search: { flex: 1 },
  import: { paddingHorizontal: GAP.base },
});

/** With the route's `leftNumber`, tapping a member gives them that number instead of opening them. */
export function MemberList({ navigation, route }) {
  const t = useOperatorTexts();
  const {
    members,
    region,
    today,
    typed,
    setTyped,
    filter,
    setFilter,
    listKey,
    isWholeClub,
    openMember,
  } = useMemberList();
  const { dialog, open } = useDialog();
  const phoneE164 = route.params?.leftNumber;
  const mayImport = useSelector(selectIsOwner) && !phoneE164;
  const isEmptyClub = isWholeClub && members.rows.length === 0 && !members.loading;
  const importButton = mayImport && (
    <Button
      variant="plain"
      label={t('import.open')}
      onPress={() => navigation.navigate('Import')}
      style={styles.import}
    />
  );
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
      <View style={styles.line}>
        <SearchField
          value={typed}
          onChange={setTyped}
          placeholder={t('members.searchHint')}
          style={styles.search}
        />
        {!isEmptyClub && importButton}
      </View>
      <ChoiceButtons
        label={t('members.show')}
        values={FILTERS}
        value={filter}
        nameOf={(name = 'all') => t(`members.filters.${name}`, { days: LIMITS.awayDays })}
        onChange={setFilter}
      />
      <RowList
        contentStyle={PAGE_END}
        key={listKey}
        list={members}
        rowOf={rowOf}
        empty={
          isWholeClub ? (
            <EmptyMessage icon="person-add-outline" text={t('members.empty')}>
              {importButton}
            </EmptyMessage>
          ) : (
            <EmptyMessage icon="search" text={t('noMatch')} />
          )
        }
      />
      {dialog}
    </Page>
  );
}
