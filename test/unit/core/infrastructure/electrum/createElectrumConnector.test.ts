import { randomBytes } from 'node:crypto';
import { createOwnSource } from '../../../../../dev/fakes/createOwnSource';
import { createElectrumConnector } from '../../../../../src/core/infrastructure/electrum/createElectrumConnector';
import { REQUEST_TIMEOUT_MS } from '../../../../../src/core/infrastructure/electrum/JsonRpcClient';
import { flushMicrotasks, ScriptedSocket } from '../../../../support/ScriptedSocket';

const OWN_SOURCE = createOwnSource({ host: 'electrum.test', port: 50001 });
const TOR_SOURCE = { ...OWN_SOURCE, mode: 'tor_public', proxy: { host: '127.0.0.1', port: 9050 } };
const SOCKS_REPLIES = [5, 0, 5, 0, 0, 1, 0, 0, 0, 0, 0, 0];
const HEADER_HEX = '11'.repeat(80);
const HANDSHAKE_RESULTS = [['electrs', '1.4'], { height: 1, hex: HEADER_HEX }, HEADER_HEX];
const { signal } = new AbortController();

/** Returns a function that connects, makes `callCount` calls, and returns those that were written. */
function createRequestSender() {
  let socket: ScriptedSocket;
  const device = { connectSocket: async () => socket, getRandomBytes: randomBytes, clock: Date };
  const connectSource = createElectrumConnector({ device } as any);

  return async (config, callCount = 600) => {
    socket = new ScriptedSocket(SOCKS_REPLIES);
    socket.onRequest = ({ id }) => {
      if (id < HANDSHAKE_RESULTS.length) {
        socket.receive({ id, result: HANDSHAKE_RESULTS[id] });
      }
    };
    const source = await connectSource(config, { onTipChange() {}, onDisconnect() {} }, signal);
    void Promise.allSettled(Array.from({ length: callCount }, () => source.getTip(signal)));
    await flushMicrotasks();
    return { socket, requests: socket.requests.slice(HANDSHAKE_RESULTS.length) };
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reconnects with a quarter of the window after a full window timed out', async () => {
  const sendRequests = createRequestSender();
  await sendRequests(OWN_SOURCE);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  const { requests } = await sendRequests(OWN_SOURCE);

  expect(requests.length / 500).toBeCloseTo(0.25);
});

it('reconnects with the minimum window after a full window failed with server_busy', async () => {
  const sendRequests = createRequestSender();
  const { socket, requests: failedRequests } = await sendRequests(OWN_SOURCE);
  socket.receive(...failedRequests.map(({ id }) => ({ id, error: 'server busy' })));
  socket.closeFromPeer();

  const { requests } = await sendRequests(OWN_SOURCE);

  expect(requests.length).toBeLessThan(20);
});

it.each([
  ['after a single request timed out', OWN_SOURCE, 1, OWN_SOURCE],
  ['to another endpoint', OWN_SOURCE, 600, { ...OWN_SOURCE, port: 50002 }],
  ['in tor_public, where a shared size would link wallets', TOR_SOURCE, 600, TOR_SOURCE],
])('connects with the full window %s', async (_, firstConfig, callCount, secondConfig) => {
  const sendRequests = createRequestSender();
  await sendRequests(firstConfig, callCount);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  const { requests } = await sendRequests(secondConfig);

  expect(requests).toHaveLength(500);
});
