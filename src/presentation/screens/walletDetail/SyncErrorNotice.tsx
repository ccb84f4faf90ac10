import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ErrorCode } from '../../../core/domain/errors/AppError';
import type { Wallet } from '../../../core/domain/wallet/types';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import type { NoticeAction } from '../../components/base/Notice';
import { showErrorToast } from '../../components/base/toast';
import { describeErrorRecord } from '../../errors/describeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

type Remedy = 'retry' | 'accept_tip' | 'choose_server' | 'review_certificate' | 'open_source';

const DEFAULT_REMEDIES: readonly Remedy[] = ['retry', 'open_source'];

const REMEDIES_BY_CODE: Partial<Record<ErrorCode, readonly Remedy[]>> = {
  source_missing: ['choose_server'],
  network_mismatch: ['choose_server'],
  certificate_untrusted: ['review_certificate'],
  certificate_changed: ['review_certificate'],
  server_behind: ['retry', 'accept_tip', 'open_source'],
  address_limit_reached: [],
  unexpected: ['retry'],
};

/** Renders nothing unless the wallet's last sync failed. */
export function SyncErrorNotice({ wallet }: { readonly wallet: Wallet }): ReactElement | null {
  const navigation = useNavigation();
  const { sync } = useServices();
  const isOnline = useIsOnline();
  const { id, syncState, syncError } = wallet;
  if (syncState !== 'error' || syncError === null) {
    return null;
  }

  const openSourceSettings = (): void => navigation.navigate('SourceSettings');
  const actions: Record<Remedy, NoticeAction & { readonly needsNetwork?: boolean }> = {
    retry: { label: 'Try again', needsNetwork: true, onPress: () => sync.syncWallet(id) },
    accept_tip: {
      label: 'Use this server anyway',
      needsNetwork: true,
      onPress: () => sync.acceptServerTip(id).catch(showErrorToast),
    },
    choose_server: { label: 'Choose a server', onPress: openSourceSettings },
    review_certificate: { label: 'Review certificate', onPress: openSourceSettings },
    open_source: { label: 'Blockchain source', onPress: openSourceSettings },
  };

  return (
    <ErrorNotice
      error={describeErrorRecord(syncError)}
      actions={(REMEDIES_BY_CODE[syncError.code] ?? DEFAULT_REMEDIES)
        .map(remedy => actions[remedy])
        .filter(action => isOnline || !action.needsNetwork)}
    />
  );
}
