import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { ToastHost } from '../presentation/components/base/ToastHost';
import { useTheme } from '../presentation/hooks/useTheme';
import { LockScreen } from '../presentation/screens/lock/LockScreen';
import { SessionContext, type Session } from '../presentation/store/session';
import { startConnectionPolicy } from './connectionPolicy';
import { createNavigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';

/** While the app is locked, no screen, modal or toast is mounted. Only the routes are kept. */
export function SessionRoot({ session }: { readonly session: Session }): ReactElement {
  const { services, store, queryClient } = session;
  const { sync, lock, device } = services;
  const theme = useTheme();
  const navigationState = useRef<NavigationState | undefined>(undefined);
  const isLocked = useSyncExternalStore(
    useCallback((listener: () => void) => lock.subscribe(listener), [lock]),
    () => lock.isLocked(),
  );

  // An effect runs after the first render, so cached rows are requested before any sync starts.
  useEffect(
    () => startConnectionPolicy({ sync, lock, appLifecycle: device.appLifecycle, store }),
    [sync, lock, device, store],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        {isLocked ? (
          <LockScreen />
        ) : (
          <>
            <NavigationContainer
              theme={createNavigationTheme(theme)}
              initialState={navigationState.current}
              onStateChange={state => {
                navigationState.current = state;
              }}
            >
              <RootNavigator />
            </NavigationContainer>
            <ToastHost />
          </>
        )}
      </QueryClientProvider>
    </SessionContext>
  );
}
