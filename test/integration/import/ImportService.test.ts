import { FakeChain } from '../../../dev/fakes/FakeChain';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import { waitUntil } from '../../../dev/node/waitUntil';
import { parseDescriptor } from '../../../src/core/domain/descriptor/parseDescriptor';
import { GET_HISTORY } from '../../support/electrumMethods';
import { startServer } from '../../support/startServer';
import { SyncHarness } from '../../support/syncHarness';

const wallet = new SampleWallet('Savings');

async function setUpImport(serverOptions = {}) {
  const server = await startServer({ chain: new FakeChain(), ...serverOptions });
  const harness = await SyncHarness.start(server);
  harness.services.sync.allowConnections();
  const { walletImport } = harness.services;
  const checkHistory = (gapLimit = 20, signal = new AbortController().signal) =>
    walletImport.checkHistory(parseDescriptor(wallet.descriptor), gapLimit, signal);
  return { server, harness, walletImport, checkHistory };
}

function listScriptHashes(chain, addressCount) {
  return Array.from({ length: addressCount }, (_, index) => wallet.getScriptHash(chain, index));
}

describe('previewImport', () => {
  it('returns the first three receive addresses without connecting', async () => {
    const { server, walletImport } = await setUpImport();

    const { candidates } = await walletImport.previewImport(wallet.extendedKey);

    expect(candidates[0].receiveAddresses.map(({ address }) => address)).toEqual(
      [0, 1, 2].map(index => wallet.getAddress('receive', index)),
    );
    expect(server.connectionCount).toBe(0);
  });
});

describe('previewScriptTypes', () => {
  it('marks the script type that another wallet watches, and not the own one', async () => {
    const { harness, walletImport } = await setUpImport();
    const walletId = await harness.addWallet(`pkh(${wallet.bareKey})`);
    await harness.addWallet(wallet.descriptor);

    const previews = await walletImport.previewScriptTypes(walletId);

    expect(previews.filter(preview => preview.duplicateLabel !== null)).toMatchObject([
      { scriptType: 'p2wpkh' },
    ]);
  });
});

describe('checkHistory', () => {
  it('requests exactly the first gapLimit addresses of each chain when none has history', async () => {
    const { server, harness, checkHistory } = await setUpImport();
    server.chain.payAddress(wallet.getAddress('receive', 25), 1_000);

    expect(await checkHistory(25)).toBe(false);
    expect(harness.listRequested(GET_HISTORY)).toEqual([
      ...listScriptHashes('receive', 25),
      ...listScriptHashes('change', 25),
    ]);
  });

  it('returns true for history on the last change address', async () => {
    const { server, checkHistory } = await setUpImport();
    server.chain.payAddress(wallet.getAddress('change', 19), 1_000);

    expect(await checkHistory()).toBe(true);
  });

  it('requests no further batch after it finds history', async () => {
    const { server, harness, checkHistory } = await setUpImport();
    server.chain.payAddress(wallet.getAddress('receive', 0), 1_000);

    await checkHistory(200);

    expect(harness.listRequested(GET_HISTORY)).toEqual(listScriptHashes('receive', 20));
  });

  it('returns true for a history above the limit of the server', async () => {
    const { server, checkHistory } = await setUpImport({
      profileOverrides: { maxHistoryLength: 2 },
    });
    [1, 2, 3].forEach(() => server.chain.payAddress(wallet.getAddress('receive', 0), 1_000));

    expect(await checkHistory()).toBe(true);
  });

  it('sends no script hash to a server on another network', async () => {
    const { harness, checkHistory } = await setUpImport({
      chain: new FakeChain({ network: 'regtest' }),
    });

    await expect(checkHistory()).rejects.toMatchObject({ code: 'network_mismatch' });
    expect(harness.listRequested(GET_HISTORY)).toEqual([]);
  });

  it('rejects when the server disconnects', async () => {
    const { server, checkHistory } = await setUpImport();
    server.interceptRequest = ({ method }) => {
      if (method === GET_HISTORY) {
        server.disconnectAll();
      }
    };

    await expect(checkHistory()).rejects.toMatchObject({ code: 'connection_closed' });
  });

  it('opens one connection for each call', async () => {
    const { server, checkHistory } = await setUpImport();

    await checkHistory();
    await checkHistory();

    expect(server.connectionCount).toBe(2);
  });

  it('closes the connection when it is aborted during a stalled handshake', async () => {
    const { server, checkHistory } = await setUpImport();
    const abortController = new AbortController();
    server.interceptRequest = () => {
      abortController.abort();
      return { action: 'stall' };
    };

    await expect(checkHistory(20, abortController.signal)).rejects.toMatchObject({
      code: 'cancelled',
    });

    await waitUntil(() => server.openConnectionCount === 0);
  });

  it('sends no script hash when it is aborted while connecting', async () => {
    const { harness, checkHistory } = await setUpImport();
    const abortController = new AbortController();

    const check = checkHistory(20, abortController.signal);
    abortController.abort();

    await expect(check).rejects.toMatchObject({ code: 'cancelled' });
    expect(harness.listRequested(GET_HISTORY)).toEqual([]);
  });
});
