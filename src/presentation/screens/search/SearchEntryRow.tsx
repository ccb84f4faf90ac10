import type { ReactElement } from 'react';
import { AddressRow } from '../../components/AddressRow';
import { Button } from '../../components/base/Button';
import { NoteRow } from '../../components/NoteRow';
import { TransactionRow } from '../../components/TransactionRow';
import { UtxoRow } from '../../components/UtxoRow';
import { useOpenRef } from '../../hooks/useOpenRef';
import { useWallets } from '../../hooks/useWallets';
import type { SearchEntry } from './searchEntries';

interface SearchEntryRowProps {
  readonly entry: SearchEntry;
  readonly onShowMore: () => void;
}

export function SearchEntryRow({ entry, onShowMore }: SearchEntryRowProps): ReactElement {
  const wallets = useWallets();
  const openRef = useOpenRef();
  switch (entry.type) {
    case 'note':
      return (
        <NoteRow
          note={entry.item}
          walletLabel={wallets.find(wallet => wallet.id === entry.item.walletId)?.label}
          onPress={() => openRef(entry.item)}
        />
      );
    case 'address':
      return <AddressRow item={entry.item} showsWallet />;
    case 'transaction':
      return <TransactionRow item={entry.item} showsWallet />;
    case 'utxo':
      return <UtxoRow item={entry.item} showsWallet />;
    case 'more':
      return <Button variant="link" label="Show more" onPress={onShowMore} />;
  }
}
