import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { needsRenewal } from '../../domain/membership.js';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useDialog } from '../../hooks/operator/useDialog';
import { useLastVisit } from '../../hooks/operator/useMemberRecord';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useStaffVisit } from '../../hooks/operator/useStaffVisit';
import { useTheme } from '../../hooks/useTheme';
import { dayText, expiryText } from '../../utils/operatorText';
import { AppAvatar } from '../common/AppAvatar';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../operator/ButtonRow';
import { Section } from '../operator/Section';
import { EarlierDayDialog } from './EarlierDayDialog';
import { SaleDialog } from './SaleDialog';

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP.base },
  facts: { flex: 1 },
});

/**
 * Where a member stands, with Check in and Sell package. A member just added from a `request` at
 * the door is offered the sale at once.
 */
export function MemberStanding({ member, request }) {
  const t = useOperatorTexts();
  const { palette } = useTheme();
  const today = useClubToday();
  const lastVisit = useLastVisit(member.id);
  const mustRenew = needsRenewal(member, today);
  const { dialog, open } = useDialog(
    request && mustRenew && [SaleDialog, { member, visitDate: request.date }],
  );
  const visit = useStaffVisit((sale) => open(SaleDialog, sale));
  const recordOn = (date) => visit.record({ member, date });

  const actions = [
    {
      icon: 'log-in-outline',
      label: t('checkIn.today'),
      variant: mustRenew ? 'plain' : 'main',
      busy: visit.busy,
      onPress: () => recordOn(today),
    },
    {
      icon: 'cash-outline',
      label: t('sale.open'),
      variant: mustRenew ? 'main' : 'plain',
      onPress: () => open(SaleDialog, { member }),
    },
    {
      icon: 'calendar-outline',
      label: t('checkIn.earlier'),
      variant: 'bare',
      onPress: () => open(EarlierDayDialog, { onPick: recordOn }),
    },
  ];
  const lastVisitText = lastVisit
    ? t('standing.lastVisit', { day: dayText(t, lastVisit.localDate, today) })
    : t('standing.noVisits');

  return (
    <Section>
      <View style={styles.summary}>
        <AppAvatar name={member.firstName} size={64} />
        <View style={styles.facts}>
          <AppText as="title" color={mustRenew ? palette.tones.caution.text : palette.brand}>
            {t('standing.visitsLeft', { count: member.visitsRemaining })}
          </AppText>
          <AppText soft>{expiryText(t, member.expiresOn, today)}</AppText>
          {/* The space holds the line's place while it loads, so that the buttons do not move. */}
          <AppText soft>{lastVisit === undefined ? ' ' : lastVisitText}</AppText>
        </View>
      </View>
      <ButtonRow buttons={actions} />
      {dialog}
    </Section>
  );
}
