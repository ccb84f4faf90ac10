import type { Finding } from '../../domain/privacy/types';
import type { SavedSource } from '../../domain/source/types';

export interface SourceRepository {
  /** Returns null until the user saves a source. */
  getSource(): Promise<SavedSource | null>;
  /** Replaces the source and its findings in one transaction. `savedAt` is in Unix milliseconds. */
  saveSource(source: SavedSource, findings: readonly Finding[], savedAt: number): Promise<void>;
  /** `testedAt` is in Unix milliseconds. */
  saveTestResult(tipHeight: number, testedAt: number): Promise<void>;
}
