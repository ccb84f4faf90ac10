import type {
  FeePayer,
  TransactionCategory,
} from '../../core/domain/transaction/classifyTransaction';
import { COINBASE_MATURITY } from '../../core/domain/transaction/confirmations';
import { formatCount, formatInteger } from '../../shared/format/number';

export type TransactionSide = 'in' | 'out';

export const SIDE_NAMES: Readonly<Record<TransactionSide, string>> = { in: 'input', out: 'output' };

/** Only a fee that the wallet paid alone is called "Fee". */
export const FEE_NAMES: Readonly<Record<FeePayer, string>> = {
  wallet: 'Fee',
  sender: 'Sender’s fee',
  shared: 'Shared fee',
  none: 'No fee',
};

export function describeCategory(category: TransactionCategory): string {
  switch (category.kind) {
    case 'received':
      return 'Received';
    case 'sent':
      return 'Sent';
    case 'self':
      return 'To yourself';
    case 'collaborative':
      return 'Collaborative';
    case 'mined':
      return 'Mined';
    case 'transfer_in':
      return `From ${category.peerLabel}`;
    case 'transfer_out':
      return `To ${category.peerLabel}`;
  }
}

export function describeBlockHeight(blockHeight: number | null): string {
  return blockHeight === null ? 'Not in a block yet' : formatInteger(blockHeight);
}

export function describeImmaturity(confirmationCount: number): string {
  const remaining = formatCount(COINBASE_MATURITY - confirmationCount, 'more block');
  return `Newly mined coins need ${COINBASE_MATURITY} confirmations. These can be spent after ${remaining}.`;
}
