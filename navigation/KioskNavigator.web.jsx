import { Kiosk } from '../screens/kiosk/Kiosk';
import { LAZY_SCREENS } from './lazyScreens';

/** A browser has no use for the native stack's locks, and every key would be drawn through its layers. */
export const KioskNavigator = () => <Kiosk lazyScreens={LAZY_SCREENS} />;
