import type {
  AppLifecycle,
  AppStatus,
  Unsubscribe,
} from '../../../src/core/application/ports/deviceServices';

export class FakeAppLifecycle implements AppLifecycle {
  private status: AppStatus = 'active';
  private readonly listeners = new Set<(status: AppStatus) => void>();

  getStatus(): AppStatus {
    return this.status;
  }

  setStatus(status: AppStatus): void {
    this.status = status;
    [...this.listeners].forEach(listener => listener(status));
  }

  subscribe(listener: (status: AppStatus) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
