import type { Preferences } from '../../core/domain/preferences';
import { useAppStore } from './useAppStore';

export function usePreferences(): Preferences {
  return useAppStore(state => state.preferences);
}
