import type { DerivedAddress } from '../descriptor/types';
import { AppError } from '../errors/AppError';
import { formatOutpoint } from './outpoint';
import type { Transaction, Utxo } from './types';

/**
 * The outputs of one address, computed from the transactions of its history. Call `addOutputs` for
 * every transaction and then `addSpends` for every transaction, since a history may list a mempool
 * child before its parent.
 */
export class AddressLedger {
  private readonly receivedOutpoints = new Set<string>();
  private readonly unspentOutputs = new Map<string, Utxo>();
  private readonly payingTxids = new Set<string>();

  constructor(private readonly address: DerivedAddress) {}

  /** Counts outputs, so two outputs in one transaction are two receipts. */
  get receiveCount(): number {
    return this.receivedOutpoints.size;
  }

  addOutputs({ txid, outputs }: Transaction, blockHeight: number | null): void {
    const { address, script } = this.address;
    outputs.forEach((output, vout) => {
      if (output.script === script) {
        const utxo = { txid, vout, address, valueSats: output.valueSats, blockHeight };
        const outpoint = formatOutpoint(utxo);
        this.receivedOutpoints.add(outpoint);
        this.unspentOutputs.set(outpoint, utxo);
        this.payingTxids.add(txid);
      }
    });
  }

  /** Throws when the transaction neither pays the address nor spends from it. */
  addSpends({ txid, inputs }: Transaction): void {
    const spentOutpoints = inputs
      .map(input => formatOutpoint(input.outpoint))
      .filter(outpoint => this.receivedOutpoints.has(outpoint));
    if (spentOutpoints.length === 0 && !this.payingTxids.has(txid)) {
      throw new AppError(
        'history_invalid',
        `txid ${txid} does not touch ${this.address.chain} address ${this.address.index}`,
      );
    }
    spentOutpoints.forEach(outpoint => this.unspentOutputs.delete(outpoint));
  }

  listUtxos(): Utxo[] {
    return Array.from(this.unspentOutputs.values());
  }
}
