import { StyleSheet } from 'react-native';
import { GAP, MIN_TOUCH_SIZE } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { AppIcon } from '../common/AppIcon';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
  label: { flex: 1 },
});

export function Checkbox({ label, checked, onChange }) {
  const { palette } = useTheme();
  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.line}
    >
      <AppIcon name={checked ? 'checkbox' : 'square-outline'} size={28} color={palette.brand} />
      <AppText style={styles.label}>{label}</AppText>
    </AppPressable>
  );
}
