import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';
import { Glyph } from '../common/Glyph';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { GoalBar } from './GoalBar';

const useStyles = stylesFromLook(({ fit, palette }) => ({
  panel: { gap: fit(26) },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: fit(8) },
  disc: {
    width: fit(60),
    height: fit(60),
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.well,
  },
  visited: { backgroundColor: palette.brand },
}));

export function WeekPanel({ summary, count, goal, days, style }) {
  const t = useTexts();
  const styles = useStyles();
  const { palette, fit } = useLook();
  const visitedNames = days.filter(({ visited }) => visited).map(({ name }) => name);
  return (
    <Panel style={[style, styles.panel]}>
      <Words as="prompt" figures>
        {summary}
      </Words>
      <GoalBar count={count} goal={goal} label={summary} />
      <View
        accessible
        role="img"
        aria-label={t('greeting.visitedOn', { days: visitedNames.join(', ') })}
        style={styles.days}
      >
        {days.map(({ name, visited, today }) => (
          <View key={name} style={styles.day}>
            <View style={[styles.disc, visited && styles.visited]}>
              {visited && <Glyph name="checkmark" size={fit(38)} color={palette.onBrand} />}
            </View>
            <Words as="tick" soft={!today}>
              {name}
            </Words>
          </View>
        ))}
      </View>
    </Panel>
  );
}
