import { assertNotAborted, rejectOnAbort } from '../../application/abort';
import type { CertificateRepository } from '../../application/ports/certificateRepository';
import type { DeviceServices } from '../../application/ports/deviceServices';
import type { Socket } from '../../application/ports/socket';
import { AppError } from '../../domain/errors/AppError';
import type { SourceErrorCode } from '../../domain/errors/sourceErrorCodes';
import { selectSocketEndpoint } from '../../domain/source/sourceRules';
import type { SourceConfig } from '../../domain/source/types';
import { negotiateSocksSession, openSocksTunnel } from '../socks/socks5';
import { verifyCertificate } from './verifyCertificate';

const STEP_TIMEOUT_MS = 15_000;
/** Tor builds a circuit, and for an onion host a rendezvous, before it replies. */
const TUNNEL_TIMEOUT_MS = 60_000;

export interface ConnectionDependencies {
  readonly device: Pick<DeviceServices, 'connectSocket' | 'getRandomBytes'>;
  readonly certificateRepository: CertificateRepository;
}

/**
 * Opens every connection of the app. There is one `connectSocket` call and no retry, so a config
 * with a proxy cannot connect directly. Resolves only after the certificate is accepted.
 */
export async function openConnection(
  config: SourceConfig,
  { device, certificateRepository }: ConnectionDependencies,
  signal: AbortSignal,
): Promise<Socket> {
  const endpoint = selectSocketEndpoint(config);
  assertNotAborted(signal);
  const hasProxy = config.proxy !== null;
  const connecting = device.connectSocket(endpoint, STEP_TIMEOUT_MS);
  try {
    const connectCode = hasProxy ? 'proxy_unreachable' : 'server_unreachable';
    const socket = await awaitStep(connecting, connectCode, signal);
    if (hasProxy) {
      await awaitStep(negotiateSocksSession(socket, device.getRandomBytes), connectCode, signal);
      await awaitStep(openSocksTunnel(socket, config), 'tunnel_failed', signal, TUNNEL_TIMEOUT_MS);
    }
    if (config.useTls) {
      const certificate = await awaitStep(socket.upgradeToTls(config.host), 'tls_failed', signal);
      await verifyCertificate(config, certificate, certificateRepository);
    }
    return socket;
  } catch (error) {
    // This also closes a socket that connects after the deadline or the abort.
    connecting.then(
      socket => socket.close(),
      () => undefined,
    );
    throw error;
  }
}

/** Socket errors have no portable code, so a failure gets the `failureCode` of its step. */
function awaitStep<Result>(
  step: Promise<Result>,
  failureCode: SourceErrorCode,
  signal: AbortSignal,
  timeoutMs = STEP_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timedStep = new Promise<Result>((resolve, reject) => {
    const fail = (cause: unknown): void =>
      reject(cause instanceof AppError ? cause : new AppError(failureCode, String(cause)));
    timer = setTimeout(() => fail(`no result within ${timeoutMs} ms`), timeoutMs);
    step.then(resolve, fail);
  });
  return rejectOnAbort(timedStep, signal).finally(() => clearTimeout(timer));
}
