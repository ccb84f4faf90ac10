import { TEST_VECTOR_PHRASE } from '../../../../../dev/fakes/secretVectors';
import { parseConnectionString } from '../../../../../src/core/domain/source/connectionString';
import { matchError } from '../../../../support/matchError';

const ONION_HOST = `${'a'.repeat(56)}.onion`;

it.each([
  ['umbrel.local', 'umbrel.local', null, null],
  ['umbrel.local:50001', 'umbrel.local', 50001, null],
  ['umbrel.local:50002', 'umbrel.local', 50002, null],
  ['host:50001:t', 'host', 50001, false],
  ['host:50002:s', 'host', 50002, true],
  ['ssl://host:51234', 'host', 51234, true],
  ['tcp://192.168.1.20:50001/', '192.168.1.20', 50001, false],
  ['[fd00::1]:50002:s', 'fd00::1', 50002, true],
  ['fd00::1', 'fd00::1', null, null],
  [ONION_HOST, ONION_HOST, null, null],
  [`${ONION_HOST}:50001:t`, ONION_HOST, 50001, false],
])('reads %s', (text, host, port, useTls) => {
  expect(parseConnectionString(text)).toEqual({ host, port, useTls });
});

it.each([
  '  umbrel.local:50001:t\r\n',
  'UMBREL.LOCAL:50001:T',
  '"umbrel.local:50001:t"',
  'Electrum server:\numbrel.local:50001:t',
  'Connect to umbrel.local:50001:t.',
])('reads %j like the clean text', text => {
  expect(parseConnectionString(text)).toEqual({ host: 'umbrel.local', port: 50001, useTls: false });
});

it.each([
  ['', 'connection_string_invalid'],
  ['my node at home', 'connection_string_invalid'],
  ['https://umbrel.local:3006', 'connection_string_invalid'],
  ['btcrpc://user:password@umbrel.local:8332', 'connection_string_invalid'],
  ['ssl://host:50001:t', 'connection_string_invalid'],
  ['host:50001:x', 'connection_string_invalid'],
  ['umbrel.local 50001', 'connection_string_invalid'],
  ['first.local:50001\nsecond.local:50001', 'connection_string_invalid'],
  ['host:70000', 'port_invalid'],
  ['short.onion:50001', 'onion_invalid'],
  [TEST_VECTOR_PHRASE, 'secret_rejected'],
])('refuses %j with %s', (text, code) => {
  expect(() => parseConnectionString(text)).toThrow(matchError(code));
});
