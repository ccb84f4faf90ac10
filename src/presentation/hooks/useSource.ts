import type { SavedSource } from '../../core/domain/source/types';
import { useAppStore } from './useAppStore';

export function useSource(): SavedSource | null {
  return useAppStore(state => state.source);
}
