import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { useOperatorTexts } from '../hooks/operator/useOperatorTexts';
import { selectServerUrl } from '../redux/slices/connection';
import { OperatorSignIn } from '../screens/operator/OperatorSignIn';
import { PairingCode } from '../screens/operator/PairingCode';
import { ServerAddress } from '../screens/operator/ServerAddress';
import { ThemedNavigation } from './ThemedNavigation';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  const t = useOperatorTexts();
  const hasServer = useSelector(selectServerUrl) !== null;
  return (
    <ThemedNavigation>
      <Stack.Navigator
        initialRouteName={hasServer ? 'OperatorSignIn' : 'ServerAddress'}
        screenOptions={{ headerShown: false, title: t('signIn.title') }}
      >
        <Stack.Screen name="OperatorSignIn" component={OperatorSignIn} />
        <Stack.Screen name="PairingCode" component={PairingCode} />
        <Stack.Screen name="ServerAddress" component={ServerAddress} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
