import type { Services } from '../../../src/core/application/services';
import { parseWalletExport } from '../../../src/core/domain/import/parseWalletExport';
import type { Wallet } from '../../../src/core/domain/wallet/types';
import { DEFAULT_GAP_LIMIT } from '../../../src/core/domain/wallet/walletRules';
import type { SampleWallet } from '../../fakes/SampleWallet';
import { OWN_SOURCE } from '../sampleEndpoints';
import { SAMPLE_WALLETS, type SampleHistory } from './sampleHistory';

export async function completeOnboarding(services: Services): Promise<void> {
  await services.source.saveSource(OWN_SOURCE);
  await services.preferences.updatePreferences({ onboarded: true });
}

/** Adds `sampleWallet` under its label, and resolves when its first sync has ended. */
export async function addWallet(services: Services, sampleWallet: SampleWallet): Promise<Wallet> {
  const { label, descriptor } = sampleWallet;
  const [candidate] = parseWalletExport(descriptor).candidates;
  if (candidate === undefined) {
    throw new Error(`the descriptor of wallet ${label} has no candidate`);
  }
  const wallet = await services.wallets.addWallet({
    label,
    candidate,
    gapLimit: DEFAULT_GAP_LIMIT,
  });
  await services.sync.syncWallet(wallet.id);
  return wallet;
}

export async function addSampleWallets(services: Services, history: SampleHistory): Promise<void> {
  for (const sampleWallet of Object.values(SAMPLE_WALLETS)) {
    const { id: walletId } = await addWallet(services, sampleWallet);
    const notes = history.notes.filter(note => note.wallet === sampleWallet);
    for (const { refType, refId, text } of notes) {
      await services.notes.saveNote({ walletId, refType, refId }, text);
    }
  }
}
