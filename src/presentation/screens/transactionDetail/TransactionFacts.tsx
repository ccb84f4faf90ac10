import type { ReactElement } from 'react';
import type { TransactionDetail } from '../../../core/application/ports/transactionRepository';
import { computeFeeRate } from '../../../core/domain/transaction/feeRate';
import { formatDateTime } from '../../../shared/format/date';
import { elideTxid } from '../../../shared/format/identifier';
import { formatInteger } from '../../../shared/format/number';
import { DetailRow } from '../../components/base/DetailRow';
import { ListCard } from '../../components/base/ListCard';
import { useAmountFormatter } from '../../hooks/useAmountFormatter';
import { describeBlockHeight, FEE_NAMES } from '../../text/transactionTexts';

interface TransactionFactsProps {
  readonly transaction: TransactionDetail;
  readonly isLookingUpFee: boolean;
}

export function TransactionFacts({
  transaction,
  isLookingUpFee,
}: TransactionFactsProps): ReactElement {
  const { formatAmount, formatFeeRate } = useAmountFormatter();
  const { txid, network, feeSats, feePayer, vsize, blockHeight } = transaction;
  const unknownFee = isLookingUpFee ? 'Looking up…' : 'Unknown';
  return (
    <ListCard>
      {feePayer !== 'none' && (
        <DetailRow
          label={FEE_NAMES[feePayer]}
          value={feeSats === null ? unknownFee : formatAmount(feeSats, network, { unit: 'sats' })}
        />
      )}
      {feeSats !== null && (
        <DetailRow label="Fee rate" value={formatFeeRate(computeFeeRate(feeSats, vsize))} />
      )}
      <DetailRow label="Block" value={describeBlockHeight(blockHeight)} />
      <DetailRow
        label={blockHeight === null ? 'First seen' : 'Date'}
        value={formatDateTime(transaction.time)}
      />
      <DetailRow label="Transaction ID" value={elideTxid(txid)} isMono copyText={txid} />
      <DetailRow label="Size" value={`${formatInteger(vsize)} vB`} />
      <DetailRow label="Wallet" value={transaction.walletLabel} />
    </ListCard>
  );
}
