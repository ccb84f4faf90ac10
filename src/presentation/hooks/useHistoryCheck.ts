import { useEffect, useRef, useState } from 'react';
import type { DescriptorPreview } from '../../core/application/import/ImportService';
import { describeError } from '../errors/describeError';
import type { ErrorText } from '../errors/errorText';
import { useServices } from './useServices';

export type HistoryStatus = 'checking' | 'found' | 'none';

export interface HistoryTarget extends DescriptorPreview {
  /** The number of addresses per chain that the check may ask about. */
  readonly gapLimit: number;
}

export interface HistoryCheck {
  /** By index in `targets`. A wallet that was not checked has no entry. */
  readonly statuses: Readonly<Record<number, HistoryStatus>>;
  readonly isChecking: boolean;
  readonly error: ErrorText | null;
  readonly startCheck: () => Promise<void>;
  readonly cancelCheck: () => void;
}

/** Checks the wallets that are not stored yet, in order. It stops at an error or on unmount. */
export function useHistoryCheck(targets: readonly HistoryTarget[]): HistoryCheck {
  const { walletImport } = useServices();
  const abortController = useRef<AbortController | null>(null);
  const [results, setResults] = useState<Record<number, HistoryStatus>>({});
  const [checkingIndex, setCheckingIndex] = useState<number | null>(null);
  const [error, setError] = useState<ErrorText | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function cancelCheck(): void {
    abortController.current?.abort();
    setCheckingIndex(null);
  }

  async function startCheck(): Promise<void> {
    cancelCheck();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setResults({});
    setError(null);
    try {
      for (const [index, { descriptor, duplicateLabel, gapLimit }] of targets.entries()) {
        if (duplicateLabel === null) {
          setCheckingIndex(index);
          const isUsed = await walletImport.checkHistory(descriptor, gapLimit, signal);
          setResults(previous => ({ ...previous, [index]: isUsed ? 'found' : 'none' }));
        }
      }
    } catch (caughtError) {
      if (signal.aborted) {
        return;
      }
      setError(describeError(caughtError));
    }
    setCheckingIndex(null);
  }

  return {
    statuses: checkingIndex === null ? results : { ...results, [checkingIndex]: 'checking' },
    isChecking: checkingIndex !== null,
    error,
    startCheck,
    cancelCheck,
  };
}
