import { Children } from 'react';
import { View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { stylesFromLook } from '../../hooks/useLook';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { isRoomy } from './Page';

const useStyles = stylesFromLook((look) => ({
  section: { padding: isRoomy(look) ? GAP.wide : GAP.base, gap: GAP.base },
  line: { flexDirection: isRoomy(look) ? 'row' : 'column', gap: GAP.base },
  share: isRoomy(look) ? { flex: 1 } : {},
}));

export function Section({ title, children }) {
  return (
    <Panel style={useStyles().section}>
      <Words as="strong" heading={2}>
        {title}
      </Words>
      {children}
    </Panel>
  );
}

/** Equal columns on a tablet, and one under another on a phone. */
export function SideBySide({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {Children.map(children, (child) => (
        <View style={styles.share}>{child}</View>
      ))}
    </View>
  );
}
