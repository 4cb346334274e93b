import { Children } from 'react';
import { View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { isWide } from './Page';

const useStyles = themedStyles((theme) => ({
  section: { padding: isWide(theme) ? GAP.large : GAP.base, gap: GAP.base },
  line: { flexDirection: isWide(theme) ? 'row' : 'column', gap: GAP.base },
  share: isWide(theme) ? { flex: 1 } : {},
}));

export function Section({ title, children }) {
  return (
    <Panel style={useStyles().section}>
      {title && (
        <AppText as="strong" heading={2}>
          {title}
        </AppText>
      )}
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
