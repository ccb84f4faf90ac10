import type { Preferences } from '../../domain/preferences';

export interface PreferenceRepository {
  getPreferences(): Promise<Preferences>;
  /** Leaves the preferences that `changes` omits as they are. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}
