import { parseFingerprint } from '../../domain/source/certificateTrust';
import { listSourceFindings } from '../../domain/source/sourceFindings';
import { isSameSource, parseSourceConfig } from '../../domain/source/sourceRules';
import { computeStaleTipHours } from '../../domain/source/staleTip';
import type { Endpoint, SavedSource, SourceConfig } from '../../domain/source/types';
import { identifyBlockchain, type Blockchain } from '../../domain/transaction/blockHeader';
import type { AppEvents } from '../events';
import type { CertificateRepository } from '../ports/certificateRepository';
import type { ChainSourceConnector, ChainSourceListener } from '../ports/chainSource';
import type { Clock } from '../ports/deviceServices';
import type { SourceRepository } from '../ports/sourceRepository';
import type { SyncService } from '../sync/SyncService';
import type { ObservedTip, TipMonitor } from './TipMonitor';

export interface SourceTestResult {
  readonly config: SourceConfig;
  readonly tipHeight: number;
  /** The tip's age when the server seems to be behind, and otherwise null. */
  readonly staleTipHours: number | null;
  readonly roundTripMs: number;
  /** Null when the server is on no Bitcoin network. */
  readonly blockchain: Blockchain | null;
  /** Unix milliseconds. */
  readonly testedAt: number;
}

interface Dependencies {
  readonly sourceRepository: SourceRepository;
  readonly certificateRepository: CertificateRepository;
  readonly connectChainSource: ChainSourceConnector;
  readonly tipMonitor: TipMonitor;
  readonly sync: Pick<SyncService, 'replaceSource'>;
  readonly events: AppEvents;
  readonly clock: Clock;
}

const NO_OP_LISTENER: ChainSourceListener = { onTipChange() {}, onDisconnect() {} };

export class SourceService {
  /** Kept so that a source that is tested and then saved is stored with its result. */
  private lastTestResult: SourceTestResult | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  getSource(): Promise<SavedSource | null> {
    return this.dependencies.sourceRepository.getSource();
  }

  /** Returns null until the saved source has been connected to since launch. */
  async getObservedTip(): Promise<ObservedTip | null> {
    const source = await this.getSource();
    return source && this.dependencies.tipMonitor.getTip(source);
  }

  /** Ends every connection to the previous source, stores `config`, and starts a resync. */
  async saveSource(config: SourceConfig): Promise<void> {
    const { sourceRepository, sync, events, clock } = this.dependencies;
    const source = await this.attachTestResult(parseSourceConfig(config));
    await sync.replaceSource(() =>
      sourceRepository.saveSource(source, listSourceFindings(source), clock.now()),
    );
    events.emit('dataChanged');
  }

  /** Connects to `config`, which need not be saved. Sends nothing about any wallet. */
  async testSource(config: SourceConfig, signal: AbortSignal): Promise<SourceTestResult> {
    const { sourceRepository, events } = this.dependencies;
    const result = await this.measureSource(parseSourceConfig(config), signal);
    this.lastTestResult = result;
    const savedSource = await sourceRepository.getSource();
    if (savedSource !== null && isSameSource(savedSource, result.config)) {
      await sourceRepository.saveTestResult(result.tipHeight, result.testedAt);
      events.emit('dataChanged');
    }
    return result;
  }

  /** Makes `endpoint` accept only the certificate with this SHA-256. */
  async approveCertificate(endpoint: Endpoint, sha256: string): Promise<void> {
    await this.dependencies.certificateRepository.replaceRecord(endpoint, {
      kind: 'pinned',
      sha256: parseFingerprint(sha256),
    });
  }

  /** Replaces the pin of `endpoint` with the system's trust, so that renewals need no review. */
  async approveSystemTrust(endpoint: Endpoint): Promise<void> {
    await this.dependencies.certificateRepository.replaceRecord(endpoint, { kind: 'system' });
  }

  private async measureSource(
    config: SourceConfig,
    signal: AbortSignal,
  ): Promise<SourceTestResult> {
    const { connectChainSource, clock } = this.dependencies;
    const chainSource = await connectChainSource(config, NO_OP_LISTENER, signal);
    const closeConnection = (): void => chainSource.close();
    signal.addEventListener('abort', closeConnection);
    try {
      const requestedAt = clock.now();
      const tip = await chainSource.getTip(signal);
      const testedAt = clock.now();
      return {
        config,
        tipHeight: tip.height,
        staleTipHours: computeStaleTipHours(tip.time, testedAt),
        roundTripMs: testedAt - requestedAt,
        blockchain: identifyBlockchain(chainSource.genesisHash),
        testedAt,
      };
    } finally {
      signal.removeEventListener('abort', closeConnection);
      closeConnection();
    }
  }

  private async attachTestResult(config: SourceConfig): Promise<SavedSource> {
    const result = this.lastTestResult;
    if (result !== null && isSameSource(result.config, config)) {
      return { ...config, lastTipHeight: result.tipHeight, lastTestAt: result.testedAt };
    }
    const savedSource = await this.getSource();
    return savedSource !== null && isSameSource(savedSource, config)
      ? savedSource
      : { ...config, lastTipHeight: null, lastTestAt: null };
  }
}
