import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Spinner } from '../../components/common/Spinner';
import { PinPad } from '../../components/pad/PinPad';
import { STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { useOperatorTexts } from '../../hooks/operator/useOperatorTexts';
import { usePinChoice } from '../../hooks/operator/usePinChoice';

const styles = StyleSheet.create({
  screen: { flex: 1 },
  spinner: { position: 'absolute', bottom: STATUS_PILLS_HEIGHT / 4, alignSelf: 'center' },
});

export function ChoosePin({ navigation }) {
  const t = useOperatorTexts();
  const { isRepeat, notice, saving, takePin } = usePinChoice();
  return (
    <SafeAreaView style={styles.screen}>
      <PinPad
        title={t(isRepeat ? 'pin.repeat' : 'pin.choose')}
        notice={notice}
        onComplete={takePin}
        onBack={navigation.goBack}
      />
      {saving && <Spinner style={styles.spinner} />}
    </SafeAreaView>
  );
}
