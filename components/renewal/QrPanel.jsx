import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Panel } from '../common/Panel';
import { QrCode } from '../common/QrCode';

const SIDE = 480;

const useStyles = themedStyles(({ scale }) => ({
  square: {
    width: scale(SIDE),
    height: scale(SIDE),
    padding: scale(24),
    gap: scale(24),
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

/** The code for `url`, or without one a panel of that size with the children. */
export function QrPanel({ url, children }) {
  const styles = useStyles();
  const { scale } = useTheme();
  if (!url) return <Panel style={styles.square}>{children}</Panel>;
  return <QrCode url={url} side={scale(SIDE)} />;
}
