import { QueryClientProvider } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createQueryClient } from '../../src/presentation/store/queryClient';
import { SessionContext } from '../../src/presentation/store/session';

export function createSessionWrapper({ hideBalances = false, isLocked = false } = {}) {
  const queryClient = createQueryClient();
  // An infinite lifetime schedules no timer that would outlive the test.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const session = {
    store: createStore(() => ({ preferences: { unit: 'btc', hideBalances } })),
    services: { lock: { isLocked: () => isLocked } },
    drafts: new Map(),
  };
  return ({ children }) => (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
