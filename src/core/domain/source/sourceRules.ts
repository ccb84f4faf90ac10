import { AppError } from '../errors/AppError';
import { assertNoSecret } from '../import/detectSecret';
import { formatEndpoint, isOnionHost, normalizeHost } from './endpoint';
import { isWellKnownPublicHost } from './publicServers';
import type { Endpoint, SourceConfig, SourceMode } from './types';

const MAX_HOST_LENGTH = 253;
/** The shortest Bitcoin address has 26 characters. One that is pasted as a host must not reach DNS. */
const MAX_SINGLE_LABEL_HOST_LENGTH = 25;
const MAX_PORT = 65_535;
const HOST_LABEL = /^[a-z0-9_](?:[a-z0-9_-]{0,61}[a-z0-9_])?$/;
const IPV6_ADDRESS = /^(?:[0-9a-f]{0,4}:){2,7}(?:[0-9a-f]{0,4}|\d{1,3}(?:\.\d{1,3}){3})$/;
const ONION_V3_HOST = /(?:^|\.)[a-z2-7]{56}\.onion$/;

function isIpv4Address(host: string): boolean {
  return /^\d{1,3}(?:\.\d{1,3}){3}$/.test(host) && host.split('.').every(part => +part <= 255);
}

function isValidHost(host: string): boolean {
  if (host.includes(':')) {
    return IPV6_ADDRESS.test(host);
  }
  // A resolver reads "192.168.1" as 192.168.0.1, so a mistyped address would reach another machine.
  if (/^[\d.]+$/.test(host)) {
    return isIpv4Address(host);
  }
  const maxLength = host.includes('.') ? MAX_HOST_LENGTH : MAX_SINGLE_LABEL_HOST_LENGTH;
  return host.length <= maxLength && host.split('.').every(label => HOST_LABEL.test(label));
}

/** Returns the normalized host name or IP address. No error contains `text`. */
export function parseHost(text: string): string {
  assertNoSecret(text, 'free_text');
  const host = normalizeHost(text);
  if (host === '') {
    throw new AppError('host_missing', 'host must not be empty');
  }
  if (!isValidHost(host)) {
    throw new AppError('host_invalid', 'host must be a host name or an IP address');
  }
  if (isOnionHost(host) && !ONION_V3_HOST.test(host)) {
    throw new AppError('onion_invalid', 'an onion host must have 56 base32 characters');
  }
  return host;
}

export function parsePort(text: string): number {
  const port = Number(text);
  if (!/^\s*\d+\s*$/.test(text) || port < 1 || port > MAX_PORT) {
    throw new AppError('port_invalid', `port must be an integer in 1..${MAX_PORT}`);
  }
  return port;
}

export function parseServerHost(text: string, mode: SourceMode, hasProxy: boolean): string {
  const host = parseHost(text);
  if (mode === 'own' && isWellKnownPublicHost(host)) {
    throw new AppError('host_not_own', 'mode "own" does not allow a well-known public host');
  }
  assertProxyPresent(host, mode, hasProxy);
  return host;
}

export function parseProxyHost(text: string): string {
  const host = parseHost(text);
  assertProxyNotOnion(host);
  return host;
}

/** Returns `config` with normalized hosts, or throws the error of its first invalid field. */
export function parseSourceConfig({ mode, host, port, useTls, proxy }: SourceConfig): SourceConfig {
  return {
    mode,
    host: parseServerHost(host, mode, proxy !== null),
    port: parsePort(String(port)),
    useTls,
    proxy: proxy && { host: parseProxyHost(proxy.host), port: parsePort(String(proxy.port)) },
  };
}

/**
 * Returns the only endpoint that a socket may be opened to for `config`. Throws instead of
 * bypassing Tor or handing an onion name to the system resolver.
 */
export function selectSocketEndpoint({ mode, host, port, proxy }: SourceConfig): Endpoint {
  assertProxyPresent(host, mode, proxy !== null);
  if (proxy === null) {
    return { host, port };
  }
  assertProxyNotOnion(proxy.host);
  return proxy;
}

export function isSameSource(first: SourceConfig, second: SourceConfig): boolean {
  return (
    first.mode === second.mode &&
    first.useTls === second.useTls &&
    formatEndpoint(first) === formatEndpoint(second) &&
    (first.proxy && formatEndpoint(first.proxy)) === (second.proxy && formatEndpoint(second.proxy))
  );
}

function assertProxyPresent(host: string, mode: SourceMode, hasProxy: boolean): void {
  if (!hasProxy && (mode === 'tor_public' || isOnionHost(host))) {
    throw new AppError('proxy_required', 'mode "tor_public" and onion hosts require a proxy', {
      mode,
    });
  }
}

function assertProxyNotOnion(proxyHost: string): void {
  if (isOnionHost(proxyHost)) {
    throw new AppError('proxy_is_onion', 'the proxy host must not be an onion host');
  }
}
