import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../constants/tokens';
import { stylesFromLook } from '../../hooks/useLook';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

/** Only one overlay is open at a time. */
export const OVERLAY_ID = 'overlay';

const useStyles = stylesFromLook(({ palette }) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.base },
  panel: { width: '100%', maxWidth: 480, flexShrink: 1, padding: GAP.wide, gap: GAP.base },
  tall: { height: 640 },
}));

/** A titled panel over the screen, for as long as it is mounted. */
export function Overlay({ title, tall, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.room, { marginTop: top, marginBottom: bottom }]}>
          <Panel id={OVERLAY_ID} style={[styles.panel, tall && styles.tall]}>
            <Words as="title" heading={2} numberOfLines={3}>
              {title}
            </Words>
            {children}
          </Panel>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
