import { NavigationBar } from 'expo-navigation-bar';

/** Hides the navigation bar until the returned function is called. */
export function hideSystemBars() {
  NavigationBar.setHidden(true);
  return () => NavigationBar.setHidden(false);
}
