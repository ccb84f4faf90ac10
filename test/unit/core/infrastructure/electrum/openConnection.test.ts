import { randomBytes } from 'node:crypto';
import { createOwnSource } from '../../../../../dev/fakes/createOwnSource';
import { openConnection } from '../../../../../src/core/infrastructure/electrum/openConnection';
import { flushMicrotasks, ScriptedSocket } from '../../../../support/ScriptedSocket';

const ONION_HOST = `${'a'.repeat(56)}.onion`;
const PROXY = { host: '127.0.0.1', port: 9050 };
const OWN_SOURCE = createOwnSource({ host: 'electrum.test', port: 50001 });
const TOR_SOURCE = { ...OWN_SOURCE, mode: 'tor_public', proxy: PROXY };
const LOGIN_ACCEPTED = [5, 2, 1, 0];

/** The connector records its calls and opens nothing. `outcome` is "opened" or the error. */
function startOpening(config, socket: unknown = new ScriptedSocket()) {
  const controller = new AbortController();
  const connectSocket = jest.fn(async () => {
    if (socket instanceof Error) {
      throw socket;
    }
    return socket;
  });
  const dependencies = { device: { connectSocket, getRandomBytes: randomBytes } };
  const outcome = openConnection(config, dependencies as any, controller.signal).then(
    () => 'opened',
    error => error,
  );
  return { connectSocket, controller, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('route', () => {
  it.each([
    ['an onion host without a proxy', { ...OWN_SOURCE, host: ONION_HOST }, 'proxy_required'],
    [
      'an upper-case onion host with a root label',
      { ...OWN_SOURCE, host: 'A.ONION.' },
      'proxy_required',
    ],
    ['tor_public without a proxy', { ...TOR_SOURCE, proxy: null }, 'proxy_required'],
    [
      'an onion proxy',
      { ...TOR_SOURCE, proxy: { host: ONION_HOST, port: 9050 } },
      'proxy_is_onion',
    ],
  ])('refuses %s before opening a socket', async (_, config, code) => {
    const { connectSocket, outcome } = startOpening(config);

    expect(await outcome).toMatchObject({ code });
    expect(connectSocket).not.toHaveBeenCalled();
  });

  it.each(['own', 'tor_public', 'direct_public'])(
    'tries only the proxy in mode %s when the proxy refuses',
    async mode => {
      const { connectSocket, outcome } = startOpening(
        { ...TOR_SOURCE, mode },
        new Error('ECONNREFUSED'),
      );

      expect(await outcome).toMatchObject({ code: 'proxy_unreachable' });
      expect(connectSocket.mock.calls).toEqual([[PROXY, 15_000]]);
    },
  );

  it('rejects with server_unreachable when a direct connection is refused', async () => {
    const { outcome } = startOpening(OWN_SOURCE, new Error('ECONNREFUSED'));

    expect(await outcome).toMatchObject({ code: 'server_unreachable' });
  });
});

describe('SOCKS5', () => {
  it.each([
    ['IPv4', [1, ...Array(4).fill(0)]],
    ['IPv6', [4, ...Array(16).fill(0)]],
    ['host name', [3, 2, 97, 98]],
  ])('reads exactly a reply with a bound %s address', async (_, address) => {
    const socket = new ScriptedSocket([...LOGIN_ACCEPTED, 5, 0, 0, ...address, 0, 0, 0x7b]);

    expect(await startOpening(TOR_SOURCE, socket).outcome).toBe('opened');
    expect(socket.unreadBytes).toEqual([0x7b]);
  });

  it.each([
    ['answers with HTTP', [...Buffer.from('HTTP')], 'proxy_unreachable'],
    ['accepts no offered method', [5, 0xff], 'proxy_login_required'],
    ['refuses the login', [5, 2, 1, 1], 'proxy_login_required'],
    ['cannot reach the host', [...LOGIN_ACCEPTED, 5, 4, 0, 1], 'tunnel_failed'],
    ['sends an unknown address type', [...LOGIN_ACCEPTED, 5, 0, 0, 9], 'tunnel_failed'],
  ])('closes the socket when the proxy %s', async (_, reply, code) => {
    const socket = new ScriptedSocket(reply);

    expect(await startOpening(TOR_SOURCE, socket).outcome).toMatchObject({ code });
    expect(socket.isClosed).toBe(true);
  });
});

describe('timeouts', () => {
  it.each([
    ['the proxy greeting', TOR_SOURCE, [], 15_000, 'proxy_unreachable'],
    ['the tunnel', TOR_SOURCE, LOGIN_ACCEPTED, 60_000, 'tunnel_failed'],
    ['the TLS handshake', { ...OWN_SOURCE, useTls: true }, [], 15_000, 'tls_failed'],
  ])('ends %s at its deadline', async (_, config, reply, timeoutMs, code) => {
    const socket = new ScriptedSocket(reply);
    const { outcome } = startOpening(config, socket);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(socket.isClosed).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(await outcome).toMatchObject({ code });
    expect(socket.isClosed).toBe(true);
  });

  it('ends a connect that never settles, such as a stuck DNS lookup', async () => {
    const { outcome } = startOpening(OWN_SOURCE, new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toMatchObject({ code: 'server_unreachable' });
  });
});

describe('abort', () => {
  it('closes the socket and leaves no timer while the tunnel opens', async () => {
    const socket = new ScriptedSocket(LOGIN_ACCEPTED);
    const { controller, outcome } = startOpening(TOR_SOURCE, socket);
    await flushMicrotasks();

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(socket.isClosed).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('closes a socket that connects after the abort', async () => {
    const socket = new ScriptedSocket();
    const { controller, outcome } = startOpening(
      OWN_SOURCE,
      new Promise(resolve => setTimeout(resolve, 100, socket)),
    );

    controller.abort();
    expect(await outcome).toMatchObject({ code: 'cancelled' });
    await jest.advanceTimersByTimeAsync(100);

    expect(socket.isClosed).toBe(true);
  });
});
