import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import CrashNotice from './src/components/common/CrashNotice';
import Themed from './src/components/layout/Themed';
import { RuntimeContext } from './src/hooks/useRuntime';
import Start from './src/navigation/Start';

export default function App({ runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <Themed>
                <ErrorBoundary FallbackComponent={CrashNotice}>
                  <Start />
                </ErrorBoundary>
              </Themed>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
