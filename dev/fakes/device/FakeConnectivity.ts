import type { Connectivity, Unsubscribe } from '../../../src/core/application/ports/deviceServices';

export class FakeConnectivity implements Connectivity {
  private hasNetwork = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  async isOnline(): Promise<boolean> {
    return this.hasNetwork;
  }

  setOnline(isOnline: boolean): void {
    this.hasNetwork = isOnline;
    [...this.listeners].forEach(listener => listener(isOnline));
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
