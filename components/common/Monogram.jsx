import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { initialOf } from '../../domain/names.js';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Glyph } from './Glyph';
import { Words } from './Words';

const useStyles = stylesFromLook(({ palette }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.tones.brand.ground,
  },
  solid: { backgroundColor: palette.brand },
}));

/** A disc that holds a name's initial, or an icon. */
export function Monogram({ name, icon, size = 44, solid, style }) {
  const styles = useStyles();
  const { palette } = useLook();
  const color = solid ? palette.onBrand : palette.brand;
  return (
    <View
      aria-hidden
      style={[styles.disc, solid && styles.solid, { width: size, height: size }, style]}
    >
      {icon ? (
        <Glyph name={icon} size={size * 0.56} color={color} />
      ) : (
        <Words as="strong" color={color} style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}>
          {initialOf(name)}
        </Words>
      )}
    </View>
  );
}
