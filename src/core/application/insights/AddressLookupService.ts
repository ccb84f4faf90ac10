import { parseAddress } from '../../domain/descriptor/addressEncoding';
import { createAddressDeriver, listChains } from '../../domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../domain/descriptor/parseDescriptor';
import type { AddressChain, DerivedAddress, Network } from '../../domain/descriptor/types';
import { assertNoSecret } from '../../domain/import/detectSecret';
import type { Wallet } from '../../domain/wallet/types';
import { MAX_ADDRESSES_PER_CHAIN } from '../../domain/wallet/walletRules';
import { deriveAddressRange } from '../deriveAddressRange';
import type { StoredAddress, SyncRepository } from '../ports/syncRepository';
import type { WalletRepository } from '../ports/walletRepository';
import type { TaskScheduler } from '../TaskScheduler';

/** The number of addresses checked past the last used address of a chain. */
export const LOOKAHEAD_COUNT = 200;
const BATCH_SIZE = 25;

export interface AddressMatch {
  readonly status: 'found';
  readonly wallet: Wallet;
  readonly address: string;
  readonly chain: AddressChain;
  readonly index: number;
  readonly isUsed: boolean;
  /** The smallest gap limit with which a sync reaches the address. */
  readonly requiredGapLimit: number;
}

export interface CheckedWallet {
  readonly wallet: Wallet;
  /** Empty for a wallet on the other network. Each range starts at index 0. */
  readonly ranges: readonly { readonly chain: AddressChain; readonly addressCount: number }[];
}

export interface AddressMiss {
  readonly status: 'not_found';
  readonly address: string;
  readonly network: Network;
  readonly checkedWallets: readonly CheckedWallet[];
}

export type AddressLookupResult = AddressMatch | AddressMiss | { readonly status: 'cancelled' };

export interface LookupProgress {
  readonly derivedCount: number;
  readonly totalCount: number;
}

export interface LookupOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: LookupProgress) => void;
}

interface ChainState {
  readonly wallet: Wallet;
  readonly chain: AddressChain;
  readonly storedAddresses: readonly StoredAddress[];
  /** -1 when no address is used. */
  readonly lastUsedIndex: number;
  /** Exclusive end of the indexes to check. */
  readonly endIndex: number;
}

interface Dependencies {
  readonly walletRepository: WalletRepository;
  readonly syncRepository: SyncRepository;
  readonly scheduler: TaskScheduler;
}

/** Finds the wallet that an address belongs to, without a network request. */
export class AddressLookupService {
  constructor(private readonly dependencies: Dependencies) {}

  /** `text` is an address or a `bitcoin:` URI. Rejects with `address_invalid` or `secret_rejected`. */
  async findAddress(text: string, options: LookupOptions = {}): Promise<AddressLookupResult> {
    assertNoSecret(text, 'free_text');
    const { script, network, address } = parseAddress(text);
    const wallets = await this.dependencies.walletRepository.listWallets();
    const chains = await this.loadChains(wallets.filter(wallet => wallet.network === network));

    const result =
      findStoredAddress(chains, script) ?? (await this.findDerivedAddress(chains, script, options));
    if (result) {
      return result;
    }
    const checkedWallets = wallets.map(wallet => ({
      wallet,
      ranges: chains
        .filter(state => state.wallet === wallet)
        .map(({ chain, endIndex }) => ({ chain, addressCount: endIndex })),
    }));
    return { status: 'not_found', address, network, checkedWallets };
  }

  private loadChains(wallets: readonly Wallet[]): Promise<ChainState[]> {
    return Promise.all(
      wallets.flatMap(wallet =>
        listChains(parseDescriptor(wallet.descriptorText)).map(chain =>
          this.loadChain(wallet, chain),
        ),
      ),
    );
  }

  private async loadChain(wallet: Wallet, chain: AddressChain): Promise<ChainState> {
    const storedAddresses = await this.dependencies.syncRepository.loadAddresses(wallet.id, chain);
    const lastUsedIndex = storedAddresses.map(stored => stored.wasUsed).lastIndexOf(true);
    const lookaheadEnd = Math.min(lastUsedIndex + 1 + LOOKAHEAD_COUNT, MAX_ADDRESSES_PER_CHAIN);
    const endIndex = Math.max(lookaheadEnd, storedAddresses.length);
    return { wallet, chain, storedAddresses, lastUsedIndex, endIndex };
  }

  private async findDerivedAddress(
    chains: readonly ChainState[],
    script: string,
    { signal, onProgress }: LookupOptions,
  ): Promise<AddressLookupResult | null> {
    const { scheduler, syncRepository } = this.dependencies;
    const totalCount = chains.reduce(
      (count, state) => count + state.endIndex - state.storedAddresses.length,
      0,
    );
    let derivedCount = 0;
    for (const state of chains) {
      const { wallet, chain, storedAddresses, endIndex } = state;
      const deriveAddress = createAddressDeriver(parseDescriptor(wallet.descriptorText), chain);
      for (let start = storedAddresses.length; start < endIndex; start += BATCH_SIZE) {
        if (signal?.aborted) {
          return { status: 'cancelled' };
        }
        onProgress?.({ derivedCount, totalCount });
        const end = Math.min(start + BATCH_SIZE, endIndex);
        const batch = await deriveAddressRange(scheduler, deriveAddress, start, end);
        await syncRepository.saveCheckpoint(wallet.id, {
          derivedAddresses: batch,
          usedAddresses: [],
          rawTransactions: [],
        });
        derivedCount += batch.length;
        const derived = batch.find(candidate => candidate.script === script);
        if (derived) {
          return createMatch(state, derived, false);
        }
      }
    }
    return null;
  }
}

function findStoredAddress(chains: readonly ChainState[], script: string): AddressMatch | null {
  for (const state of chains) {
    const stored = state.storedAddresses.find(candidate => candidate.script === script);
    if (stored) {
      return createMatch(state, stored, stored.status !== null);
    }
  }
  return null;
}

function createMatch(
  { wallet, lastUsedIndex }: ChainState,
  { address, chain, index }: DerivedAddress,
  isUsed: boolean,
): AddressMatch {
  const requiredGapLimit = Math.max(0, index - lastUsedIndex);
  return { status: 'found', wallet, address, chain, index, isUsed, requiredGapLimit };
}
