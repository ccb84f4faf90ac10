export type DisplayUnit = 'btc' | 'sats';

export interface Preferences {
  readonly unit: DisplayUnit;
  readonly biometricLock: boolean;
  readonly hideBalances: boolean;
  readonly onboarded: boolean;
}
