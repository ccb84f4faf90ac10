import type { SavedSource } from '../../domain/source/types';

export interface SourceRepository {
  /** Returns null until the user saves a source. */
  getSource(): Promise<SavedSource | null>;
}
