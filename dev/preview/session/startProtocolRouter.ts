import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';
import type { Endpoint } from '../../../src/core/domain/source/types';

const TLS_HANDSHAKE_RECORD_TYPE = 0x16;

/** Forwards each connection to `tlsEndpoint` or `plainEndpoint`, according to its first byte. */
export async function startProtocolRouter(
  plainEndpoint: Endpoint,
  tlsEndpoint: Endpoint,
): Promise<Server> {
  const router = createServer({ noDelay: true }, client => {
    client.on('error', () => client.destroy());
    client.once('data', bytes => {
      const endpoint = bytes[0] === TLS_HANDSHAKE_RECORD_TYPE ? tlsEndpoint : plainEndpoint;
      const target = connect({ ...endpoint, noDelay: true });
      target.write(bytes);
      pipeline(client, target, client, () => client.destroy());
    });
  });
  await once(router.listen(0, '127.0.0.1'), 'listening');
  return router;
}
