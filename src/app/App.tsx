import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ChainSourceConnector } from '../core/application/ports/chainSource';
import type { DeviceServices } from '../core/application/ports/deviceServices';
import { useTheme } from '../presentation/hooks/useTheme';
import { WipeContext } from '../presentation/hooks/useWipe';
import { ErrorBoundary } from '../presentation/screens/startup/ErrorBoundary';
import { LaunchScreen } from '../presentation/screens/startup/LaunchScreen';
import { StartupFailureScreen } from '../presentation/screens/startup/StartupFailureScreen';
import { WipeFailureScreen } from '../presentation/screens/startup/WipeFailureScreen';
import { SessionController } from './SessionController';
import { SessionRoot } from './SessionRoot';

interface AppProps {
  readonly deviceServices: DeviceServices;
  /** Replaces the Electrum client. */
  readonly chainSourceConnector?: ChainSourceConnector;
}

/** Both props are read once, on mount. */
export function App({ deviceServices, chainSourceConnector }: AppProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [controller] = useState(
    () => new SessionController({ device: deviceServices, chainSourceConnector }),
  );

  useEffect(() => {
    void controller.open();
    return () => {
      void controller.close();
    };
  }, [controller]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary>
          <WipeContext value={() => controller.wipe()}>
            <AppContent controller={controller} />
          </WipeContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ controller }: { readonly controller: SessionController }): ReactElement {
  const state = useStore(controller.state);
  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'open':
      return <SessionRoot session={state.session} />;
    case 'open_failed':
      return (
        <StartupFailureScreen
          error={state.error}
          failureCount={state.failureCount}
          onRetry={() => controller.open()}
        />
      );
    case 'wipe_failed':
      return <WipeFailureScreen />;
  }
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
