import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './components/ui';
import { useIsAppActive } from './hooks/useIsAppActive';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime, type Runtime } from './runtime/createRuntime';
import { FailureScreen } from './screens/FailureScreen';
import { type AppServices, ServicesContext, useServices } from './services';
import { createStylesHook, useIsDark } from './theme';

/** Renders nothing until the stored state is loaded, so that Unlock never flashes. */
function RuntimeLoader({ onLoaded }: { onLoaded(runtime: Runtime): void }): null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    createRuntime(services).then(onLoaded, showBoundary);
  }, [services, onLoaded, showBoundary]);
  return null;
}

function LoadedApp({ runtime }: { runtime: Runtime }): ReactElement {
  const isAppActive = useIsAppActive();
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <RootNavigator />
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const styles = useStyles();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <ErrorBoundary
          FallbackComponent={FailureScreen}
          onError={(error) => services.crashReporter.captureError(error)}
        >
          {runtime ? (
            <LoadedApp runtime={runtime} />
          ) : (
            <RuntimeLoader onLoaded={setRuntime} />
          )}
        </ErrorBoundary>
        <ToastHost />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
