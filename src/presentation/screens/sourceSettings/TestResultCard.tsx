import type { ReactElement } from 'react';
import type { SourceTestResult } from '../../../core/application/source/SourceService';
import { formatInteger } from '../../../shared/format/number';
import { DetailRow } from '../../components/base/DetailRow';
import { Icon } from '../../components/base/Icon';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Notice } from '../../components/base/Notice';
import { useWallets } from '../../hooks/useWallets';
import { describeTipAge } from '../../text/sourceTexts';

export function TestResultCard({ result }: { readonly result: SourceTestResult }): ReactElement {
  const { config, tipHeight, staleTipHours, roundTripMs, blockchain } = result;
  const hasOtherNetworkWallet = useWallets().some(wallet => wallet.network !== blockchain?.network);
  return (
    <>
      <ListCard aria-live="polite">
        <ListRow
          leading={<Icon name="check-circle" size={22} tone="success" />}
          title={config.proxy === null ? 'Connected' : 'Connected through Tor'}
          titleTone="success"
        />
        <DetailRow label="Tip height" value={formatInteger(tipHeight)} />
        <DetailRow label="Round trip" value={`${formatInteger(roundTripMs)} ms`} />
        <DetailRow label="Network" value={blockchain?.name ?? 'Unknown'} />
      </ListCard>
      {staleTipHours !== null && (
        <Notice
          tone="warn"
          icon="clock-alert-outline"
          title={`Its latest block is ${describeTipAge(staleTipHours)}`}
          message="The server may still be catching up, so recent payments could be missing."
        />
      )}
      {blockchain === null && (
        <Notice tone="high" title="This is not a Bitcoin server" message="Choose another server." />
      )}
      {blockchain !== null && hasOtherNetworkWallet && (
        <Notice
          tone="warn"
          title={`This server is on ${blockchain.name}`}
          message="Your wallets on the other network will not sync with it."
        />
      )}
    </>
  );
}
