import type { ReactElement } from 'react';
import type { TransactionDetail } from '../../../core/application/ports/transactionRepository';
import { AmountHeadline } from '../../components/AmountHeadline';
import { Notice } from '../../components/base/Notice';
import { OfflineBanner } from '../../components/base/OfflineBanner';
import { Screen } from '../../components/base/Screen';
import { ConfirmationBadge } from '../../components/ConfirmationStatus';
import { FindingBadges } from '../../components/FindingBadges';
import { ImmatureNotice } from '../../components/ImmatureStatus';
import { NoteCard } from '../../components/NoteCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { describeCategory } from '../../text/transactionTexts';
import { FlowCard } from './FlowCard';
import { MissingTransactionScreen } from './MissingTransactionScreen';
import { TransactionFacts } from './TransactionFacts';
import { useInputResolution } from './useInputResolution';
import { useTransactionDetail } from './useTransactionDetail';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const query = useTransactionDetail(route.params.walletId, route.params.txid);
  return query.data ? (
    <TransactionContent transaction={query.data} />
  ) : (
    <MissingTransactionScreen query={query} />
  );
}

function TransactionContent({
  transaction,
}: {
  readonly transaction: TransactionDetail;
}): ReactElement {
  const { walletId, txid, category, confirmationCount } = transaction;
  const wallet = useWallet(walletId);
  const isOnline = useIsOnline();
  const { error, retry } = useInputResolution(transaction);

  return (
    <Screen title="Transaction">
      <OfflineBanner lastSyncAt={wallet?.lastSyncAt ?? null} />
      <AmountHeadline
        label={describeCategory(category)}
        sats={transaction.netSats}
        network={transaction.network}
        isSigned
      >
        <ConfirmationBadge confirmationCount={confirmationCount} />
      </AmountHeadline>
      {transaction.isImmature && <ImmatureNotice confirmationCount={confirmationCount} />}
      {category.kind === 'collaborative' && (
        <Notice
          icon="account-multiple-outline"
          title="Some inputs are not this wallet’s"
          message="As in a coinjoin or payjoin, the amount is only this wallet’s net change, and its share of the fee is not known."
        />
      )}
      <FlowCard transaction={transaction} />
      <FindingBadges walletId={walletId} refId={txid} />
      {error !== null && isOnline && (
        <Notice
          tone="warn"
          title="The fee could not be looked up"
          message={error.message}
          actions={[{ label: 'Try again', onPress: retry }]}
        />
      )}
      <TransactionFacts transaction={transaction} isLookingUpFee={error === null && isOnline} />
      <NoteCard target={{ walletId, refType: 'tx', refId: txid }} />
    </Screen>
  );
}
