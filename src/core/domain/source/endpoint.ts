import type { Endpoint } from './types';

/** Lower case, with no white space around it, no IPv6 brackets and no root label. */
export function normalizeHost(host: string): string {
  return host
    .trim()
    .toLowerCase()
    .replace(/^\[(.*)\]$/, '$1')
    .replace(/\.$/, '');
}

export function isOnionHost(host: string): boolean {
  return normalizeHost(host).endsWith('.onion');
}

/** Returns `host:port`, with an IPv6 address in brackets. Equal endpoints give equal text. */
export function formatEndpoint(endpoint: Endpoint): string {
  const host = normalizeHost(endpoint.host);
  return host.includes(':') ? `[${host}]:${endpoint.port}` : `${host}:${endpoint.port}`;
}
