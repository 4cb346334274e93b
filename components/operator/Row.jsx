import { View } from 'react-native';
import { CORNER, GAP, THUMB_SIZE } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Glyph } from '../common/Glyph';
import { Monogram } from '../common/Monogram';
import { tonedSurface } from '../common/Panel';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

const useStyles = stylesFromLook((look) => ({
  brand: tonedSurface(look, 'brand'),
  caution: tonedSurface(look, 'caution'),
  row: {
    minHeight: THUMB_SIZE + GAP.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.snug,
    paddingVertical: GAP.snug,
  },
  divided: { borderTopWidth: 1, borderColor: look.palette.hairline },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.hair },
  texts: { flexGrow: 1, flexShrink: 1 },
  tag: {
    backgroundColor: look.palette.well,
    borderRadius: CORNER.round,
    paddingHorizontal: GAP.snug,
    paddingVertical: GAP.hair,
  },
}));

/** One line of a list. `tag` is `{text, tone}`; with `onPress` the whole line is a button. */
export function Row({ title, detail, monogram, tag, icon, first, onPress, ...rest }) {
  const styles = useStyles();
  const { palette } = useLook();
  const Line = onPress ? Tappable : View;
  return (
    <Line style={[styles.row, !first && styles.divided]} {...(onPress && { onPress })} {...rest}>
      {monogram && <Monogram name={title} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Words as="strong" numberOfLines={2}>
            {title}
          </Words>
          {detail && (
            <Words as="note" soft>
              {detail}
            </Words>
          )}
        </View>
        {tag && (
          <View style={[styles.tag, styles[tag.tone]]}>
            <Words as="note" soft color={palette.tones[tag.tone]?.ink}>
              {tag.text}
            </Words>
          </View>
        )}
      </View>
      {icon && <Glyph name={icon} color={palette.softInk} />}
    </Line>
  );
}
