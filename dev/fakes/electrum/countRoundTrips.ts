import { setTimeout as delay } from 'node:timers/promises';
import type { FakeElectrumServer } from '../FakeElectrumServer';

/** Client and server share one event loop, so this many turns without a request mean it waits. */
const IDLE_TURN_COUNT = 15;

/** Resolves when the client has nothing more to send, whatever the machine's speed. */
export async function waitUntilIdle(server: FakeElectrumServer): Promise<void> {
  for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
    const requestCount = server.requests.length;
    await delay(1);
    idleTurnCount = server.requests.length === requestCount ? idleTurnCount + 1 : 0;
  }
}

/**
 * Holds every response until the client is idle, then releases them together. Returns how many such
 * rounds `operation` needs.
 */
export async function countRoundTrips(
  server: FakeElectrumServer,
  operation: () => Promise<unknown>,
): Promise<number> {
  const releases: (() => void)[] = [];
  server.interceptRequest = () => ({
    action: 'stall',
    until: new Promise<void>(resolve => releases.push(resolve)),
  });
  let isDone = false;
  const result = operation().finally(() => (isDone = true));
  let roundTripCount = 0;
  while (!isDone) {
    await waitUntilIdle(server);
    if (releases.length > 0) {
      roundTripCount += 1;
      releases.splice(0).forEach(release => release());
    }
  }
  server.interceptRequest = () => undefined;
  await result;
  return roundTripCount;
}
