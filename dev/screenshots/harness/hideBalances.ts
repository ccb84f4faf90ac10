import type { SetupContext } from './Scene';

export function hideBalances({ services }: SetupContext): Promise<void> {
  return services.preferences.updatePreferences({ hideBalances: true });
}
