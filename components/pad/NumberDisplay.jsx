import { Platform, StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText, roleThatFits, textStyleOf } from '../common/AppText';
import { Panel } from '../common/Panel';
import { padColumnOf } from './PadLayout';

const ROLES = ['key', 'heading', 'subheading', 'label', 'smallDetail', 'note'];

const useStyles = themedStyles((theme) => ({
  display: {
    height: textStyleOf('key', theme).lineHeight + theme.scale(theme.landscape ? 52 : 24),
  },
  // Inside this box, a new digit does not make a browser lay out the rest of the screen again.
  inside: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    ...Platform.select({ web: { contain: 'strict' } }),
  },
}));

/** The box around a NumberText. It never changes size. */
export function NumberDisplay({ children }) {
  const styles = useStyles();
  return (
    <Panel aria-live="polite" style={styles.display}>
      <View style={styles.inside}>{children}</View>
    </Panel>
  );
}

/** The number so far, in the largest type that fits it on a line. */
export function NumberText({ number }) {
  const theme = useTheme();
  return (
    <AppText as={roleThatFits(ROLES, number.length, padColumnOf(theme), theme)} centred tabular>
      {number}
    </AppText>
  );
}
