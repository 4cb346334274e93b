import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});

/** A button that shows only an icon. Its `label` is for screen readers. */
export function IconButton({ icon, label, disabled, onPress }) {
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <AppIcon name={icon} color={useTheme().palette.softText} />
    </AppPressable>
  );
}
