import { ScriptedSocket } from '../../../../support/ScriptedSocket';

/**
 * ElectrumX at its default limits: the cost sets a delay and a concurrency, a request that waits
 * for 30 s fails, and output is buffered for a second.
 */
export function serveWithElectrumXCostLimits(socket: ScriptedSocket) {
  const waitingRequests = [];
  let bufferedResponses = [];
  let activeCount = 0;
  let cost = 0;
  setInterval(() => {
    cost = Math.max(0, cost - 1);
    socket.receive(...bufferedResponses);
    bufferedResponses = [];
  }, 1000);

  function startRequests() {
    const throttle = Math.max(0, (cost - 1000) / 9000);
    while (waitingRequests.length > 0 && activeCount < Math.ceil(10 * (1 - throttle))) {
      const { id, receivedAt } = waitingRequests.shift();
      activeCount++;
      setTimeout(() => {
        const error = { code: -102, message: 'server busy - request timed out' };
        bufferedResponses.push(
          Date.now() - receivedAt > 30_000 ? { id, error } : { id, result: 'ok' },
        );
        cost += 1.15;
        activeCount--;
        startRequests();
      }, 2500 * throttle);
    }
  }
  socket.onRequest = ({ id }) => {
    waitingRequests.push({ id, receivedAt: Date.now() });
    startRequests();
  };
}
