import { Children } from 'react';
import { View } from 'react-native';
import { GAP } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

/** Whether the screen, at the system's text size, has room for two columns of panels. */
export const fitsColumns = ({ width, textScale }) => width / textScale >= 940;

const useStyles = themedStyles((theme) => ({
  columns: fitsColumns(theme) ? { flexDirection: 'row', gap: GAP.large } : { gap: GAP.base },
  column: { gap: GAP.base, ...(fitsColumns(theme) && { flex: 1 }) },
}));

/** Each child is a column on a tablet that lies on its side, and otherwise they stand one under another. */
export function Columns({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}
