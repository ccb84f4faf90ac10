import { useEffect, useState } from 'react';
import type { TransactionDetail } from '../../../core/application/ports/transactionRepository';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

export interface InputResolution {
  /** Null while the lookup runs, and once every input value is known. */
  readonly error: ErrorText | null;
  readonly retry: () => void;
}

/** Looks up unknown input values while the screen is open, and again when the network returns. */
export function useInputResolution({ walletId, txid, inputs }: TransactionDetail): InputResolution {
  const { transactions } = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [error, setError] = useState<ErrorText | null>(null);
  const hasUnknownInputs = inputs.some(input => input.valueSats === null);

  useEffect(() => {
    if (!hasUnknownInputs) {
      return undefined;
    }
    const controller = new AbortController();
    transactions.resolveInputs(walletId, txid, controller.signal).catch((cause: unknown) => {
      if (!controller.signal.aborted) {
        setError(describeError(cause));
      }
    });
    return () => {
      controller.abort();
      setError(null);
    };
  }, [transactions, walletId, txid, hasUnknownInputs, isOnline, attemptCount]);

  return { error, retry: () => setAttemptCount(count => count + 1) };
}
