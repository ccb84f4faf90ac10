import type { TransactionInput } from '../../../domain/transaction/types';

/** A row of `transaction_io` whose `side` is "in". */
export interface InputRow {
  readonly previousTxid: string;
  readonly previousVout: number;
  /** Null, like `valueSats`, until the previous output is known. */
  readonly script: string | null;
  readonly valueSats: number | null;
}

export function toTransactionInput(row: InputRow): TransactionInput {
  const { previousTxid, previousVout, script, valueSats } = row;
  return {
    outpoint: { txid: previousTxid, vout: previousVout },
    previousOutput: script === null || valueSats === null ? null : { script, valueSats },
  };
}
