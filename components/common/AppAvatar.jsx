import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { initialOf } from '../../domain/names.js';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const useStyles = themedStyles(({ palette }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.tones.brand.background,
  },
}));

/** A disc that holds a name's initial, or an icon. */
export function AppAvatar({ name, icon, size = 44, style }) {
  const styles = useStyles();
  const color = useTheme().palette.brand;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, style]}>
      {icon ? (
        <AppIcon name={icon} size={size * 0.56} color={color} />
      ) : (
        <AppText
          as="strong"
          color={color}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initialOf(name)}
        </AppText>
      )}
    </View>
  );
}
