import { View } from 'react-native';
import { CORNER, GAP, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppAvatar } from '../common/AppAvatar';
import { AppIcon } from '../common/AppIcon';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { tonedSurface } from '../common/Panel';

const useStyles = themedStyles((theme) => ({
  brand: tonedSurface(theme, 'brand'),
  caution: tonedSurface(theme, 'caution'),
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.tiny },
  line: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + GAP.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingVertical: GAP.medium,
  },
  divided: { borderTopWidth: 1, borderColor: theme.palette.border },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.tiny },
  action: { paddingHorizontal: GAP.medium },
  texts: { flexGrow: 1, flexShrink: 1 },
  tag: {
    backgroundColor: theme.palette.mutedFill,
    borderRadius: CORNER.round,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.tiny,
  },
}));

/** One line of a list. `tag` is `{text, tone}`; with `onPress` all but its `actions` is a button. */
export function Row({ title, detail, avatar, tag, icon, first, actions, onPress }) {
  const styles = useStyles();
  const { palette } = useTheme();
  const Line = onPress ? AppPressable : View;
  return (
    <View style={[styles.row, !first && styles.divided]}>
      <Line style={styles.line} {...(onPress && { onPress })}>
        {avatar && <AppAvatar name={title} />}
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText as="strong" numberOfLines={2}>
              {title}
            </AppText>
            {detail && (
              <AppText as="note" soft>
                {detail}
              </AppText>
            )}
          </View>
          {tag && (
            <View style={[styles.tag, styles[tag.tone]]}>
              <AppText as="note" soft color={palette.tones[tag.tone]?.text}>
                {tag.text}
              </AppText>
            </View>
          )}
        </View>
        {icon && <AppIcon name={icon} color={palette.softText} />}
      </Line>
      {actions}
    </View>
  );
}

/** One of a row's `actions`. A screen reader hears its `subject` too, as every row has the same. */
export function RowAction({ label, subject, ...button }) {
  const t = useOperatorTexts();
  return (
    <Button
      variant="bare"
      label={label}
      aria-label={t('actionOn', { action: label, subject })}
      style={useStyles().action}
      {...button}
    />
  );
}
