import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  AddressLookupResult,
  LookupProgress,
} from '../../../core/application/insights/AddressLookupService';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';
import { useServices } from '../../hooks/useServices';

export type LookupState =
  | AddressLookupResult
  | { readonly status: 'idle' }
  | { readonly status: 'running'; readonly progress: LookupProgress | null }
  | { readonly status: 'failed'; readonly error: ErrorText };

interface AddressLookup {
  readonly state: LookupState;
  readonly startLookup: (text: string) => void;
  /** Cancels a running lookup and discards the last result. */
  readonly resetLookup: () => void;
}

export function useAddressLookup(): AddressLookup {
  const { addressLookup } = useServices();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startLookup = useCallback(
    (text: string) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const updateState = (nextState: LookupState): void => {
        if (!signal.aborted) {
          setState(nextState);
        }
      };
      updateState({ status: 'running', progress: null });
      addressLookup
        .findAddress(text, {
          signal,
          onProgress: progress => updateState({ status: 'running', progress }),
        })
        .then(updateState, error => updateState({ status: 'failed', error: describeError(error) }));
    },
    [addressLookup],
  );

  function resetLookup(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startLookup, resetLookup };
}
