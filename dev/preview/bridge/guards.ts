import { isIPv4 } from 'node:net';
import type { Endpoint } from '../../../src/core/domain/source/types';

/** Any page can open a WebSocket to loopback, so only the preview's own origin is accepted. */
export function isPreviewOrigin(origin: string | undefined, previewPort: number): boolean {
  return ['127.0.0.1', 'localhost'].some(host => origin === `http://${host}:${previewPort}`);
}

/** Returns `endpoint` with a literal loopback address, so that no name is ever resolved. */
export function toLoopbackEndpoint({ host, port }: Endpoint): Endpoint {
  if (host === 'localhost') {
    return { host: '127.0.0.1', port };
  }
  if (host === '::1' || (isIPv4(host) && host.startsWith('127.'))) {
    return { host, port };
  }
  throw new Error(`the preview connects only to loopback, received host ${host}`);
}
