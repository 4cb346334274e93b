import { CORNER, GAP, THUMB_SIZE } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { Glyph } from './Glyph';
import { raisedSurface, tonedSurface } from './Panel';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { useTextSize, Words } from './Words';

const useStyles = stylesFromLook((look) => ({
  main: { backgroundColor: look.palette.brand },
  plain: raisedSurface(look),
  chosen: { ...tonedSurface(look, 'brand'), borderColor: look.palette.brand },
  danger: tonedSurface(look, 'danger'),
  bare: {},
  button: {
    minHeight: THUMB_SIZE,
    paddingHorizontal: GAP.wide,
    paddingVertical: GAP.tight,
    borderRadius: CORNER.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.snug,
  },
  pill: {
    borderRadius: CORNER.round,
    minHeight: Math.max(look.fit(64), THUMB_SIZE),
    paddingHorizontal: look.fit(30),
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));

const inkOf = (variant, { onBrand, ink, brand, tones }) =>
  ({ main: onBrand, plain: ink, chosen: brand, danger: tones.danger.ink, bare: brand })[variant];

/**
 * `variant` is 'main', 'plain', 'chosen', 'danger' or 'bare'. A `pill` is the kiosk's larger,
 * round button. While `busy` it ignores presses, and shows a spinner if that lasts.
 */
export function Button({
  label,
  onPress,
  variant = 'main',
  pill,
  as = pill ? 'cue' : 'strong',
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles();
  const color = inkOf(variant, useLook().palette);
  const iconSize = useTextSize(as) * 1.15;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles[variant],
        styles.button,
        pill && styles.pill,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {icon && <Glyph name={icon} size={iconSize} color={color} />}
      <Words as={as} centred color={color} style={styles.label}>
        {label}
      </Words>
      {busy && <Spinner color={color} size="small" />}
    </Tappable>
  );
}
