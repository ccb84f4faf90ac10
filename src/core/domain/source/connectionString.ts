import { AppError } from '../errors/AppError';
import { assertNoSecret } from '../import/detectSecret';
import { parseHost, parsePort } from './sourceRules';

/** A null field was not stated. The protocol is never inferred from the port. */
export interface ConnectionString {
  readonly host: string;
  readonly port: number | null;
  readonly useTls: boolean | null;
}

/** Captures the scheme, the host, the port and the protocol suffix. */
const CONNECTION_STRING = /^(?:(ssl|tls|tcp):\/\/)?(\[[^\]]+\]|[^:/@]+)(?::(\d+)(?::([st]))?)?\/?$/;
const BARE_IPV6_ADDRESS = /^[0-9a-f]{0,4}(?::[0-9a-f]{0,4}){2,7}$/;
const SURROUNDING_PUNCTUATION = /^["'`<(“‘]+|["'`>)”’,;.]+$/g;
/** A dot or a colon between other characters, which an ordinary word does not have. */
const ADDRESS_SEPARATOR = /.[.:]./;
const MAX_TEXT_LENGTH = 1000;

function createInvalidError(reason: string): AppError {
  return new AppError('connection_string_invalid', `the connection string ${reason}`);
}

/** Drops a title such as "Electrum server:" and quotation marks. */
function extractAddress(text: string): string {
  const words = text
    .trim()
    .toLowerCase()
    .split(/\s+/)
    .map(word => word.replace(SURROUNDING_PUNCTUATION, ''));
  const addresses = words.length === 1 ? words : words.filter(word => ADDRESS_SEPARATOR.test(word));
  const [address] = addresses;
  if (!address || addresses.length > 1) {
    throw createInvalidError(`must hold one address, found ${addresses.length}`);
  }
  // In "node.local 50001" the number is not a title, and dropping it would lose the port.
  if (words.some(word => /^\d+$/.test(word))) {
    throw createInvalidError('has a number apart from the address');
  }
  return address;
}

/**
 * Reads `host`, `host:port`, `host:port:t`, `host:port:s`, `tcp://host:port` and `ssl://host:port`.
 * An IPv6 address needs brackets when a port follows it.
 */
export function parseConnectionString(text: string): ConnectionString {
  assertNoSecret(text, 'free_text');
  if (text.length > MAX_TEXT_LENGTH) {
    throw createInvalidError(`exceeds ${MAX_TEXT_LENGTH} characters`);
  }
  const address = extractAddress(text);
  const [, scheme, host, port, suffix] = CONNECTION_STRING.exec(address) ?? [];
  if (host === undefined) {
    if (BARE_IPV6_ADDRESS.test(address)) {
      return { host: parseHost(address), port: null, useTls: null };
    }
    throw createInvalidError('has an unknown form');
  }

  const tlsByScheme = scheme === undefined ? null : scheme !== 'tcp';
  const tlsBySuffix = suffix === undefined ? null : suffix === 's';
  if (tlsByScheme !== null && tlsBySuffix !== null && tlsByScheme !== tlsBySuffix) {
    throw createInvalidError('states both TLS and plain TCP');
  }
  return {
    host: parseHost(host),
    port: port === undefined ? null : parsePort(port),
    useTls: tlsByScheme ?? tlsBySuffix,
  };
}
