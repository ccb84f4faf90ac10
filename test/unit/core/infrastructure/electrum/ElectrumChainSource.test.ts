import { IDLE_INTERVAL_MS } from '../../../../../src/core/infrastructure/electrum/JsonRpcClient';
import { flushMicrotasks } from '../../../../support/ScriptedSocket';
import { connectSource, SCRIPT_HASH, signal, startHandshake, TIP } from './chainSourceSetup';

const GENESIS_HASH = '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f';
const NEXT_TIP = { height: 800_011, hex: '22'.repeat(80) };
const TXID = 'cc'.repeat(32);
const notifyTip = (tip: object) => ({ method: 'blockchain.headers.subscribe', params: [tip] });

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
