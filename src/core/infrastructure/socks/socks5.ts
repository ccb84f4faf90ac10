import { toHex } from '@exodus/bytes/hex.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RandomBytesGenerator } from '../../application/ports/deviceServices';
import type { Socket } from '../../application/ports/socket';
import { AppError } from '../../domain/errors/AppError';
import type { Endpoint } from '../../domain/source/types';

const SOCKS_VERSION = 5;
const METHOD_NO_AUTHENTICATION = 0;
const METHOD_PASSWORD = 2;
const PASSWORD_SUBNEGOTIATION_VERSION = 1;
const COMMAND_CONNECT = 1;
const RESERVED = 0;
const ADDRESS_TYPE_IPV4 = 1;
const ADDRESS_TYPE_DOMAIN = 3;
const ADDRESS_TYPE_IPV6 = 4;
const SUCCEEDED = 0;
const PORT_BYTE_COUNT = 2;
const CREDENTIAL_BYTE_COUNT = 16;

function encodeWithLength(text: string): Uint8Array {
  const bytes = utf8ToBytes(text);
  return concatBytes(Uint8Array.of(bytes.length), bytes);
}

/**
 * Runs the greeting of RFC 1928 and the login of RFC 1929. The credentials are random, because
 * Tor puts connections with different credentials on different circuits.
 */
export async function negotiateSocksSession(
  socket: Socket,
  getRandomBytes: RandomBytesGenerator,
): Promise<void> {
  const methods = [METHOD_PASSWORD, METHOD_NO_AUTHENTICATION];
  socket.write(Uint8Array.of(SOCKS_VERSION, methods.length, ...methods));
  const [version, method] = await socket.readBytes(2);
  if (version !== SOCKS_VERSION) {
    throw new AppError('proxy_unreachable', `expected SOCKS version 5, received ${version}`);
  }
  if (method === METHOD_NO_AUTHENTICATION) {
    return;
  }
  if (method !== METHOD_PASSWORD) {
    throw new AppError('proxy_login_required', `the proxy selected method ${method}`);
  }

  const username = toHex(getRandomBytes(CREDENTIAL_BYTE_COUNT));
  const password = toHex(getRandomBytes(CREDENTIAL_BYTE_COUNT));
  socket.write(
    concatBytes(
      Uint8Array.of(PASSWORD_SUBNEGOTIATION_VERSION),
      encodeWithLength(username),
      encodeWithLength(password),
    ),
  );
  const [, status] = await socket.readBytes(2);
  if (status !== SUCCEEDED) {
    throw new AppError('proxy_login_required', `the proxy refused the login with status ${status}`);
  }
}

/** Sends the host as a name, so that the proxy resolves it and the device makes no DNS query. */
export async function openSocksTunnel(socket: Socket, { host, port }: Endpoint): Promise<void> {
  socket.write(
    concatBytes(
      Uint8Array.of(SOCKS_VERSION, COMMAND_CONNECT, RESERVED, ADDRESS_TYPE_DOMAIN),
      encodeWithLength(host),
      Uint8Array.of(port >> 8, port & 0xff),
    ),
  );
  const [version, replyCode = 0, , addressType] = await socket.readBytes(4);
  if (version !== SOCKS_VERSION || replyCode !== SUCCEEDED) {
    throw new AppError('tunnel_failed', `SOCKS version ${version} reply has code ${replyCode}`, {
      replyCode,
    });
  }
  // The bound address has no use here, but it precedes the server's first byte.
  await socket.readBytes((await readAddressLength(socket, addressType)) + PORT_BYTE_COUNT);
}

async function readAddressLength(socket: Socket, addressType: number | undefined): Promise<number> {
  switch (addressType) {
    case ADDRESS_TYPE_IPV4:
      return 4;
    case ADDRESS_TYPE_IPV6:
      return 16;
    case ADDRESS_TYPE_DOMAIN: {
      const [length = 0] = await socket.readBytes(1);
      return length;
    }
    default:
      throw new AppError('tunnel_failed', `SOCKS reply has unknown address type ${addressType}`);
  }
}
