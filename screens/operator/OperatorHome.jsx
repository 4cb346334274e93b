import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { DayHeader } from '../../components/home/DayHeader';
import { DeviceWarnings } from '../../components/home/DeviceWarnings';
import { RequestList } from '../../components/home/RequestList';
import { StatPanel } from '../../components/home/StatPanel';
import { VisitRow } from '../../components/home/VisitRow';
import { ButtonRow } from '../../components/operator/ButtonRow';
import { fitsColumns } from '../../components/operator/Columns';
import { ConfirmDialog } from '../../components/operator/ConfirmDialog';
import { Page, PAGE_END } from '../../components/operator/Page';
import { RowList } from '../../components/operator/RowList';
import { GAP } from '../../constants/tokens';
import { useDialog } from '../../hooks/operator/useDialog';
import { useOperatorHome } from '../../hooks/operator/useOperatorHome';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { useTheme } from '../../hooks/useTheme';

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: GAP.extraLarge },
  column: { flex: 1 },
  overview: { gap: GAP.base, paddingBottom: GAP.small },
  stats: { flexDirection: 'row', gap: GAP.base },
  action: { minHeight: 60 },
});

const SMALLEST_TABLET = 520;

/** An owner who tries Start kiosk on their own phone would not know how to get it back. */
function LockPhoneDialog({ onConfirm, onClose }) {
  const t = useOperatorTexts();
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <ConfirmDialog
      title={t('home.lockTitle')}
      text={t('home.lockText')}
      confirm={t('home.confirmLock')}
      variant="main"
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

export function OperatorHome() {
  const t = useOperatorTexts();
  const home = useOperatorHome();
  const theme = useTheme();
  const hasColumns = fitsColumns(theme);
  const { dialog, open } = useDialog();
  const isPhone = Math.min(theme.width, theme.height) < SMALLEST_TABLET;
  // In a browser a covered screen stays in the page, and its names with it.
  if (!home.isShowing && Platform.OS === 'web') return null;

  const actions = [
    {
      variant: 'plain',
      icon: 'people-outline',
      label: t('home.members'),
      onPress: home.openMembers,
    },
    {
      variant: 'plain',
      icon: 'settings-outline',
      label: t('home.settings'),
      onPress: home.openSettings,
    },
    {
      icon: 'tablet-landscape-outline',
      label: t('home.startKiosk'),
      busy: home.starting,
      onPress: isPhone
        ? () => open(LockPhoneDialog, { onConfirm: home.startKiosk })
        : home.startKiosk,
    },
  ];

  const overview = (
    <View style={styles.overview}>
      <View style={styles.stats}>
        <StatPanel label={t('home.visitsToday')} count={home.today?.count} />
        <StatPanel label={t('home.checkedIn')} count={home.today?.openCount} />
      </View>
      <ButtonRow buttons={actions.map((action) => ({ ...action, style: styles.action }))} />
      {home.mayDim && !isPhone && <Callout as="plain" text={t(`home.mayDim.${home.mayDim}`)} />}
      <DeviceWarnings />
      <RequestList />
    </View>
  );

  return (
    <Page fixed hasColumns title={home.club.name}>
      <View style={styles.columns}>
        {hasColumns && (
          <ScrollView style={styles.column} contentContainerStyle={PAGE_END}>
            {overview}
          </ScrollView>
        )}
        <RowList
          contentStyle={PAGE_END}
          style={styles.column}
          header={
            <>
              {!hasColumns && overview}
              <DayHeader {...home.day} />
            </>
          }
          list={home.visits}
          renderRow={(visit, first) => <VisitRow visit={visit} first={first} />}
          empty={
            <EmptyMessage
              icon="time-outline"
              as="plain"
              text={t(home.day.earlierDate ? 'home.noVisitsThen' : 'home.noVisits')}
            />
          }
        />
      </View>
      {dialog}
    </Page>
  );
}
