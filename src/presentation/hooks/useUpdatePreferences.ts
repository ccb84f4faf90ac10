import { useCallback } from 'react';
import type { Preferences } from '../../core/domain/preferences';
import { showErrorToast } from '../components/base/toast';
import { useServices } from './useServices';

type DisplayPreferences = Pick<Preferences, 'unit' | 'hideBalances'>;

/** Returns a function that saves display preferences and shows a toast if that fails. */
export function useUpdatePreferences(): (changes: Partial<DisplayPreferences>) => void {
  const { preferences } = useServices();
  return useCallback(
    changes => {
      preferences.updatePreferences(changes).catch(showErrorToast);
    },
    [preferences],
  );
}
