import type { PreferenceRepository } from '../../../application/ports/preferenceRepository';
import type { DisplayUnit, Preferences } from '../../../domain/preferences';
import type { Database } from '../Database';

interface PreferenceRow {
  readonly unit: DisplayUnit;
  readonly biometric_lock: number;
  readonly hide_balances: number;
  readonly onboarded: number;
}

function toFlagParameter(value: boolean | undefined): number | null {
  return value === undefined ? null : Number(value);
}

export class SqlPreferenceRepository implements PreferenceRepository {
  constructor(private readonly database: Database) {}

  async getPreferences(): Promise<Preferences> {
    const [row] = await this.database.query<PreferenceRow>(
      'SELECT unit, biometric_lock, hide_balances, onboarded FROM preferences',
    );
    if (row === undefined) {
      throw new Error('the preferences table has no row');
    }
    return {
      unit: row.unit,
      biometricLock: row.biometric_lock === 1,
      hideBalances: row.hide_balances === 1,
      onboarded: row.onboarded === 1,
    };
  }

  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.database.execute(
      `UPDATE preferences SET
         unit = COALESCE(?, unit),
         biometric_lock = COALESCE(?, biometric_lock),
         hide_balances = COALESCE(?, hide_balances),
         onboarded = COALESCE(?, onboarded)`,
      [
        changes.unit ?? null,
        toFlagParameter(changes.biometricLock),
        toFlagParameter(changes.hideBalances),
        toFlagParameter(changes.onboarded),
      ],
    );
  }
}
