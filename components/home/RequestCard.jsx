import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useChange } from '../../hooks/operator/useChange';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useDialog } from '../../hooks/operator/useDialog';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useMarkPaid } from '../../hooks/operator/useRequestActions';
import { useStaffVisit } from '../../hooks/operator/useStaffVisit';
import { selectClub, selectTimeZone } from '../../redux/slices/club';
import { deleteRequest } from '../../services/api/requestCalls';
import { dayText, timeText } from '../../utils/operatorText';
import { requestText } from '../../utils/requestText';
import { AppAvatar } from '../common/AppAvatar';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { UndoSaleDialog } from '../member/UndoDialogs';
import { ButtonRow } from '../operator/ButtonRow';

const ICONS = {
  renewal: 'cash-outline',
  missed: 'time-outline',
  unknown: 'help',
  payment: 'card-outline',
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: GAP.base,
    paddingVertical: GAP.medium,
    gap: GAP.small,
  },
  // The buttons stand beside the text where both fit, and otherwise fill a line of their own.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 380,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
  },
  texts: { flex: 1 },
  actions: { flexGrow: 1, flexShrink: 1 },
  dismiss: { flexGrow: 0 },
});

/** One request, with the tap that ends it. */
export function RequestCard({ request, offerSale }) {
  const t = useOperatorTexts();
  const navigation = useNavigation();
  const club = { ...useSelector(selectClub), timeZone: useSelector(selectTimeZone) };
  const today = useClubToday();
  const { id: requestId, kind, at, date, member, saleId, phoneE164 } = request;
  const { dialog, open } = useDialog();
  const visit = useStaffVisit(offerSale);
  const paying = useMarkPaid(request);
  const dismissing = useChange(() => deleteRequest(requestId));
  const dismiss = () => dismissing.mutate();

  const openSale = () =>
    open(UndoSaleDialog, { name: member.firstName, saleId, sale: request, onKeep: dismiss });
  const actions = {
    renewal: [
      { label: t('requests.markPaid'), busy: paying.isPending, onPress: () => paying.mutate() },
    ],
    missed: [
      {
        label: t('requests.recordVisit'),
        busy: visit.busy,
        onPress: () => visit.record({ member, date, requestId }),
      },
    ],
    unknown: [
      { label: t('members.add'), onPress: () => navigation.navigate('Member', { request }) },
      {
        label: t('requests.giveNumber'),
        variant: 'plain',
        onPress: () => navigation.navigate('Members', { leftNumber: phoneE164 }),
      },
    ],
    payment: member && saleId ? [{ label: t('requests.openSale'), onPress: openSale }] : [],
  }[kind];
  const dismissal = {
    variant: 'bare',
    label: t('requests.dismiss'),
    busy: dismissing.isPending,
    onPress: dismiss,
    style: styles.dismiss,
  };
  const Summary = member ? AppPressable : View;

  return (
    <Panel style={styles.card}>
      <Summary
        style={styles.summary}
        {...(member && { onPress: () => navigation.navigate('Member', { id: member.id }) })}
      >
        <AppAvatar icon={ICONS[kind]} />
        <View style={styles.texts}>
          <AppText as="strong">{requestText(t, request, club, today)}</AppText>
          {kind !== 'missed' && (
            <AppText as="note" soft>
              {t('requests.when', {
                day: dayText(t, date, today),
                time: timeText(t, at, club.timeZone),
              })}
            </AppText>
          )}
        </View>
      </Summary>
      <ButtonRow buttons={[...actions, dismissal]} style={styles.actions} />
      {dialog}
    </Panel>
  );
}
