import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { watchForUpdate } from './services/device/appUpdate';
import { startCrashReports } from './services/device/crashReports';

startCrashReports();
preventAutoHideAsync();
watchForUpdate();
registerRootComponent(App);
