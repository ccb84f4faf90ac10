import type { SyncErrorCode } from '../../core/domain/errors/syncErrorCodes';
import type { ErrorTexts } from './errorText';

const TRY_ANOTHER_SERVER = 'Your saved data is unchanged. Sync again, or choose another server.';

export const SYNC_ERROR_TEXTS: ErrorTexts<SyncErrorCode> = {
  network_mismatch: ({ serverNetwork, walletNetwork }) => ({
    message:
      serverNetwork === 'unknown'
        ? 'The server is not on a Bitcoin network that Satglass knows.'
        : `The server is on ${serverNetwork}, but this wallet is on ${walletNetwork}.`,
    advice: 'Choose a server on the wallet’s network.',
  }),
  server_behind: ({ blockCount }) => ({
    message: `The server is ${blockCount} blocks behind the last sync.`,
    advice: 'It may still be catching up. Wait, choose another server, or use it anyway.',
  }),
  transaction_invalid: {
    message: 'The server sent an altered transaction.',
    advice: 'Your saved data is unchanged. Choose another server.',
  },
  history_invalid: {
    message: 'The server sent a transaction that does not belong to this wallet.',
    advice: 'Your saved data is unchanged. Choose another server.',
  },
  history_inconsistent: {
    message: 'The server’s answers contradict each other.',
    advice: TRY_ANOTHER_SERVER,
  },
  history_incomplete: {
    message: 'The server left out part of an address’s history, which may be past its limit.',
    advice: TRY_ANOTHER_SERVER,
  },
  address_limit_reached: {
    message: 'This wallet has more than 100,000 receive or change addresses.',
    advice: 'That is past the limit of Satglass. Your saved data is unchanged.',
  },
  offline: { message: 'You are offline.', advice: 'Connect to a network, then try again.' },
};
