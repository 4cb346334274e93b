import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from './components/frame/AppFrame';
import { CrashNet } from './components/frame/CrashNet';
import { useStartUp } from './hooks/useStartUp';
import { RootNavigator } from './navigation/RootNavigator';
import { store } from './redux/store';

// Only the API client retries, and nothing is held back to be sent on reconnect.
// What a screen fetched or sent is dropped when the screen goes.
const AT_ONCE = { networkMode: 'always', retry: false, gcTime: 0 };

export default function App() {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: AT_ONCE, mutations: AT_ONCE } }),
  );
  if (!useStartUp()) return null;
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <QueryClientProvider client={queries}>
          <AppFrame>
            <CrashNet>
              <RootNavigator />
            </CrashNet>
          </AppFrame>
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  );
}
