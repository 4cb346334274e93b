import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from '../locales/operator';
import { OperatorSignIn } from '../screens/operator/OperatorSignIn';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, title: t('signIn.title') }}>
      <Stack.Screen name="OperatorSignIn" component={OperatorSignIn} />
    </Stack.Navigator>
  );
}
