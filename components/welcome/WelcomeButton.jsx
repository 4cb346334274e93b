import { CORNER } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { KioskPressable } from '../common/KioskPressable';
import { raisedSurface } from '../common/Panel';

const useStyles = themedStyles((theme) => ({
  button: {
    ...raisedSurface(theme),
    borderRadius: theme.scale(CORNER.hero),
    borderWidth: 3,
    borderColor: theme.palette.fill,
    flexGrow: 3,
    flexBasis: theme.landscape ? 0 : 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.scale(12),
    padding: theme.scale(20),
  },
  main: { backgroundColor: theme.palette.fill },
  outlined: { backgroundColor: theme.palette.tones.brand.background },
  plain: { flexGrow: 2, borderWidth: 1, borderColor: theme.palette.border },
}));

/** One of welcome's two large buttons. At rest the main one is `outlined`, as a bright block would burn in. */
export function WelcomeButton({ label, icon, variant, onPress }) {
  const styles = useStyles();
  const { palette, scale } = useTheme();
  const color = { main: palette.onFill, outlined: palette.brand, plain: palette.text }[variant];
  return (
    <KioskPressable
      effect="harmless"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <AppIcon name={icon} size={scale(88)} color={color} />
      <AppText as="display" centred color={color}>
        {label}
      </AppText>
    </KioskPressable>
  );
}
