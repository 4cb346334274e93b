import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useClubToday } from '../../hooks/operator/useClubToday';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { amountText, dayText } from '../../utils/operatorText';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Panel } from '../common/Panel';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  takings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GAP.extraLarge,
    rowGap: GAP.small,
    padding: GAP.base,
  },
});

/** The title of the day's visits, the steps to other days, and the day's takings by method. */
export function DayHeader({ earlierDate, count, sales = [], onStep }) {
  const t = useOperatorTexts();
  const today = useClubToday();
  const day = earlierDate && dayText(t, earlierDate, today);
  const earlierTitle = count === undefined ? day : t('home.visitsOn', { day, count });
  return (
    <View>
      <View style={styles.bar}>
        <AppText as="strong" heading={2} style={styles.title}>
          {earlierDate ? earlierTitle : t('home.visits')}
        </AppText>
        <IconButton icon="chevron-back" label={t('home.previousDay')} onPress={() => onStep(-1)} />
        <IconButton
          icon="chevron-forward"
          label={t('home.nextDay')}
          disabled={!earlierDate}
          onPress={() => onStep(1)}
        />
      </View>
      {sales.length > 0 && (
        <Panel role="group" aria-label={t('home.takings')} style={styles.takings}>
          {sales.map((total) => (
            <View key={total.method + total.currency}>
              <AppText as="title" tabular>
                {amountText(t, total)}
              </AppText>
              <AppText as="note" soft>
                {t('home.sales', { method: t(`sale.methods.${total.method}`), count: total.count })}
              </AppText>
            </View>
          ))}
        </Panel>
      )}
    </View>
  );
}
