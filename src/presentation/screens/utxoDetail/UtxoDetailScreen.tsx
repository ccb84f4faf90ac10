import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { UtxoDetail } from '../../../core/application/ports/utxoQueries';
import { formatOutpoint } from '../../../core/domain/transaction/outpoint';
import { elideAddress, elideOutpoint, elideTxid } from '../../../shared/format/identifier';
import { AmountHeadline } from '../../components/AmountHeadline';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { DetailRow } from '../../components/base/DetailRow';
import { ListCard } from '../../components/base/ListCard';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { Screen } from '../../components/base/Screen';
import { ConfirmationBadge } from '../../components/ConfirmationStatus';
import { DetailPlaceholderScreen } from '../../components/DetailPlaceholderScreen';
import { FindingBadges } from '../../components/FindingBadges';
import { NoteCard } from '../../components/NoteCard';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { describeBlockHeight } from '../../text/transactionTexts';
import { UtxoNotices } from './UtxoNotices';

export function UtxoDetailScreen({ route }: ScreenProps<'UtxoDetail'>): ReactElement {
  const { walletId, txid, vout } = route.params;
  const { utxos } = useServices();
  const query = useDatabaseQuery(['utxo', walletId, txid, vout], () =>
    utxos.findUtxo(walletId, { txid, vout }),
  );
  return query.data ? (
    <UtxoContent utxo={query.data} />
  ) : (
    <DetailPlaceholderScreen
      title="UTXO"
      query={query}
      missingTitle="This UTXO no longer exists"
      missingMessage="The transaction that created it was replaced or dropped, so it does not count in the balance."
    />
  );
}

function UtxoContent({ utxo }: { readonly utxo: UtxoDetail }): ReactElement {
  const navigation = useNavigation();
  const { walletId, txid, vout, address, blockHeight } = utxo;
  const wallet = useWallet(walletId);
  const outpoint = formatOutpoint(utxo);
  const isUnspent = utxo.spenderTxid === null;

  return (
    <Screen
      title="UTXO"
      actionBar={
        isUnspent && (
          <BottomActionBar>
            <Button
              icon="link-variant"
              label="Check links"
              onPress={() => navigation.navigate('LinkCheck', { walletId, outpoint })}
            />
          </BottomActionBar>
        )
      }
    >
      <OfflineBanner lastSyncAt={wallet?.lastSyncAt ?? null} />
      <AmountHeadline
        label={isUnspent ? 'Unspent' : 'Spent'}
        sats={utxo.valueSats}
        network={utxo.network}
      >
        {isUnspent && <ConfirmationBadge confirmationCount={utxo.confirmationCount} />}
      </AmountHeadline>
      <UtxoNotices utxo={utxo} />
      <FindingBadges walletId={walletId} refId={outpoint} />
      <ListCard>
        <DetailRow
          label="Address"
          value={elideAddress(address)}
          isMono
          onPress={() => navigation.navigate('AddressDetail', { walletId, address })}
        />
        <DetailRow
          label="Origin"
          value={elideTxid(txid)}
          isMono
          onPress={() => navigation.navigate('TransactionDetail', { walletId, txid })}
        />
        <DetailRow label="Outpoint" value={elideOutpoint(txid, vout)} isMono copyText={outpoint} />
        <DetailRow label="Block" value={describeBlockHeight(blockHeight)} />
        <DetailRow label="Wallet" value={utxo.walletLabel} />
      </ListCard>
      <NoteCard target={{ walletId, refType: 'utxo', refId: outpoint }} />
    </Screen>
  );
}
