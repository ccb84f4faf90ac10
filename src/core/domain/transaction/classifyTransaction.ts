/** What one wallet has stored about a transaction. */
export interface TransactionShare {
  readonly netSats: number;
  readonly ownInputCount: number;
}

export interface TransactionTotals extends TransactionShare {
  readonly isCoinbase: boolean;
  readonly inputCount: number;
  readonly feeSats: number | null;
}

/** The same transaction as another watched wallet stores it. */
export interface PeerShare extends TransactionShare {
  readonly walletLabel: string;
}

export type TransactionCategory =
  | { readonly kind: 'received' | 'sent' | 'self' | 'collaborative' | 'mined' }
  | { readonly kind: 'transfer_in' | 'transfer_out'; readonly peerLabel: string };

export type TransactionKind = TransactionCategory['kind'];

/** "shared" means that the wallet's part of the fee cannot be known. A coinbase has no fee. */
export type FeePayer = 'wallet' | 'sender' | 'shared' | 'none';

export function identifyFeePayer(transaction: TransactionTotals): FeePayer {
  if (transaction.isCoinbase) {
    return 'none';
  }
  if (transaction.ownInputCount === 0) {
    return 'sender';
  }
  return transaction.ownInputCount === transaction.inputCount ? 'wallet' : 'shared';
}

export function classifyTransaction(
  transaction: TransactionTotals,
  peers: readonly PeerShare[],
): TransactionCategory {
  switch (identifyFeePayer(transaction)) {
    case 'none':
      return { kind: 'mined' };
    case 'shared':
      return { kind: 'collaborative' };
    case 'sender':
      return classifyIncoming(transaction, peers);
    case 'wallet':
      return classifyOutgoing(transaction, peers);
  }
}

function classifyIncoming(
  { inputCount }: TransactionTotals,
  peers: readonly PeerShare[],
): TransactionCategory {
  const sender = peers.find(peer => peer.ownInputCount === inputCount);
  return sender ? { kind: 'transfer_in', peerLabel: sender.walletLabel } : { kind: 'received' };
}

/** A batch that also pays someone else is "sent": the peer did not receive the whole amount. */
function classifyOutgoing(
  { netSats, feeSats }: TransactionTotals,
  peers: readonly PeerShare[],
): TransactionCategory {
  const paidSats = -netSats - (feeSats ?? 0);
  if (paidSats === 0) {
    return { kind: 'self' };
  }
  const recipient = peers.find(peer => peer.netSats === paidSats);
  return recipient ? { kind: 'transfer_out', peerLabel: recipient.walletLabel } : { kind: 'sent' };
}
