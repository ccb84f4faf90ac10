export type SourceMode = 'own' | 'tor_public' | 'direct_public';

export interface Endpoint {
  readonly host: string;
  readonly port: number;
}

export interface SourceConfig extends Endpoint {
  readonly mode: SourceMode;
  readonly useTls: boolean;
  /** With a proxy set, no mode connects directly. */
  readonly proxy: Endpoint | null;
}

export interface SavedSource extends SourceConfig {
  readonly lastTipHeight: number | null;
  /** Unix milliseconds. */
  readonly lastTestAt: number | null;
}
