import { DEFAULT_GAP_LIMIT } from '../wallet/walletRules';
import type { WalletCandidate } from './types';

/** The user's own limit comes first, then the one that the export proposes. */
export function selectGapLimit(candidate: WalletCandidate, chosenGapLimit: number | null): number {
  return chosenGapLimit ?? candidate.proposedGapLimit ?? DEFAULT_GAP_LIMIT;
}
