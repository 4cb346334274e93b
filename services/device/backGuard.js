import { BackHandler } from 'react-native';

/** Turns the system's Back into a call of `onBack`, until the returned function is called. */
export function interceptBack(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
