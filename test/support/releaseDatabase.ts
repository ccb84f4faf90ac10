import { join } from 'node:path';
import { readWalletState } from '../../dev/cli/readWalletState';
import type { Services } from '../../src/core/application/services';

export const RELEASE_DATABASE_DIRECTORY = join(__dirname, '../fixtures/databases');

/** Everything that a user stored or sees, read through the services. */
export async function readUserData(services: Services) {
  const wallets = [];
  for (const wallet of await services.wallets.listWallets()) {
    wallets.push({ ...wallet, state: await readWalletState(services, wallet.id) });
  }
  return {
    wallets,
    notes: (await services.search.searchWallets('note', 100)).notes.items,
    reviewedCount: (await services.privacyReview.getOverview()).reviewedCount,
    source: await services.source.getSource(),
    preferences: await services.preferences.getPreferences(),
  };
}
