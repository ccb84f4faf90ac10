import { createOwnSource } from '../../../../../dev/fakes/createOwnSource';
import {
  parseHost,
  parsePort,
  parseSourceConfig,
} from '../../../../../src/core/domain/source/sourceRules';
import { matchError } from '../../../../support/matchError';

const ONION_HOST = `${'a'.repeat(56)}.onion`;
const WIF_KEY = 'KwDiBf89QgGbjEhKnhXJuH7LrciVrZi3qYjgd9M7rFU73sVHnoWn';
const PROXY = { host: '127.0.0.1', port: 9050 };
const OWN_SOURCE = createOwnSource({ host: 'umbrel.local', port: 50001 });

describe('parseHost', () => {
  it.each([
    [' Umbrel.Local\n', 'umbrel.local'],
    ['node.example.', 'node.example'],
    ['[FD00::1]', 'fd00::1'],
    ['192.168.1.20', '192.168.1.20'],
  ])('normalizes %j', (text, expectedHost) => {
    expect(parseHost(text)).toBe(expectedHost);
  });

  it.each([
    ['  ', 'host_missing'],
    ['my node', 'host_invalid'],
    ['192.168.1', 'host_invalid'],
    ['192.168.1.300', 'host_invalid'],
    ['bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu', 'host_invalid'],
    ['node..local', 'host_invalid'],
    ['node.local:50001', 'host_invalid'],
    ["x'; DROP TABLE wallets", 'host_invalid'],
    ['expyuzz4wqqyqhjn.onion', 'onion_invalid'],
    [WIF_KEY, 'secret_rejected'],
  ])('refuses %j with %s', (text, code) => {
    expect(() => parseHost(text)).toThrow(matchError(code));
  });
});

describe('parsePort', () => {
  it.each([
    ['1', 1],
    [' 65535 ', 65_535],
  ])('accepts %j', (text, expectedPort) => {
    expect(parsePort(text)).toBe(expectedPort);
  });

  it.each(['', '0', '65536', '-1', '80.5', '1e3', '0x50', 'port'])('refuses %j', text => {
    expect(() => parsePort(text)).toThrow(matchError('port_invalid'));
  });
});

describe('parseSourceConfig', () => {
  it.each([
    ['tor_public without a proxy', { mode: 'tor_public' }, 'proxy_required'],
    ['an onion host without a proxy', { host: ONION_HOST }, 'proxy_required'],
    ['a public host as own server', { host: 'Electrum.Blockstream.INFO.' }, 'host_not_own'],
    ['a secret as proxy host', { proxy: { host: WIF_KEY, port: 9050 } }, 'secret_rejected'],
    ['proxy port 0', { proxy: { ...PROXY, port: 0 } }, 'port_invalid'],
  ])('refuses %s', (_, overrides, code) => {
    expect(() => parseSourceConfig({ ...OWN_SOURCE, ...overrides } as any)).toThrow(
      matchError(code),
    );
  });

  it('accepts an own server whose name only ends like a public one', () => {
    expect(parseSourceConfig({ ...OWN_SOURCE, host: 'mymempool.space' }).host).toBe(
      'mymempool.space',
    );
  });
});
