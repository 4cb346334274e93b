import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../constants/tokens';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';

/** Only one overlay is open at a time. */
export const DIALOG_ID = 'dialog';

const useStyles = themedStyles(({ palette }) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.base },
  panel: { width: '100%', maxWidth: 480, flexShrink: 1, padding: GAP.large, gap: GAP.base },
  tall: { height: 640 },
}));

/** A titled panel over the screen, for as long as it is mounted. */
export function Dialog({ title, tall, onClose, children }) {
  const styles = useStyles();
  const { language } = useTexts();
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
          <Panel id={DIALOG_ID} lang={language} style={[styles.panel, tall && styles.tall]}>
            <AppText as="title" heading={2} numberOfLines={3}>
              {title}
            </AppText>
            {children}
          </Panel>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
