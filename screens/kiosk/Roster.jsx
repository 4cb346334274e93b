import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BackButton } from '../../components/common/BackButton';
import { Callout } from '../../components/common/Callout';
import { statusPillsHeightOf } from '../../components/layout/StatusPills';
import { NameGrid } from '../../components/roster/NameGrid';
import { GAP } from '../../constants/tokens';
import { useRoster } from '../../hooks/kiosk/useRoster';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';

const useStyles = themedStyles((theme) => ({
  screen: {
    flex: 1,
    paddingTop: GAP.large,
    paddingBottom: statusPillsHeightOf(theme),
    gap: theme.scale(14),
  },
  header: {
    paddingHorizontal: GAP.large,
    gap: GAP.small,
    ...(theme.landscape && { flexDirection: 'row' }),
  },
  side: {
    alignItems: 'flex-start',
    ...(theme.landscape && { flexGrow: 1, flexBasis: 0, minWidth: 'auto' }),
  },
  titles: { flexShrink: 1 },
  names: { flex: 1, paddingHorizontal: theme.scale(36) },
  notice: { alignSelf: 'center' },
}));

/** The list of who is checked in. */
export function Roster({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { visits, signOut, failed } = useRoster(flow);
  const [height, setHeight] = useState(useTheme().height);
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.side}>
          <BackButton onPress={flow.goBack} />
        </View>
        <View style={styles.titles}>
          <AppText as="heading" heading={1} centred>
            {t('roster.title')}
          </AppText>
          <AppText as="detail" soft centred>
            {visits.length > 0 ? t('roster.count', { count: visits.length }) : ' '}
          </AppText>
        </View>
        <View style={styles.side} />
      </View>
      <View
        style={styles.names}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <NameGrid visits={visits} height={height} onPick={signOut} />
      </View>
      {failed && <Callout as="label" text={t('notice.trouble')} style={styles.notice} />}
    </View>
  );
}
