import { openDatabase } from '../../../src/core/infrastructure/database/openDatabase';
import type { Scene, SetupContext } from '../harness/Scene';

function enableLock({ services }: SetupContext): Promise<void> {
  return services.preferences.updatePreferences({ biometricLock: true });
}

async function raiseSchemaVersion({ session }: SetupContext): Promise<void> {
  const database = await openDatabase(session.device);
  await database.execute('PRAGMA user_version = 999');
  await database.close();
}

/** Onboarding, Settings, the lock and start-up failures. */
export const scenes: Scene[] = [
  { name: 'onboarding', startingState: 'fresh_install', isMain: true },
  { name: 'settings', isMain: true, runSteps: phone => phone.tap('Settings') },
  {
    name: 'settings-lock-on',
    startingState: 'no_wallets',
    runSteps: phone => phone.tap('Settings', 'sats', 'Hide balances', 'Require Face ID'),
  },
  {
    name: 'settings-lock-failed',
    startingState: 'no_wallets',
    switches: { authenticationResult: 'failed' },
    runSteps: phone => phone.tap('Settings', 'Require Face ID'),
  },
  {
    name: 'settings-no-biometrics',
    startingState: 'no_wallets',
    switches: { hasBiometrics: false },
    runSteps: phone => phone.tap('Settings'),
  },
  {
    name: 'settings-wipe',
    startingState: 'no_wallets',
    isMain: true,
    async runSteps(phone) {
      await phone.tap('Settings', 'Wipe all data');
      await phone.fillField('Type DELETE to confirm', 'DELETE');
    },
  },
  {
    name: 'lock',
    startingState: 'no_wallets',
    switches: { authenticationResult: 'cancelled' },
    setUp: enableLock,
  },
  {
    name: 'lock-failed',
    startingState: 'no_wallets',
    isMain: true,
    switches: { authenticationResult: 'failed' },
    setUp: enableLock,
  },
  {
    name: 'lock-no-biometrics',
    startingState: 'no_wallets',
    switches: { hasBiometrics: false },
    setUp: enableLock,
  },
  {
    name: 'startup-wrong-key',
    startingState: 'no_wallets',
    isMain: true,
    setUp: ({ session }) => session.device.keyStore.writeKey('ab'.repeat(32)),
  },
  {
    name: 'startup-key-store-failed',
    startingState: 'no_wallets',
    async setUp({ session }) {
      session.device.keyStore.failsToRead = true;
    },
  },
  { name: 'startup-newer-database', startingState: 'no_wallets', setUp: raiseSchemaVersion },
];
