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
    flexGrow: 2,
    flexBasis: theme.landscape ? 0 : 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.scale(12),
    padding: theme.scale(20),
  },
  main: { flexGrow: 3, backgroundColor: theme.palette.brand, borderColor: theme.palette.brand },
}));

/** One of the welcome screen's two large buttons. */
export function WelcomeButton({ label, icon, main, onPress }) {
  const styles = useStyles();
  const { palette, scale } = useTheme();
  const color = main ? palette.onBrand : palette.text;
  return (
    <KioskPressable
      effect="harmless"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, main && styles.main]}
    >
      <AppIcon name={icon} size={scale(88)} color={color} />
      <AppText as="display" centred color={color}>
        {label}
      </AppText>
    </KioskPressable>
  );
}
