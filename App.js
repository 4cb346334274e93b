import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './components/layout/CrashBoundary';
import { RootView } from './components/layout/RootView';
import { useStartUp } from './hooks/useStartUp';
import { RootNavigator } from './navigation/RootNavigator';
import { store } from './redux/store';

// TanStack Query must not retry, as the API client does that, and must not queue offline calls to
// send later. Its cache is dropped when a screen closes, so no member's data lingers.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 };

export default function App() {
  const [queries] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS } }),
  );
  if (!useStartUp()) return null;
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <QueryClientProvider client={queries}>
          <RootView>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
          </RootView>
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  );
}
