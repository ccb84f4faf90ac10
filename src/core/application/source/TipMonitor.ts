import { formatEndpoint } from '../../domain/source/endpoint';
import { computeStaleTipHours } from '../../domain/source/staleTip';
import type { Endpoint } from '../../domain/source/types';
import type { ChainSource, ChainSourceConnector } from '../ports/chainSource';
import type { Clock } from '../ports/deviceServices';

export interface ObservedTip {
  readonly height: number;
  /** The tip's age when it was reported, if the server seems to be behind. Otherwise null. */
  readonly staleHours: number | null;
}

/** Remembers the last tip that each server reported since launch. It makes no request. */
export class TipMonitor {
  private readonly tipsByEndpoint = new Map<string, ObservedTip>();

  constructor(private readonly clock: Clock) {}

  getTip(endpoint: Endpoint): ObservedTip | null {
    return this.tipsByEndpoint.get(formatEndpoint(endpoint)) ?? null;
  }

  /** Returns a connector that behaves like `connect` and records the tips of its connections. */
  observeConnector(connect: ChainSourceConnector): ChainSourceConnector {
    return async (config, listener, signal) => {
      let source: ChainSource | null = null;
      const onTipChange = (): void => {
        this.recordTip(config, source);
        listener.onTipChange();
      };
      const onDisconnect = (): void => listener.onDisconnect();
      source = await connect(config, { onTipChange, onDisconnect }, signal);
      this.recordTip(config, source);
      return source;
    };
  }

  private recordTip(endpoint: Endpoint, source: ChainSource | null): void {
    if (source !== null) {
      const { height, time } = source.latestTip;
      const staleHours = computeStaleTipHours(time, this.clock.now());
      this.tipsByEndpoint.set(formatEndpoint(endpoint), { height, staleHours });
    }
  }
}
