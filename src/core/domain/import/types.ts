import type { Descriptor } from '../descriptor/types';
import type { WalletKind } from '../wallet/types';

export type ImportWarning = 'master_key' | 'no_change_chain' | 'entries_skipped';

/** One wallet that the user can choose to watch. */
export interface WalletCandidate {
  readonly descriptor: Descriptor;
  readonly kind: WalletKind;
  /** The extended public key alone when `kind` is "xpub", otherwise the formatted descriptor. */
  readonly keyText: string;
  /** The export's name for the wallet, short enough to be a label. */
  readonly name: string | null;
  /** Set when the export shows that the default gap limit may be too low. */
  readonly proposedGapLimit: number | null;
  readonly warnings: readonly ImportWarning[];
}

/** What the user must choose between. "none" means that there is exactly one candidate. */
export type CandidateChoice = 'none' | 'wallet' | 'script_type' | 'path_reading';

export interface WalletExport {
  readonly candidates: readonly WalletCandidate[];
  readonly choice: CandidateChoice;
}

export type QrAssemblyResult =
  | { readonly status: 'incomplete'; /** In 0..1. */ readonly progress: number }
  | { readonly status: 'complete'; readonly text: string };
