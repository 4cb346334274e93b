import { CORNER } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Glyph } from '../common/Glyph';
import { raisedSurface } from '../common/Panel';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

const useStyles = stylesFromLook((look) => ({
  door: {
    ...raisedSurface(look),
    borderRadius: look.fit(CORNER.hero),
    flexGrow: 2,
    flexBasis: look.landscape ? 0 : 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: look.fit(12),
    padding: look.fit(20),
  },
  main: { flexGrow: 3, backgroundColor: look.palette.brand, borderColor: look.palette.brand },
}));

/** One of the welcome screen's two large buttons. */
export function Door({ label, icon, main, onPress }) {
  const styles = useStyles();
  const { palette, fit } = useLook();
  const color = main ? palette.onBrand : palette.ink;
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.door, main && styles.main]}>
      <Glyph name={icon} size={fit(88)} color={color} />
      <Words as="display" centred color={color}>
        {label}
      </Words>
    </Tappable>
  );
}
