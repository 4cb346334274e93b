import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { Page } from '../../components/operator/Page';
import { RowList } from '../../components/operator/RowList';
import { SideBySide } from '../../components/operator/Section';
import { StatPanel } from '../../components/operator/StatPanel';
import { GAP } from '../../constants/tokens';
import { useOperatorHome } from '../../hooks/operator/useOperatorHome';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { fullName, visitRow } from '../../utils/operatorText';

const styles = StyleSheet.create({
  header: { gap: GAP.base, paddingBottom: GAP.small },
  stats: { flexDirection: 'row', gap: GAP.base },
  action: { minHeight: 64 },
  listTitle: { marginTop: GAP.medium },
});

export function OperatorHome() {
  const t = useOperatorTexts();
  const home = useOperatorHome();
  // In a browser a covered screen stays in the page, and its names with it.
  if (!home.isShowing && Platform.OS === 'web') return null;

  const header = (
    <View style={styles.header}>
      <View style={styles.stats}>
        <StatPanel label={t('home.visitsToday')} count={home.today?.count} />
        <StatPanel label={t('home.checkedIn')} count={home.today?.openCount} />
      </View>
      <SideBySide>
        <Button
          variant="plain"
          icon="people-outline"
          label={t('home.members')}
          onPress={home.openMembers}
          style={styles.action}
        />
        <Button
          variant="plain"
          icon="settings-outline"
          label={t('home.settings')}
          onPress={home.openSettings}
          style={styles.action}
        />
        <Button
          icon="tablet-landscape-outline"
          label={t('home.startKiosk')}
          busy={home.starting}
          onPress={home.startKiosk}
          style={styles.action}
        />
      </SideBySide>
      {home.mayDim && <Callout as="plain" text={t(`home.mayDim.${home.mayDim}`)} />}
      <AppText as="strong" heading={2} style={styles.listTitle}>
        {t('home.visits')}
      </AppText>
    </View>
  );

  return (
    <Page fixed title={home.club.name}>
      <RowList
        header={header}
        list={home.visits}
        rowOf={(visit) => ({
          avatar: true,
          title: fullName(t, visit),
          ...visitRow(t, visit, home.club.timeZone),
        })}
        empty={<EmptyMessage icon="time-outline" as="plain" text={t('home.noVisits')} />}
      />
    </Page>
  );
}
