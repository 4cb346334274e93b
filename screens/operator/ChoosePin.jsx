import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Spinner } from '../../components/common/Spinner';
import { PinPad } from '../../components/pad/PinPad';
import { STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { usePinChoice } from '../../hooks/operator/usePinChoice';
import { lockKiosk } from '../../services/kioskLock';

const styles = StyleSheet.create({
  screen: { flex: 1 },
  spinner: { position: 'absolute', bottom: STATUS_PILLS_HEIGHT / 4, alignSelf: 'center' },
});

/**
 * A club's first PIN leads on to the kiosk, or to the route's `next` screen. One that replaces a
 * forgotten PIN has no screen behind it, so Back leads on too.
 */
export function ChoosePin({ navigation, route }) {
  const t = useOperatorTexts();
  const next = route.params?.next;
  const goOn = () => (next ? navigation.replace(next) : lockKiosk());
  const { isRepeat, notice, saving, takePin } = usePinChoice(goOn);
  return (
    <SafeAreaView style={styles.screen}>
      <PinPad
        title={t(isRepeat ? 'pin.repeat' : 'pin.choose')}
        notice={notice}
        onComplete={takePin}
        onBack={navigation.canGoBack() ? navigation.goBack : goOn}
      />
      {saving && <Spinner style={styles.spinner} />}
    </SafeAreaView>
  );
}
