import { useState } from 'react';
import { View } from 'react-native';
import { BackButton } from '../../components/common/BackButton';
import { Callout } from '../../components/common/Callout';
import { Words } from '../../components/common/Words';
import { NameGrid } from '../../components/roster/NameGrid';
import { GAP, PILL_ROOM } from '../../constants/tokens';
import { useRoster } from '../../hooks/kiosk/useRoster';
import { stylesFromLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';

const useStyles = stylesFromLook(({ fit, landscape }) => ({
  screen: { flex: 1, paddingTop: GAP.wide, paddingBottom: PILL_ROOM, gap: fit(14) },
  header: {
    paddingHorizontal: GAP.wide,
    gap: GAP.tight,
    ...(landscape && { flexDirection: 'row' }),
  },
  side: {
    alignItems: 'flex-start',
    ...(landscape && { flexGrow: 1, flexBasis: 0, minWidth: 'auto' }),
  },
  titles: { flexShrink: 1 },
  names: { flex: 1, paddingHorizontal: fit(36) },
  notice: { alignSelf: 'center' },
}));

/** The list of who is checked in. */
export function Roster({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { visits, signOut, failed } = useRoster(flow);
  const [height, setHeight] = useState(Infinity);
  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.side}>
          <BackButton onPress={flow.goHome} />
        </View>
        <View style={styles.titles}>
          <Words as="prompt" heading={1} centred>
            {t('roster.title')}
          </Words>
          <Words as="aside" soft centred>
            {visits.length > 0 ? t('roster.count', { count: visits.length }) : ' '}
          </Words>
        </View>
        <View style={styles.side} />
      </View>
      <View
        style={styles.names}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <NameGrid visits={visits} height={height} onPick={signOut} />
      </View>
      {failed && <Callout as="cue" text={t('notice.trouble')} style={styles.notice} />}
    </View>
  );
}
