import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CORNER, QR_COLORS } from '../../constants/tokens';
import { useTexts } from '../../hooks/useTexts';

/** The rest of the plate is the margin that a camera needs. */
const CODE_SHARE = 0.8;

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: QR_COLORS.background,
    borderRadius: CORNER.panel,
  },
});

/** The code for `url`, on a plate that is white in both themes. */
export function QrCode({ url, side }) {
  const t = useTexts();
  return (
    <View
      accessible
      role="img"
      aria-label={t('renewal.qrCode')}
      style={[styles.plate, { width: side, height: side }]}
    >
      <QRCode
        value={url}
        size={Math.round(side * CODE_SHARE)}
        color={QR_COLORS.text}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}
