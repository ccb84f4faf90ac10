import { connectSource, SCRIPT_HASH, signal } from './chainSourceSetup';

const OTHER_SCRIPT_HASH = 'bb'.repeat(32);
const OLD_STATUS = '01'.repeat(32);
const NEW_STATUS = '02'.repeat(32);
const REFUSAL = { code: -32603, message: 'subscription limit reached (100 max per client)' };

const notifyStatus = (status: unknown) => ({
  method: 'blockchain.scripthash.subscribe',
  params: [SCRIPT_HASH, status],
});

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
