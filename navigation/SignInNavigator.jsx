import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useOperatorTexts } from '../hooks/operator/useOperatorTexts';
import { OperatorSignIn } from '../screens/operator/OperatorSignIn';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  const t = useOperatorTexts();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, title: t('signIn.title') }}>
      <Stack.Screen name="OperatorSignIn" component={OperatorSignIn} />
    </Stack.Navigator>
  );
}
