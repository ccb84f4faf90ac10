import { formatOutpoint } from '../transaction/outpoint';
import type { Outpoint, WalletTransaction } from '../transaction/types';
import { collectOwnAddresses, isOwn } from '../transaction/walletTransaction';
import type { Finding } from './types';

export const MIN_NON_DUST_SATS = 1_000;
const ROUND_PAYMENT_UNIT_SATS = 100_000;

export interface DustCandidate extends Outpoint {
  readonly valueSats: number;
  /** Whether an input of the UTXO's transaction belongs to any watched wallet. */
  readonly isFundedByWatchedWallet: boolean;
}

export function isDust(valueSats: number): boolean {
  return valueSats < MIN_NON_DUST_SATS;
}

export function findAddressReuse(address: string, receiveCount: number): Finding[] {
  if (receiveCount <= 1) {
    return [];
  }
  return [
    {
      kind: 'address_reuse',
      severity: 'warn',
      refType: 'address',
      refId: address,
      occurrenceCount: receiveCount,
    },
  ];
}

export function findMergedInputs({ txid, inputs }: WalletTransaction): Finding[] {
  const addressCount = collectOwnAddresses(inputs).size;
  if (addressCount < 2) {
    return [];
  }
  return [
    {
      kind: 'merged_inputs',
      severity: 'info',
      refType: 'tx',
      refId: txid,
      occurrenceCount: addressCount,
    },
  ];
}

/** With a foreign input, as in a coinjoin, the foreign outputs are not the wallet's payments. */
export function findRoundPayment({ txid, inputs, outputs }: WalletTransaction): Finding[] {
  const isFundedByWallet = inputs.length > 0 && inputs.every(isOwn);
  const hasRoundPayment = outputs.some(
    output =>
      !isOwn(output) && output.valueSats > 0 && output.valueSats % ROUND_PAYMENT_UNIT_SATS === 0,
  );
  if (!isFundedByWallet || !hasRoundPayment) {
    return [];
  }
  return [
    { kind: 'round_payment', severity: 'info', refType: 'tx', refId: txid, occurrenceCount: 1 },
  ];
}

export function findReceivedDust(utxo: DustCandidate): Finding[] {
  if (!isDust(utxo.valueSats) || utxo.isFundedByWatchedWallet) {
    return [];
  }
  return [
    {
      kind: 'dust_received',
      severity: 'warn',
      refType: 'utxo',
      refId: formatOutpoint(utxo),
      occurrenceCount: 1,
    },
  ];
}
