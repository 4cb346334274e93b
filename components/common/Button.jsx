import { CORNER, GAP, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText, useTextSize } from './AppText';
import { KioskPressable } from './KioskPressable';
import { raisedSurface, tonedSurface } from './Panel';
import { Spinner } from './Spinner';

const useStyles = themedStyles((theme) => ({
  main: { backgroundColor: theme.palette.fill },
  plain: raisedSurface(theme),
  tinted: { ...tonedSurface(theme, 'brand'), borderColor: theme.palette.brand },
  danger: tonedSurface(theme, 'danger'),
  bare: {},
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
    borderRadius: CORNER.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.medium,
  },
  pill: {
    borderRadius: CORNER.round,
    minHeight: Math.max(theme.scale(64), MIN_TOUCH_SIZE),
    paddingHorizontal: theme.scale(30),
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));

const textColorOf = (variant, { onFill, text, brand, tones }) =>
  ({ main: onFill, plain: text, tinted: brand, danger: tones.danger.text, bare: brand })[variant];

/** Tells screen readers whether one of a set is the choice. */
export const chosenState = (chosen) => ({
  'aria-pressed': chosen,
  accessibilityState: { selected: chosen },
});

/**
 * `variant` is 'main', 'plain', 'tinted', 'danger' or 'bare'. A `pill` is the kiosk's round button, and
 * `chosen` says whether one of a set is the choice. While `busy` it ignores presses, and shows a
 * spinner if that lasts. With an `effect` it is a KioskPressable.
 */
export function Button({
  label,
  onPress,
  variant: usual = 'main',
  pill,
  as = pill ? 'label' : 'strong',
  effect = pill ? 'navigates' : undefined,
  icon,
  chosen,
  busy = false,
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles();
  const variant = chosen ? 'tinted' : usual;
  const color = textColorOf(variant, useTheme().palette);
  const iconSize = useTextSize(as) * 1.15;
  const Pressable = effect ? KioskPressable : AppPressable;
  return (
    <Pressable
      effect={effect}
      aria-label={label}
      aria-busy={busy}
      {...(chosen !== undefined && chosenState(chosen))}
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
      {icon && <AppIcon name={icon} size={iconSize} color={color} />}
      <AppText as={as} centred color={color} style={styles.label}>
        {label}
      </AppText>
      {busy && <Spinner color={color} size="small" />}
    </Pressable>
  );
}
