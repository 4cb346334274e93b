import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CORNER, QR_COLORS } from '../../constants/tokens';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Panel } from '../common/Panel';

const SIDE = 480;
const CODE_SIDE = 384;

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
  plate: { backgroundColor: QR_COLORS.background, borderRadius: CORNER.panel },
}));

/** The code for `url` on its white plate, or without one a panel of that size with the children. */
export function QrPanel({ url, children }) {
  const t = useTexts();
  const styles = useStyles();
  const { scale } = useTheme();
  if (!url) return <Panel style={styles.square}>{children}</Panel>;
  return (
    <View
      accessible
      role="img"
      aria-label={t('renewal.qrCode')}
      style={[styles.square, styles.plate]}
    >
      <QRCode
        value={url}
        size={scale(CODE_SIDE)}
        color={QR_COLORS.text}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}
