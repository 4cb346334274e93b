import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CORNER, QR_COLORS } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { useTexts } from '../../hooks/useTexts';
import { Panel } from '../common/Panel';

const SIDE = 480;
const CODE_SIDE = 384;

const useStyles = stylesFromLook(({ fit }) => ({
  square: {
    width: fit(SIDE),
    height: fit(SIDE),
    padding: fit(24),
    gap: fit(24),
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: { backgroundColor: QR_COLORS.ground, borderRadius: CORNER.panel },
}));

/** The code for `url` on its white plate, or without one a panel of that size with the children. */
export function QrPanel({ url, children }) {
  const t = useTexts();
  const styles = useStyles();
  const { fit } = useLook();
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
        size={fit(CODE_SIDE)}
        color={QR_COLORS.ink}
        backgroundColor={QR_COLORS.ground}
      />
    </View>
  );
}
