import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { preloadScreens } from './navigation/lazyScreens';
import { watchForUpdate } from './services/device/appUpdate';
import { startCrashReports } from './services/device/crashReports';
// NetInfo must be configured before Bugsnag subscribes to it, or it would probe Google.
import './services/offline/reachability';

startCrashReports();
preventAutoHideAsync();
watchForUpdate(preloadScreens);
registerRootComponent(App);
