import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { entries } from './fakeKeychain';
import { setConnected } from './fakeNetInfo';

setUpTests();

// Each test starts on a new tablet.
beforeEach(async () => {
  // Not sooner: a screen must unmount on the clock that it set its timers on.
  jest.useRealTimers();
  entries.clear();
  setConnected(true);
  await AsyncStorage.clear();
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
});

afterAll(() => jest.useRealTimers());
