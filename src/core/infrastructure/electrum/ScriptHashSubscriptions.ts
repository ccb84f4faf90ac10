import { hasErrorCode, type AppError } from '../../domain/errors/AppError';
import { parseStatus } from './electrumResults';
import type { JsonRpcClient } from './JsonRpcClient';

export const SUBSCRIBE_METHOD = 'blockchain.scripthash.subscribe';

type Status = string | null;

interface Subscription {
  readonly listeners: Set<() => void>;
  /** The last status received. Undefined until the server reports one. */
  status: Status | undefined;
  /** Whether `status` may be returned without a request. */
  isCached: boolean;
  /** Whether a notification has arrived since the last request was made. */
  wasNotified: boolean;
  pendingRequest: { readonly status: Promise<Status>; readonly signal: AbortSignal } | null;
}

/** The script hash subscriptions of one connection, with their last statuses. */
export class ScriptHashSubscriptions {
  private readonly subscriptions = new Map<string, Subscription>();
  private refusal: AppError | null = null;

  constructor(private readonly client: JsonRpcClient) {}

  async subscribe(scriptHash: string, onChange: () => void, signal: AbortSignal): Promise<Status> {
    this.client.assertUsable(signal);
    const subscription = this.getOrCreateSubscription(scriptHash);
    subscription.listeners.add(onChange);
    if (subscription.isCached && subscription.status !== undefined) {
      return subscription.status;
    }
    if (this.refusal !== null && subscription.status === undefined) {
      throw this.refusal;
    }

    const request = subscription.pendingRequest ?? {
      status: this.requestStatus(scriptHash, subscription, onChange, signal),
      signal,
    };
    subscription.pendingRequest = request;
    try {
      return await request.status;
    } catch (error) {
      // The abort of the caller that started a shared request does not cancel the other callers.
      if (request.signal.aborted && !signal.aborted) {
        return this.subscribe(scriptHash, onChange, signal);
      }
      throw error;
    }
  }

  clearStatusCache(): void {
    this.subscriptions.forEach(subscription => {
      subscription.isCached = false;
    });
  }

  handleNotification([scriptHash, rawStatus]: readonly unknown[]): void {
    const status = parseStatus(rawStatus);
    const subscription = typeof scriptHash === 'string' && this.subscriptions.get(scriptHash);
    if (!subscription) {
      return;
    }
    const hasChanged = status !== subscription.status;
    subscription.status = status;
    subscription.wasNotified = true;
    if (hasChanged) {
      subscription.listeners.forEach(listener => listener());
    }
  }

  private getOrCreateSubscription(scriptHash: string): Subscription {
    const subscription = this.subscriptions.get(scriptHash) ?? {
      listeners: new Set(),
      status: undefined,
      isCached: false,
      wasNotified: false,
      pendingRequest: null,
    };
    this.subscriptions.set(scriptHash, subscription);
    return subscription;
  }

  private async requestStatus(
    scriptHash: string,
    subscription: Subscription,
    requester: () => void,
    signal: AbortSignal,
  ): Promise<Status> {
    subscription.wasNotified = false;
    try {
      const readResult = (result: unknown): Status =>
        this.applyResponse(subscription, parseStatus(result), requester);
      return await this.client.call(
        { method: SUBSCRIBE_METHOD, params: [scriptHash], readResult },
        signal,
      );
    } catch (error) {
      if (this.refusal === null && hasErrorCode(error, 'subscription_refused')) {
        this.refusal = error;
        this.client.rejectQueuedCalls(SUBSCRIBE_METHOD, error);
      }
      throw error;
    } finally {
      subscription.pendingRequest = null;
    }
  }

  private applyResponse(subscription: Subscription, status: Status, requester: () => void): Status {
    const hasChanged = subscription.status !== undefined && subscription.status !== status;
    // Servers answer out of order, so a notification that overtook this response may be the newer
    // of the two. Neither is cached, and the listeners ask again.
    const isAmbiguous = hasChanged && subscription.wasNotified;
    subscription.status = status;
    subscription.isCached = !isAmbiguous;
    if (hasChanged) {
      // A server sends no notification for a status that it has already returned.
      subscription.listeners.forEach(listener => {
        if (isAmbiguous || listener !== requester) {
          listener();
        }
      });
    }
    return status;
  }
}
