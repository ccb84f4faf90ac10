import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket } from 'ws';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { connectNodeSocket } from '../../dev/node/connectNodeSocket';
import { createSqlCipherFile } from '../../dev/node/createSqlCipherFile';
import { attachBridge } from '../../dev/preview/bridge/attachBridge';
import { PROXY_ENDPOINT } from '../../dev/preview/sampleEndpoints';
import { PreviewNetwork } from '../../dev/preview/session/PreviewNetwork';

// With the connector replaced, these tests dial nothing even when a guard is broken.
jest.mock('../../dev/node/connectNodeSocket');

describe('origin check', () => {
  const httpServer = createServer();
  let port;

  beforeAll(async () => {
    const device = createFakeDeviceServices({ databaseFile: createSqlCipherFile(':memory:') });
    attachBridge(httpServer, () => ({ device, bridgedDevices: new Set() }));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    port = httpServer.address().port;
  });

  afterAll(() => new Promise(resolve => httpServer.close(resolve)));

  async function openBridge(origin) {
    const webSocket = new WebSocket(`ws://127.0.0.1:${port}/bridge`, { origin });
    await once(webSocket, 'open');
    webSocket.close();
    return 'opened';
  }

  it.each(['127.0.0.1', 'localhost'])('accepts the preview page on %s', async host => {
    await expect(openBridge(`http://${host}:${port}`)).resolves.toBe('opened');
  });

  it.each([
    ['another host', () => `http://example.test:${port}`],
    ['another loopback port', () => `http://127.0.0.1:${port + 1}`],
    ['a sandboxed page', () => 'null'],
    ['a request without an origin', () => undefined],
  ])('refuses %s', async (_, getOrigin) => {
    await expect(openBridge(getOrigin())).rejects.toThrow('403');
  });
});

describe('loopback check', () => {
  let network;

  beforeEach(async () => {
    jest.clearAllMocks();
    network = await PreviewNetwork.start(new FakeChain());
  });

  afterEach(() => network.close());

  it.each(['example.test', '192.0.2.1', '127.0.0.1.example.test', '2001:db8::1', ''])(
    'refuses host "%s" without a connection attempt',
    async host => {
      await expect(network.connectSocket({ host, port: 50001 }, 1)).rejects.toThrow('loopback');

      expect(connectNodeSocket).not.toHaveBeenCalled();
    },
  );

  it('passes localhost on as a literal address', async () => {
    await network.connectSocket({ host: 'localhost', port: 1234 }, 1);

    expect(connectNodeSocket).toHaveBeenCalledWith({ host: '127.0.0.1', port: 1234 }, 1);
  });

  it('maps the sample host to the fake server', async () => {
    await network.connectSocket({ host: 'node.local', port: 50001 }, 1);

    expect(connectNodeSocket).toHaveBeenCalledWith(network.server.endpoint, 1);
  });

  it("does not dial Tor's port while the fake proxy is stopped", async () => {
    await network.setProxyRunning(false);

    await expect(network.connectSocket(PROXY_ENDPOINT, 1)).rejects.toThrow('stopped');

    expect(connectNodeSocket).not.toHaveBeenCalled();
  });
});
