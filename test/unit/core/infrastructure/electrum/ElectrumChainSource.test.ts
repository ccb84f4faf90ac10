import { ElectrumChainSource } from '../../../../../src/core/infrastructure/electrum/ElectrumChainSource';
import { IDLE_INTERVAL_MS } from '../../../../../src/core/infrastructure/electrum/JsonRpcClient';
import { RequestWindow } from '../../../../../src/core/infrastructure/electrum/RequestWindow';
import { flushMicrotasks, ScriptedSocket } from '../../../../support/ScriptedSocket';

const GENESIS_HEADER =
  '0100000000000000000000000000000000000000000000000000000000000000000000003ba3edfd7a7b12b27ac72c3e67768f617fc81bc3888a51323a9fb8aa4b1e5e4a29ab5f49ffff001d1dac2b7c';
const GENESIS_HASH = '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f';
const TIP = { height: 800_010, hex: '11'.repeat(80) };
const NEXT_TIP = { height: 800_011, hex: '22'.repeat(80) };
const SCRIPT_HASH = 'aa'.repeat(32);
const OTHER_SCRIPT_HASH = 'bb'.repeat(32);
const TXID = 'cc'.repeat(32);
const OLD_STATUS = '01'.repeat(32);
const NEW_STATUS = '02'.repeat(32);
const REFUSAL = { code: -32603, message: 'subscription limit reached (100 max per client)' };
const { signal } = new AbortController();

const notifyStatus = (status: unknown) => ({
  method: 'blockchain.scripthash.subscribe',
  params: [SCRIPT_HASH, status],
});
const notifyTip = (tip: object) => ({ method: 'blockchain.headers.subscribe', params: [tip] });

function startHandshake(handshakeSignal = signal) {
  const socket = new ScriptedSocket();
  const listener = { onTipChange: jest.fn(), onDisconnect: jest.fn() };
  const connecting = ElectrumChainSource.connect(
    socket,
    listener,
    Date,
    new RequestWindow(),
    handshakeSignal,
  );
  return { socket, listener, connecting };
}

async function connectSource() {
  const { socket, listener, connecting } = startHandshake();
  await flushMicrotasks();
  socket.receive({ id: 0, result: ['ElectrumX 1.18.0', '1.4.2'] });
  await flushMicrotasks();
  socket.receive({ id: 1, result: TIP }, { id: 2, result: GENESIS_HEADER });
  const source = await connecting;
  socket.requests = [];

  /** Delivers `messages` in one read. One without `method` answers the last request. */
  async function sendResponse(...messages: object[]) {
    await flushMicrotasks();
    const { id } = socket.requests.at(-1);
    socket.receive(
      ...messages.map(message => ('method' in message ? message : { id, ...message })),
    );
  }
  const onChange = jest.fn();
  const subscribeAddress = () => source.subscribeScriptHash(SCRIPT_HASH, onChange, signal);
  return { socket, listener, source, sendResponse, onChange, subscribeAddress };
}

async function connectAndSubscribe() {
  const connection = await connectSource();
  await Promise.all([
    connection.subscribeAddress(),
    connection.sendResponse({ result: OLD_STATUS }),
  ]);
  connection.socket.requests = [];
  return connection;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('handshake', () => {
  it('sends server.version first and alone, with an empty client name', async () => {
    const { socket } = startHandshake();

    await flushMicrotasks();

    expect(socket.requests).toMatchObject([
      { method: 'server.version', params: ['', ['1.4', '1.4.2']] },
    ]);
  });

  it('then requests the tip and the genesis header in one write', async () => {
    const { socket } = startHandshake();
    await flushMicrotasks();

    socket.receive({ id: 0, result: ['electrs/0.11.1', '1.4'] });
    await flushMicrotasks();

    expect(socket.writes).toHaveLength(2);
    expect(socket.requests.slice(1)).toMatchObject([
      { method: 'blockchain.headers.subscribe', params: [] },
      { method: 'blockchain.block.header', params: [0] },
    ]);
  });

  it('exposes the genesis hash and the tip without calling the listener', async () => {
    const { source, listener } = await connectSource();

    expect(source).toMatchObject({ genesisHash: GENESIS_HASH, latestTip: { height: 800_010 } });
    expect(listener.onTipChange).not.toHaveBeenCalled();
  });

  it('rejects with the step, and does not call onDisconnect, when the peer closes', async () => {
    const { socket, listener, connecting } = startHandshake();

    socket.closeFromPeer();

    await expect(connecting).rejects.toMatchObject({
      code: 'connection_closed',
      details: { step: 'handshake' },
    });
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  it('closes the socket and leaves no timer when aborted', async () => {
    const controller = new AbortController();
    const { socket, connecting } = startHandshake(controller.signal);
    await flushMicrotasks();

    controller.abort();

    await expect(connecting).rejects.toMatchObject({ code: 'cancelled' });
    expect(socket.isClosed).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('results', () => {
  it('returns mempool heights 0 and -1 unchanged', async () => {
    const { source, sendResponse } = await connectSource();
    const history = source.getHistory(SCRIPT_HASH, signal);

    await sendResponse({ result: [0, -1].map(height => ({ tx_hash: TXID, height, fee: 200 })) });

    expect(await history).toEqual([
      { txid: TXID, height: 0 },
      { txid: TXID, height: -1 },
    ]);
  });

  it('returns unspent outputs', async () => {
    const { source, sendResponse } = await connectSource();
    const outputs = source.listUnspent(SCRIPT_HASH, signal);

    await sendResponse({ result: [{ tx_hash: TXID, tx_pos: 1, height: 5, value: 546 }] });

    expect(await outputs).toEqual([{ txid: TXID, vout: 1, valueSats: 546 }]);
  });

  it.each([
    ['getHistory', null],
    ['getHistory', undefined],
    ['getHistory', [null]],
    ['getHistory', [{ tx_hash: 'zz'.repeat(32), height: 1 }]],
    ['getHistory', [{ tx_hash: TXID, height: '1' }]],
    ['getHistory', [{ tx_hash: TXID, height: -2 }]],
    ['getHistory', [{ tx_hash: TXID, height: 1.5 }]],
    ['listUnspent', [{ tx_hash: TXID, tx_pos: 0, value: -1 }]],
    ['listUnspent', [{ tx_hash: TXID, value: 1 }]],
    ['getTx', { hex: '00' }],
    ['getBlockHeader', '00'.repeat(79)],
  ])('rejects %s with response_malformed when the result is %j', async (methodName, result) => {
    const { source, sendResponse } = await connectSource();
    const call = source[methodName](TXID, signal);

    await sendResponse({ result });

    await expect(call).rejects.toMatchObject({ code: 'response_malformed' });
  });

  it('does not read a missing result as an unused address', async () => {
    const { subscribeAddress, sendResponse } = await connectSource();
    const status = subscribeAddress();

    await sendResponse({});

    await expect(status).rejects.toMatchObject({ code: 'response_malformed' });
  });
});

describe('tip', () => {
  it('follows a notification, also to another block at the same height', async () => {
    const { socket, source, listener } = await connectSource();
    const previousHash = source.latestTip.hash;

    socket.receive(notifyTip({ ...NEXT_TIP, height: TIP.height }));

    expect(source.latestTip.hash).not.toBe(previousHash);
    expect(listener.onTipChange).toHaveBeenCalledTimes(1);
  });

  it('ignores a repeated notification', async () => {
    const { socket, listener } = await connectSource();

    socket.receive(notifyTip(TIP));

    expect(listener.onTipChange).not.toHaveBeenCalled();
  });

  it.each([
    ['before', [notifyTip(NEXT_TIP), { result: TIP }]],
    ['after', [{ result: TIP }, notifyTip(NEXT_TIP)]],
  ])('keeps a later block that is notified just %s the response', async (_, messages) => {
    const { source, sendResponse } = await connectSource();

    await Promise.all([source.getTip(signal), sendResponse(...messages)]);

    expect(source.latestTip.height).toBe(800_011);
  });
});

describe('subscriptions', () => {
  it('answers a subscribed script hash without a request', async () => {
    const { socket, subscribeAddress } = await connectAndSubscribe();

    expect(await subscribeAddress()).toBe(OLD_STATUS);
    expect(socket.requests).toEqual([]);
  });

  it('shares one request between concurrent calls', async () => {
    const { socket, subscribeAddress, sendResponse } = await connectSource();
    const statuses = Promise.all([subscribeAddress(), subscribeAddress()]);

    await sendResponse({ result: null });

    expect(await statuses).toEqual([null, null]);
    expect(socket.requests).toHaveLength(1);
  });

  it('answers the second caller when the first aborts a shared request', async () => {
    const { source, subscribeAddress, sendResponse } = await connectSource();
    const controller = new AbortController();
    const abortedStatus = source.subscribeScriptHash(SCRIPT_HASH, jest.fn(), controller.signal);
    const status = subscribeAddress();

    controller.abort();
    await expect(abortedStatus).rejects.toMatchObject({ code: 'cancelled' });
    await sendResponse({ result: OLD_STATUS });

    expect(await status).toBe(OLD_STATUS);
  });

  it('calls a twice-registered onChange once per changed status', async () => {
    const { socket, subscribeAddress, onChange } = await connectAndSubscribe();
    await subscribeAddress();

    socket.receive(notifyStatus(NEW_STATUS), notifyStatus(NEW_STATUS));

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('caches a notification that follows the response in the same read', async () => {
    const { socket, subscribeAddress, sendResponse } = await connectSource();

    await Promise.all([
      subscribeAddress(),
      sendResponse({ result: OLD_STATUS }, notifyStatus(NEW_STATUS)),
    ]);

    expect(await subscribeAddress()).toBe(NEW_STATUS);
    expect(socket.requests).toHaveLength(1);
  });

  it('asks the server again when a different notification overtook the response', async () => {
    const { subscribeAddress, sendResponse, onChange } = await connectSource();
    await Promise.all([
      subscribeAddress(),
      sendResponse(notifyStatus(NEW_STATUS), { result: OLD_STATUS }),
    ]);
    expect(onChange).toHaveBeenCalled();

    const status = subscribeAddress();
    await sendResponse({ result: NEW_STATUS });

    expect(await status).toBe(NEW_STATUS);
  });

  it('asks the server again after clearStatusCache, and tells the other listeners', async () => {
    const { source, sendResponse, onChange } = await connectAndSubscribe();
    const requesterOnChange = jest.fn();

    source.clearStatusCache();
    const status = source.subscribeScriptHash(SCRIPT_HASH, requesterOnChange, signal);
    await sendResponse({ result: NEW_STATUS });

    expect(await status).toBe(NEW_STATUS);
    expect(onChange).toHaveBeenCalledTimes(1);
    expect(requesterOnChange).not.toHaveBeenCalled();
  });

  it('writes no queued or later subscription after the first refusal', async () => {
    const { socket, source, sendResponse } = await connectSource();
    const subscribeAtIndex = (index: number) =>
      source
        .subscribeScriptHash(String(index).padStart(64, '0'), jest.fn(), signal)
        .catch(error => error.code);
    const outcomes = Array.from({ length: 600 }, (_, index) => subscribeAtIndex(index));

    await sendResponse({ error: REFUSAL });

    expect(await outcomes[599]).toBe('subscription_refused');
    expect(await subscribeAtIndex(600)).toBe('subscription_refused');
    expect(socket.requests).toHaveLength(500);
  });

  it('keeps accepted subscriptions after a refusal', async () => {
    const { source, subscribeAddress, sendResponse } = await connectAndSubscribe();
    const refusedStatus = source.subscribeScriptHash(OTHER_SCRIPT_HASH, jest.fn(), signal);
    await sendResponse({ error: REFUSAL });
    await expect(refusedStatus).rejects.toMatchObject({ code: 'subscription_refused' });

    expect(await subscribeAddress()).toBe(OLD_STATUS);
  });

  it('returns no cached status once the connection is lost', async () => {
    const { socket, subscribeAddress } = await connectAndSubscribe();

    socket.closeFromPeer();

    await expect(subscribeAddress()).rejects.toMatchObject({ code: 'connection_closed' });
  });

  it('reports the connection as lost on a malformed notification', async () => {
    const { socket, listener } = await connectAndSubscribe();

    socket.receive(notifyStatus(42));

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });
});

describe('keep-alive', () => {
  it('pings an idle connection again after an error response', async () => {
    const { socket, sendResponse } = await connectSource();

    await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS);
    await sendResponse({ error: { code: -32603, message: 'unavailable index' } });
    await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS);

    expect(socket.requests.map(request => request.method)).toEqual(['server.ping', 'server.ping']);
  });

  it('reports the connection as lost when a ping gets no response', async () => {
    const { listener } = await connectSource();

    await jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS + 15_000);

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer after close', async () => {
    const { source } = await connectSource();

    source.close();

    expect(jest.getTimerCount()).toBe(0);
  });
});
