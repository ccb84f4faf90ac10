import { createStore } from 'zustand/vanilla';
import type { ChainSourceConnector } from '../core/application/ports/chainSource';
import type { DeviceServices } from '../core/application/ports/deviceServices';
import { toErrorRecord, type ErrorRecord } from '../core/domain/errors/AppError';
import { deleteDatabase } from '../core/infrastructure/database/openDatabase';
import type { Session } from '../presentation/store/session';
import { openSession, type OpenSession } from './openSession';

type SessionState =
  | { readonly status: 'loading' }
  | { readonly status: 'open'; readonly session: Session }
  | { readonly status: 'open_failed'; readonly error: ErrorRecord; readonly failureCount: number }
  | { readonly status: 'wipe_failed' };

interface Dependencies {
  readonly device: DeviceServices;
  readonly chainSourceConnector: ChainSourceConnector | undefined;
}

/** Opens, closes and wipes the session, one operation at a time. No method rejects. */
export class SessionController {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private session: OpenSession | null = null;
  private failureCount = 0;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {}

  open(): Promise<void> {
    return this.enqueueAfterClose(() => this.openSession());
  }

  close(): Promise<void> {
    return this.enqueueAfterClose(async () => undefined);
  }

  /** Deletes the database and its key, then opens an empty session. */
  wipe(): Promise<void> {
    return this.enqueueAfterClose(async () => {
      try {
        await deleteDatabase(this.dependencies.device);
      } catch {
        this.state.setState({ status: 'wipe_failed' }, true);
        return;
      }
      await this.openSession();
    });
  }

  private enqueueAfterClose(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(() => this.closeSession()).then(operation);
    return this.lastOperation;
  }

  private async closeSession(): Promise<void> {
    this.state.setState({ status: 'loading' }, true);
    // A connection that fails to close must not prevent a wipe.
    await this.session?.close().catch(() => undefined);
    this.session = null;
  }

  private async openSession(): Promise<void> {
    const { device, chainSourceConnector } = this.dependencies;
    try {
      this.session = await openSession(device, chainSourceConnector);
      this.failureCount = 0;
      this.state.setState({ status: 'open', session: this.session }, true);
    } catch (error) {
      this.failureCount += 1;
      this.state.setState(
        { status: 'open_failed', error: toErrorRecord(error), failureCount: this.failureCount },
        true,
      );
    }
  }
}
