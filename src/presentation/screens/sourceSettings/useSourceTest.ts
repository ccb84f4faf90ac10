import { useEffect, useRef, useState } from 'react';
import type { SourceTestResult } from '../../../core/application/source/SourceService';
import { toErrorRecord, type ErrorRecord } from '../../../core/domain/errors/AppError';
import type { SourceConfig } from '../../../core/domain/source/types';
import { useServices } from '../../hooks/useServices';

export type SourceTestOutcome =
  | { readonly status: 'succeeded'; readonly result: SourceTestResult }
  | { readonly status: 'failed'; readonly error: ErrorRecord };

export type SourceTestState =
  { readonly status: 'idle' } | { readonly status: 'running' } | SourceTestOutcome;

export interface SourceTest {
  readonly state: SourceTestState;
  /** Replaces a running test. Resolves with null when it is cancelled, and never rejects. */
  readonly runTest: (config: SourceConfig) => Promise<SourceTestOutcome | null>;
  /** Cancels a running test and discards the result. */
  readonly resetTest: () => void;
}

const IDLE_STATE: SourceTestState = { status: 'idle' };

export function useSourceTest(): SourceTest {
  const { source, device } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const runningTest = useRef<AbortController | null>(null);

  useEffect(() => {
    // The app keeps no socket open in the background.
    const unsubscribe = device.appLifecycle.subscribe(status => {
      if (status === 'background' && runningTest.current !== null) {
        runningTest.current.abort();
        setState(IDLE_STATE);
      }
    });
    return () => {
      unsubscribe();
      runningTest.current?.abort();
    };
  }, [device]);

  function resetTest(): void {
    runningTest.current?.abort();
    setState(IDLE_STATE);
  }

  async function runTest(config: SourceConfig): Promise<SourceTestOutcome | null> {
    runningTest.current?.abort();
    const controller = new AbortController();
    runningTest.current = controller;
    setState({ status: 'running' });
    const outcome = await source.testSource(config, controller.signal).then(
      (result): SourceTestOutcome => ({ status: 'succeeded', result }),
      (error): SourceTestOutcome => ({ status: 'failed', error: toErrorRecord(error) }),
    );
    if (controller.signal.aborted) {
      return null;
    }
    runningTest.current = null;
    setState(outcome);
    return outcome;
  }

  return { state, runTest, resetTest };
}
