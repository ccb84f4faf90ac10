import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Services } from '../../core/application/services';
import type { AppStore } from './appStore';

/** Everything that lives as long as one open database. A wipe replaces it. */
export interface Session {
  readonly services: Services;
  readonly store: AppStore;
  readonly queryClient: QueryClient;
  /** The values of `useDraft`. */
  readonly drafts: Map<string, unknown>;
}

export const SessionContext = createContext<Session | null>(null);
