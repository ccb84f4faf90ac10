import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showErrorToast } from '../components/base/toast';
import { useIsOnline } from './useIsOnline';
import { useTheme } from './useTheme';

/** Returns a pull-to-refresh control that runs `runSync`, unless the device is offline. */
export function useSyncRefreshControl(
  runSync: () => Promise<void>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    // `enabled` has no effect on iOS.
    if (isOnline) {
      setIsRefreshing(true);
      await runSync().catch(showErrorToast);
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      enabled={isOnline}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );
}
