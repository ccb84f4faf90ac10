import { ElectrumChainSource } from '../../../../../src/core/infrastructure/electrum/ElectrumChainSource';
import { RequestWindow } from '../../../../../src/core/infrastructure/electrum/RequestWindow';
import { flushMicrotasks, ScriptedSocket } from '../../../../support/ScriptedSocket';

const GENESIS_HEADER =
  '0100000000000000000000000000000000000000000000000000000000000000000000003ba3edfd7a7b12b27ac72c3e67768f617fc81bc3888a51323a9fb8aa4b1e5e4a29ab5f49ffff001d1dac2b7c';
export const TIP = { height: 800_010, hex: '11'.repeat(80) };
export const SCRIPT_HASH = 'aa'.repeat(32);
export const { signal } = new AbortController();

export function startHandshake(handshakeSignal = signal) {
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

export async function connectSource() {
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
