import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText, useTextSize } from './AppText';
import { tonedSurface } from './Panel';

const useStyles = themedStyles((theme) => ({
  brand: tonedSurface(theme, 'brand'),
  caution: tonedSurface(theme, 'caution'),
  danger: tonedSurface(theme, 'danger'),
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingHorizontal: GAP.base,
    paddingVertical: GAP.medium,
    borderRadius: CORNER.field,
  },
  text: { flexShrink: 1 },
}));

/** A message in a status tone. Screen readers say it as it appears, unless it is `quiet`. */
export function Callout({
  text,
  detail,
  tone = 'caution',
  icon = 'alert-circle',
  as = 'strong',
  quiet,
  style,
  children,
}) {
  const styles = useStyles();
  const color = useTheme().palette.tones[tone].text;
  const iconSize = useTextSize(as) * 1.15;
  useAnnouncement(!quiet && text);
  return (
    <View role={quiet ? undefined : 'alert'} style={[styles[tone], styles.callout, style]}>
      <AppIcon name={icon} size={iconSize} color={color} />
      <View style={styles.text}>
        <AppText as={as} color={color}>
          {text}
        </AppText>
        {detail && (
          <AppText as="smallDetail" color={color}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
