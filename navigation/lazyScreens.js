import { preloadAnimations } from '../components/common/AnimatedView';
import { lazyComponent } from '../components/common/lazyComponent';
import { preloadLongList } from '../components/roster/NameGrid';

const later = (name) => lazyComponent(() => import('./laterScreens'), name);

export const LAZY_SCREENS = {
  OperatorNavigator: later('OperatorNavigator'),
  OperatorSignIn: later('OperatorSignIn'),
  PairingCode: later('PairingCode'),
  PairingDialog: later('PairingDialog'),
  PinPrompt: later('PinPrompt'),
  Renewal: later('Renewal'),
  SignInNavigator: later('SignInNavigator'),
};

export const preloadScreens = () =>
  Promise.all([
    preloadAnimations(),
    preloadLongList(),
    ...Object.values(LAZY_SCREENS).map(({ preload }) => preload()),
  ]);
