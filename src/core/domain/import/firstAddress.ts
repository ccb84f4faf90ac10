import { decodeAddress } from '../descriptor/addressEncoding';
import { deriveAddressAtIndex } from '../descriptor/deriveAddress';
import { AppError } from '../errors/AppError';
import type { ExportedWallet } from './exportedWallet';

/** Keeps the readings of an export whose first receive address is the one that it states. */
export function selectByFirstAddress(
  wallets: readonly ExportedWallet[],
  statedAddress: string,
): ExportedWallet[] {
  const expectedAddress = decodeAddress(statedAddress)?.address;
  const matchingWallets = wallets.filter(
    ({ descriptor }) => deriveAddressAtIndex(descriptor, 'receive', 0).address === expectedAddress,
  );
  if (matchingWallets.length === 0) {
    throw new AppError('first_address_mismatch', 'stated address differs from receive index 0');
  }
  return matchingWallets;
}
