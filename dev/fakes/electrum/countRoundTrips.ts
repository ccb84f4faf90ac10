import type { FakeElectrumServer } from '../FakeElectrumServer';

/** Client and server share one event loop, so this many turns without a request mean it waits. */
const IDLE_TURN_COUNT = 15;

/**
 * Holds every response until the client has nothing more to send, then releases them together.
 * Returns how many such rounds `operation` needs, which does not depend on the machine's speed.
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
  let idleTurnCount = 0;
  while (!isDone) {
    const heldCount = releases.length;
    await new Promise(resolve => setTimeout(resolve, 1));
    idleTurnCount = releases.length === heldCount ? idleTurnCount + 1 : 0;
    if (heldCount > 0 && idleTurnCount >= IDLE_TURN_COUNT) {
      roundTripCount += 1;
      releases.splice(0).forEach(release => release());
    }
  }
  server.interceptRequest = () => undefined;
  await result;
  return roundTripCount;
}
