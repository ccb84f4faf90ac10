import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { FakeElectrumServer } from '../../../dev/fakes/FakeElectrumServer';
import { SampleWallet } from '../../../dev/fakes/SampleWallet';
import {
  loadElectrumxResults,
  loadElectrumxTranscript,
  loadSnapshot,
  SNAPSHOT_NAMES,
} from '../../fixtures/regtest';

const wallet = new SampleWallet('Savings');
let server;

afterEach(() => server?.close());

async function connectClient(options) {
  server = await FakeElectrumServer.start(options);
  const socket = connect(server.endpoint);
  const lines = createInterface({ input: socket })[Symbol.asyncIterator]();
  const readLine = async () => (await lines.next()).value;
  const readMessage = async () => JSON.parse(await readLine());
  const formatRequest = (method, params, id = 0) => `${JSON.stringify({ id, method, params })}\n`;
  const call = (method, ...params) => {
    socket.write(formatRequest(method, params));
    return readMessage();
  };
  return { socket, readLine, readMessage, formatRequest, call };
}

async function connectIdentifiedClient(options) {
  const client = await connectClient({ chain: new FakeChain(), ...options });
  await client.call('server.version', '', ['1.4', '1.4.2']);
  return client;
}

describe('agreement with the recorded ElectrumX', () => {
  it('returns the same status, history, UTXOs and balance through every snapshot', async () => {
    const chain = FakeChain.fromSnapshot(loadSnapshot('confirmed'));
    const { call } = await connectIdentifiedClient({ chain });

    for (const snapshotName of SNAPSHOT_NAMES) {
      chain.loadSnapshot(loadSnapshot(snapshotName));
      for (const [scriptHash, expected] of Object.entries(loadElectrumxResults(snapshotName))) {
        const query = async method =>
          (await call(`blockchain.scripthash.${method}`, scriptHash)).result;

        expect(await query('subscribe')).toBe(expected.status);
        expect(await query('get_history')).toEqual(expected.history);
        expect(await query('listunspent')).toEqual(expected.listunspent);
        expect(await query('get_balance')).toEqual(expected.balance);
        await query('unsubscribe');
      }
    }
  });

  it('answers the single requests of the transcript with the same lines', async () => {
    const unmodelledLabels =
      /^(features|batch|empty-batch|pipelined)|verbose|get-genesis|-(missing|extra)$/;
    const steps = loadElectrumxTranscript().sessions[0].steps.filter(
      step => !unmodelledLabels.test(step.label),
    );
    const { socket, readLine } = await connectClient({
      chain: FakeChain.fromSnapshot(loadSnapshot('mempool')),
    });

    expect(steps.length).toBeGreaterThan(50);
    for (const { sent, received } of steps) {
      const [{ line, paddingLength }] = received;
      socket.write(`${sent}\n`);

      expect(await readLine()).toBe(line.slice(0, -1) + ' '.repeat(paddingLength) + line.slice(-1));
    }
  });

  it('sends the same notifications when transactions are replaced', async () => {
    const chain = FakeChain.fromSnapshot(loadSnapshot('mempool'));
    const { socket, readMessage } = await connectClient({ chain });
    const { steps } = loadElectrumxTranscript().sessions.find(
      session => session.name === 'notifications',
    );
    const eventIndex = steps.findIndex(step => step.label === 'after-replacement');
    for (const { sent } of steps.slice(0, eventIndex)) {
      socket.write(`${sent}\n`);
      await readMessage();
    }

    chain.loadSnapshot(loadSnapshot('replaced'));

    expect(new Set([await readMessage(), await readMessage()])).toEqual(
      new Set(steps[eventIndex].received.map(({ line }) => JSON.parse(line))),
    );
  });

  it('closes the connection when server.version is not the first request', async () => {
    const { socket, call } = await connectClient({ chain: new FakeChain() });
    const closing = once(socket, 'close');

    const { error } = await call('blockchain.headers.subscribe');

    expect(error.message).toBe('use server.version to identify client');
    await closing;
  });
});

describe('profiles', () => {
  it.each([
    ['fulcrum', [2, 1]],
    ['romanz', [1, 2]],
  ])('%s answers pipelined requests in the order %j', async (profile, expectedIds) => {
    const { socket, formatRequest, readMessage } = await connectIdentifiedClient({ profile });

    socket.write(formatRequest('server.ping', [], 1) + formatRequest('server.ping', [], 2));

    expect([(await readMessage()).id, (await readMessage()).id]).toEqual(expectedIds);
  });

  it('mempool refuses the 101st subscription', async () => {
    const { call } = await connectIdentifiedClient({ profile: 'mempool' });
    const responses = [];

    for (let index = 0; index <= 100; index += 1) {
      const scriptHash = index.toString(16).padStart(64, '0');
      responses.push(await call('blockchain.scripthash.subscribe', scriptHash));
    }

    expect(responses.findIndex(response => response.error)).toBe(100);
  });

  it('blockstream refuses a history past maxHistoryLength with a string error', async () => {
    const { call } = await connectIdentifiedClient({
      profile: 'blockstream',
      profileOverrides: { maxHistoryLength: 0 },
    });
    server.chain.payAddress(wallet.getAddress('receive', 0), 1_000);

    const response = await call(
      'blockchain.scripthash.get_history',
      wallet.getScriptHash('receive', 0),
    );

    expect(response.error).toBe('Too many history entries');
  });
});

describe('interceptRequest', () => {
  it.each([
    [{ action: 'alter', alterResult: () => 7 }, { result: 7 }],
    [{ action: 'fail', error: 'refused' }, { error: 'refused' }],
    [{ action: 'write', line: '{"id":null}' }, { id: null }],
    [{ action: 'stall', until: Promise.resolve() }, { result: null }],
  ])('applies %j', async (interception, expectedResponse) => {
    const { call } = await connectIdentifiedClient({ splitsWrites: true });
    server.interceptRequest = () => interception;

    expect(await call('server.ping')).toMatchObject(expectedResponse);
  });

  it('answers the requests before a disconnect and none after it', async () => {
    const { socket, formatRequest, readMessage, readLine } = await connectIdentifiedClient({});
    server.clearRequests();
    server.interceptRequest = ({ index }) => (index === 1 ? { action: 'disconnect' } : undefined);

    socket.write([0, 1, 2].map(id => formatRequest('server.ping', [], id)).join(''));

    expect((await readMessage()).id).toBe(0);
    expect(await readLine()).toBeUndefined();
  });
});
