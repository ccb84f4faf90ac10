import { useAppStore } from './useAppStore';

export function useIsOnline(): boolean {
  return useAppStore(state => state.isOnline);
}
