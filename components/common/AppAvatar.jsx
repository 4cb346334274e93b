import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { initialOf } from '../../domain/names.js';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const useStyles = themedStyles(({ palette }, size) => ({
  disc: {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.tones.brand.background,
  },
  initial: { color: palette.brand, fontSize: size * 0.42, lineHeight: size * 0.6 },
}));

/** A disc that holds a name's initial, or an icon. */
export function AppAvatar({ name, icon, size = 44, style }) {
  const styles = useStyles(size);
  const color = useTheme().palette.brand;
  return (
    <View aria-hidden style={[styles.disc, style]}>
      {icon ? (
        <AppIcon name={icon} size={size * 0.56} color={color} />
      ) : (
        <AppText as="strong" style={styles.initial}>
          {initialOf(name)}
        </AppText>
      )}
    </View>
  );
}
