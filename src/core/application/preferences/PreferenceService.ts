import type { Preferences } from '../../domain/preferences';
import type { AppEvents } from '../events';
import type { PreferenceRepository } from '../ports/preferenceRepository';

interface Dependencies {
  readonly preferenceRepository: PreferenceRepository;
  readonly events: AppEvents;
}

export class PreferenceService {
  constructor(private readonly dependencies: Dependencies) {}

  getPreferences(): Promise<Preferences> {
    return this.dependencies.preferenceRepository.getPreferences();
  }

  /** In a running app, `biometricLock` is changed through `LockService`. */
  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    await this.dependencies.preferenceRepository.updatePreferences(changes);
    this.dependencies.events.emit('dataChanged');
  }
}
