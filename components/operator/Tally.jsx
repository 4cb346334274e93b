import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useLook } from '../../hooks/useLook';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

const styles = StyleSheet.create({ tally: { flex: 1, padding: GAP.base, alignItems: 'center' } });

/** A count with its name. It is a dash until the count is known. */
export function Tally({ label, count = '–' }) {
  return (
    <Panel
      accessible
      role="group"
      aria-label={label}
      accessibilityValue={{ text: `${count}` }}
      style={styles.tally}
    >
      <Words as="count" centred color={useLook().palette.brand}>
        {count}
      </Words>
      <Words soft centred>
        {label}
      </Words>
    </Panel>
  );
}
