import type { ReactElement } from 'react';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatInteger } from '../../../shared/format/number';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { LinkUtxoSummary } from '../../components/LinkUtxoSummary';
import { NoteRow } from '../../components/NoteRow';
import { useOpenRef } from '../../hooks/useOpenRef';
import type { ClusterEntry } from './clusterEntries';

interface ClusterEntryRowProps {
  readonly entry: ClusterEntry;
  readonly wallet: Wallet;
  readonly onExpand: (clusterNumber: number) => void;
}

export function ClusterEntryRow({ entry, wallet, onExpand }: ClusterEntryRowProps): ReactElement {
  const openRef = useOpenRef();
  switch (entry.type) {
    case 'utxo':
      return (
        <ListRow
          leading={
            <Icon
              name={entry.isSelected ? 'check-circle' : 'link-variant'}
              size={22}
              tone={entry.isSelected ? 'accent' : 'secondary'}
            />
          }
          title={
            <LinkUtxoSummary
              utxo={entry.utxo}
              network={wallet.network}
              statusText={entry.isSelected ? 'Selected' : 'Linked'}
            />
          }
          onPress={() =>
            openRef({ walletId: wallet.id, refType: 'utxo', refId: entry.utxo.outpoint })
          }
        />
      );
    case 'note':
      return <NoteRow note={entry.note} onPress={() => openRef(entry.note)} />;
    case 'more':
      return (
        <Button
          variant="link"
          label={`Show ${formatInteger(entry.hiddenCount)} more`}
          onPress={() => onExpand(entry.clusterNumber)}
        />
      );
  }
}
