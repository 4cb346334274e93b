// What welcome does not need. The web build fetches these as one file: code that two files shared
// would go into a third, which loads before the first screen.
export { PairingDialog } from '../components/devices/PairingDialog';
export { PinPrompt } from '../screens/kiosk/PinPrompt';
export { Renewal } from '../screens/kiosk/Renewal';
export { OperatorSignIn } from '../screens/operator/OperatorSignIn';
export { PairingCode } from '../screens/operator/PairingCode';
export { OperatorNavigator } from './OperatorNavigator';
export { SignInNavigator } from './SignInNavigator';
