import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Glyph } from './Glyph';
import { tonedSurface } from './Panel';
import { useTextSize, Words } from './Words';

const useStyles = stylesFromLook((look) => ({
  brand: tonedSurface(look, 'brand'),
  caution: tonedSurface(look, 'caution'),
  danger: tonedSurface(look, 'danger'),
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.snug,
    paddingHorizontal: GAP.base,
    paddingVertical: GAP.snug,
    borderRadius: CORNER.field,
  },
  text: { flexShrink: 1 },
}));

/** A message in a status tone. Screen readers say it as it appears, unless it is `quiet`. */
export function Callout({
  text,
  tone = 'caution',
  icon = 'alert-circle',
  as = 'strong',
  quiet,
  style,
}) {
  const styles = useStyles();
  const { ink } = useLook().palette.tones[tone];
  const iconSize = useTextSize(as) * 1.15;
  useAnnouncement(!quiet && text);
  return (
    <View role={quiet ? undefined : 'alert'} style={[styles[tone], styles.callout, style]}>
      <Glyph name={icon} size={iconSize} color={ink} />
      <Words as={as} color={ink} style={styles.text}>
        {text}
      </Words>
    </View>
  );
}
