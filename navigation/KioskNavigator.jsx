import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Kiosk } from '../screens/kiosk/Kiosk';
import { LAZY_SCREENS } from './lazyScreens';
import { ThemedNavigation } from './ThemedNavigation';

const Stack = createNativeStackNavigator();

const LOCKED = {
  headerShown: false,
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  animation: 'none',
};

/** One route, so there is no stack to grow or to go back through. */
export function KioskNavigator() {
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={LOCKED}>
        <Stack.Screen name="Kiosk">{() => <Kiosk lazyScreens={LAZY_SCREENS} />}</Stack.Screen>
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
