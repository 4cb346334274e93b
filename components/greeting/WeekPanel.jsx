import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AfterPaint } from '../common/AfterPaint';
import { AppIcon } from '../common/AppIcon';
import { AppText, textStyleOf } from '../common/AppText';
import { Panel } from '../common/Panel';
import { GoalBar } from './GoalBar';

const useStyles = themedStyles((theme) => {
  const { scale, palette } = theme;
  const [disc, gap] = [scale(60), scale(8)];
  return {
    panel: { gap: scale(26) },
    praise: { flexDirection: 'row', alignItems: 'center', gap: scale(10) },
    praiseText: { flexShrink: 1 },
    // The days are half of the greeting's views, so they follow the name. Their room is kept for them.
    days: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      minHeight: disc + gap + textStyleOf('smallDetail', theme).lineHeight,
    },
    day: { alignItems: 'center', gap },
    disc: {
      width: disc,
      height: disc,
      borderRadius: CORNER.round,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.mutedFill,
    },
    visited: { backgroundColor: palette.fill },
  };
});

export function WeekPanel({ summary, praise, count, goal, days, style }) {
  const t = useTexts();
  const styles = useStyles();
  const { palette, scale } = useTheme();
  const visitedNames = days.filter(({ visited }) => visited).map(({ name }) => name);
  return (
    <Panel style={[style, styles.panel]}>
      <View>
        <AppText as="heading" tabular>
          {summary}
        </AppText>
        {praise && (
          <View style={styles.praise}>
            <AppIcon name="trophy" size={scale(30)} color={palette.brand} />
            <AppText as="label" color={palette.brand} style={styles.praiseText}>
              {praise}
            </AppText>
          </View>
        )}
      </View>
      <GoalBar count={count} goal={goal} label={summary} />
      <View
        accessible
        role="img"
        aria-label={t('greeting.visitedOn', { days: visitedNames.join(', ') })}
        style={styles.days}
      >
        <AfterPaint>
          {days.map(({ name, visited, today }) => (
            <View key={name} style={styles.day}>
              <View style={[styles.disc, visited && styles.visited]}>
                {visited && <AppIcon name="checkmark" size={scale(38)} color={palette.onFill} />}
              </View>
              <AppText as="smallDetail" soft={!today}>
                {name}
              </AppText>
            </View>
          ))}
        </AfterPaint>
      </View>
    </Panel>
  );
}
