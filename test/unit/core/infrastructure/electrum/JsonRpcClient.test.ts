import {
  IDLE_INTERVAL_MS,
  JsonRpcClient,
} from '../../../../../src/core/infrastructure/electrum/JsonRpcClient';
import { RequestWindow } from '../../../../../src/core/infrastructure/electrum/RequestWindow';
import { flushMicrotasks, ScriptedSocket } from '../../../../support/ScriptedSocket';
import { serveWithElectrumXCostLimits } from './electrumXCostModel';

function createClient() {
  const socket = new ScriptedSocket();
  const listener = { onNotification: jest.fn(), onIdle: jest.fn(), onFailure: jest.fn() };
  const client = new JsonRpcClient(
    socket,
    listener,
    { now: () => Date.now() },
    new RequestWindow(),
  );
  /** Resolves with the result, or with `{ errorCode }`. */
  const callMethod = (method = 'get', signal?: AbortSignal) =>
    client
      .call({ method, params: [], readResult: result => result }, signal)
      .catch(error => ({ errorCode: error.code }));
  const sendCalls = (count: number, signal?: AbortSignal) =>
    Promise.all(Array.from({ length: count }, () => callMethod('get', signal)));
  return { socket, listener, client, callMethod, sendCalls };
}

/** Advances fake time in steps until `promise` settles. */
async function runUntilSettled<Result>(promise: Promise<Result>, stepMs: number) {
  let isSettled = false;
  void promise.finally(() => (isSettled = true));
  while (!isSettled) {
    jest.advanceTimersByTime(stepMs);
    await flushMicrotasks();
  }
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('writing', () => {
  it('writes the calls of one tick as single requests in one socket write', async () => {
    const { socket, callMethod } = createClient();

    void callMethod('first');
    void callMethod('second');
    await flushMicrotasks();

    expect(socket.writes.map(String)).toEqual([
      '{"jsonrpc":"2.0","id":0,"method":"first","params":[]}\n' +
        '{"jsonrpc":"2.0","id":1,"method":"second","params":[]}\n',
    ]);
  });

  it('keeps at most 500 requests in flight', async () => {
    const { socket, sendCalls } = createClient();
    void sendCalls(600);
    await flushMicrotasks();

    socket.receive({ id: 3, result: null });
    await flushMicrotasks();

    expect(socket.requests).toHaveLength(501);
  });

  it('writes a subscription before requests that were queued earlier', async () => {
    const { socket, callMethod, sendCalls } = createClient();
    void sendCalls(600);
    await flushMicrotasks();

    void callMethod('blockchain.scripthash.subscribe');
    socket.receive({ id: 0, result: null });
    await flushMicrotasks();

    expect(socket.requests[500].method).toBe('blockchain.scripthash.subscribe');
  });

  it('answers 50,000 queued calls in order, with one timer and one abort listener', async () => {
    const { socket, sendCalls } = createClient();
    const { signal } = new AbortController();
    const addEventListener = jest.spyOn(signal, 'addEventListener');
    const timerCounts = new Set();

    const results = sendCalls(50_000, signal);
    for (let answeredCount = 0; answeredCount < 50_000; answeredCount += 500) {
      await flushMicrotasks();
      timerCounts.add(jest.getTimerCount());
      socket.receive(...socket.requests.slice(answeredCount).map(({ id }) => ({ id, result: id })));
    }

    expect((await results).every((result, index) => result === index)).toBe(true);
    expect([...timerCounts]).toEqual([1]);
    expect(addEventListener).toHaveBeenCalledTimes(1);
  });
});

describe('reading', () => {
  it('matches out-of-order responses by id', async () => {
    const { socket, sendCalls } = createClient();
    const results = sendCalls(2);
    await flushMicrotasks();

    socket.receive({ id: 1, result: 'second' }, { id: 0, result: 'first' });

    expect(await results).toEqual(['first', 'second']);
  });

  it('reads a line that is split at every byte, also inside a character', async () => {
    const { socket, callMethod } = createClient();
    const result = callMethod();
    await flushMicrotasks();

    Buffer.from('{"id":0,"result":"₿"}\n').forEach(byte => socket.receiveBytes(Buffer.of(byte)));

    expect(await result).toBe('₿');
  });

  it.each([
    ['padding', '{"id":0,"result":7      }\n'],
    ['a carriage return', '{"id":0,"result":7}\r\n'],
    ['an empty line before it', '\n{"id":0,"result":7}\n'],
    ['a notification without params before it', '{"method":"x"}\n{"id":0,"result":7}\n'],
    ['a null error', '{"id":0,"result":7,"error":null}\n'],
  ])('reads a response with %s', async (_, text) => {
    const { socket, callMethod } = createClient();
    const result = callMethod();
    await flushMicrotasks();

    socket.receiveBytes(text);

    expect(await result).toBe(7);
  });

  it('rejects only the call that an error names', async () => {
    const { socket, sendCalls } = createClient();
    const results = sendCalls(2);
    await flushMicrotasks();

    socket.receive({ id: 0, error: 'Too many history entries' }, { id: 1, result: 'ok' });

    expect(await results).toEqual([{ errorCode: 'history_too_large' }, 'ok']);
  });

  it.each([
    [
      'id null',
      '{"id":null,"error":{"code":-101,"message":"excessive resource usage"}}',
      'server_busy',
    ],
    ['an error with no id', '{"error":"parse error"}', 'server_error'],
    ['text that is not JSON', 'HTTP/1.1 400 Bad Request', 'response_malformed'],
    ['an array', '[{"id":0,"result":1}]', 'response_malformed'],
    ['an unknown id', '{"id":99,"result":1}', 'response_malformed'],
    ['an empty object', '{}', 'response_malformed'],
  ])('fails the connection and every call on %s', async (_, line, errorCode) => {
    const { socket, listener, sendCalls } = createClient();
    const results = sendCalls(2);
    await flushMicrotasks();

    socket.receiveBytes(`${line}\n`);

    expect(await results).toEqual([{ errorCode }, { errorCode }]);
    expect(socket.isClosed).toBe(true);
    expect(listener.onFailure).toHaveBeenCalledTimes(1);
  });

  it('reads a line of exactly 16 MiB', async () => {
    const { socket, callMethod } = createClient();
    const result = callMethod();
    await flushMicrotasks();

    socket.receiveBytes(`${'{"id":0,"result":7}'.padEnd(16 * 1024 * 1024)}\n`);

    expect(await result).toBe(7);
  });

  it('fails as soon as an unterminated line exceeds 16 MiB', async () => {
    const { socket, callMethod } = createClient();
    const result = callMethod();
    await flushMicrotasks();

    for (let chunkIndex = 0; chunkIndex <= 1024; chunkIndex++) {
      socket.receiveBytes(Buffer.alloc(16 * 1024, ' '));
    }

    expect(await result).toEqual({ errorCode: 'response_too_large' });
  });
});

describe('timeout', () => {
  it('closes the connection and reports it as lost after 15 s without a response', async () => {
    const { socket, listener, callMethod } = createClient();
    const result = callMethod();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(socket.isClosed).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toEqual({ errorCode: 'request_timeout' });
    expect(socket.isClosed).toBe(true);
    expect(listener.onFailure).toHaveBeenCalledTimes(1);
  });

  it('restarts when an earlier call is answered', async () => {
    const { socket, sendCalls } = createClient();
    const results = sendCalls(3);

    for (const id of [0, 1, 2]) {
      await jest.advanceTimersByTimeAsync(14_000);
      socket.receive({ id, result: id });
    }

    expect(await results).toEqual([0, 1, 2]);
  });

  it('does not restart for a later call, its response or a notification', async () => {
    const { socket, callMethod } = createClient();
    const result = callMethod();
    await jest.advanceTimersByTimeAsync(14_000);

    void callMethod();
    await flushMicrotasks();
    socket.receive({ id: 1, result: 1 }, { method: 'notify', params: [] });
    await jest.advanceTimersByTimeAsync(1000);

    expect(await result).toEqual({ errorCode: 'request_timeout' });
  });

  it('calls onIdle only after the idle interval with nothing in flight', async () => {
    const { socket, listener, callMethod } = createClient();
    void callMethod();
    await jest.advanceTimersByTimeAsync(10_000);
    socket.receive({ id: 0, result: null });

    await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS - 1);
    expect(listener.onIdle).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(listener.onIdle).toHaveBeenCalledTimes(1);
  });
});

describe('window', () => {
  it.each([600, 5000])('stays at 500 with a steady round trip of %i ms', async roundTripMs => {
    const { socket, sendCalls } = createClient();
    socket.onRequest = ({ id }) => setTimeout(() => socket.receive({ id, result: 1 }), roundTripMs);

    await runUntilSettled(sendCalls(3000), roundTripMs);

    const lineCounts = socket.writes.map(bytes => String(bytes).split('\n').length - 1);
    expect(lineCounts).toEqual([500, 500, 500, 500, 500, 500]);
  });

  it('finishes 10,000 calls under the cost limits of ElectrumX with no failure', async () => {
    const { socket, sendCalls } = createClient();
    serveWithElectrumXCostLimits(socket);

    const results = await runUntilSettled(sendCalls(10_000), 1000);

    expect(new Set(results)).toEqual(new Set(['ok']));
  });
});

describe('cancellation', () => {
  it('never writes a call that is aborted while queued', async () => {
    const { socket, callMethod } = createClient();
    const controller = new AbortController();

    const result = callMethod('aborted', controller.signal);
    void callMethod('kept');
    controller.abort();

    expect(await result).toEqual({ errorCode: 'cancelled' });
    expect(socket.requests.map(request => request.method)).toEqual(['kept']);
  });

  it('rejects an aborted call in flight at once, and accepts its late response', async () => {
    const { socket, callMethod } = createClient();
    const controller = new AbortController();
    const result = callMethod('get', controller.signal);
    await flushMicrotasks();

    controller.abort();
    expect(await result).toEqual({ errorCode: 'cancelled' });
    socket.receive({ id: 0, result: 1 });

    expect(socket.isClosed).toBe(false);
  });

  it('cancels written and queued calls on close, and leaves no timer', async () => {
    const { listener, client, sendCalls } = createClient();
    const results = sendCalls(600);
    await flushMicrotasks();

    client.close();

    expect(await results).toEqual(Array(600).fill({ errorCode: 'cancelled' }));
    expect(jest.getTimerCount()).toBe(0);
    expect(listener.onFailure).not.toHaveBeenCalled();
  });

  it('rejects pending and later calls when the peer closes the socket', async () => {
    const { socket, callMethod } = createClient();
    const pendingResult = callMethod();
    await flushMicrotasks();

    socket.closeFromPeer();

    expect(await pendingResult).toEqual({ errorCode: 'connection_closed' });
    expect(await callMethod()).toEqual({ errorCode: 'connection_closed' });
    expect(jest.getTimerCount()).toBe(0);
  });
});
