import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';

const styles = StyleSheet.create({ panel: { flex: 1, padding: GAP.base, alignItems: 'center' } });

/** A count with its name. It is a dash until the count is known. */
export function StatPanel({ label, count = '–' }) {
  return (
    <Panel
      accessible
      role="group"
      aria-label={label}
      accessibilityValue={{ text: `${count}` }}
      style={styles.panel}
    >
      <AppText as="count" centred color={useTheme().palette.brand}>
        {count}
      </AppText>
      <AppText soft centred>
        {label}
      </AppText>
    </Panel>
  );
}
