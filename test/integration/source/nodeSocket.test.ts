import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectNodeSocket } from '../../../dev/node/connectNodeSocket';
import { addCleanup } from '../../support/cleanup';

async function connectToPeer() {
  const server = createServer({ noDelay: true });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const [[peer], socket] = await Promise.all([
    once(server, 'connection'),
    connectNodeSocket({ host: '127.0.0.1', port }, 15_000),
  ]);
  addCleanup(() => {
    socket.close();
    peer.destroy();
    server.close();
  });
  return { socket, peer: peer as Socket };
}

it('resolves readBytes when the bytes arrive in separate packets', async () => {
  const { socket, peer } = await connectToPeer();
  const reading = socket.readBytes(2);

  peer.write(Buffer.of(5));
  await sleep(20);
  peer.write(Buffer.of(2, 9));

  expect([...(await reading)]).toEqual([5, 2]);
});

it('hands the bytes that follow readBytes to the listener', async () => {
  const { socket, peer } = await connectToPeer();
  peer.write(Buffer.of(5, 2, 9));
  await socket.readBytes(2);

  const bytes = await new Promise<Uint8Array>(onData =>
    socket.startReading({ onData, onClose() {} }),
  );

  expect([...bytes]).toEqual([9]);
});

it('rejects readBytes when the peer closes before the last byte', async () => {
  const { socket, peer } = await connectToPeer();

  peer.end(Buffer.of(5));

  await expect(socket.readBytes(2)).rejects.toThrow('the socket closed after 1 of 2 bytes');
});
