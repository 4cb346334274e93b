import { lazyScreen } from '../components/common/lazyScreen';

const later = (name) => lazyScreen(() => import('./laterScreens'), name);

export const LAZY_SCREENS = {
  OperatorNavigator: later('OperatorNavigator'),
  OperatorSignIn: later('OperatorSignIn'),
  PairingCode: later('PairingCode'),
  PairingDialog: later('PairingDialog'),
  Renewal: later('Renewal'),
  SignInNavigator: later('SignInNavigator'),
};

export const preloadScreens = () => Object.values(LAZY_SCREENS).forEach(({ preload }) => preload());
