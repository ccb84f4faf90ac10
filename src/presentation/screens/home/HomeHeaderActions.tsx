import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/base/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { useWallets } from '../../hooks/useWallets';

export function HomeHeaderActions(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useServices();
  const wallets = useWallets();
  const isOnline = useIsOnline();
  const { hideBalances } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      {wallets.length > 0 && (
        <>
          <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton
            icon="sync"
            label="Sync all wallets"
            isDisabled={!isOnline}
            isLoading={wallets.some(wallet => wallet.syncState === 'syncing')}
            onPress={() => sync.syncAll()}
          />
        </>
      )}
      <IconButton
        icon={hideBalances ? 'eye-off-outline' : 'eye-outline'}
        label={hideBalances ? 'Show balances' : 'Hide balances'}
        onPress={() => updatePreferences({ hideBalances: !hideBalances })}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
