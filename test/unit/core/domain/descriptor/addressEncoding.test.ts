import { bech32, bech32m } from '@scure/base';
import { address as addressCodec, networks } from 'bitcoinjs-lib';
import fc from 'fast-check';
import { BIP84_RECEIVE_ADDRESSES } from '../../../../../dev/fakes/sampleKeys';
import {
  encodeAddress,
  parseAddress,
} from '../../../../../src/core/domain/descriptor/addressEncoding';
import { getErrorCode } from '../../../../support/importOutcomes';

const [ADDRESS] = BIP84_RECEIVE_ADDRESSES;
const PROGRAM = new Uint8Array(20).fill(7);

const ENCODERS = [
  [
    20,
    hash => `76a914${hash}88ac`,
    (bytes, net) => addressCodec.toBase58Check(bytes, net.pubKeyHash),
  ],
  [20, hash => `a914${hash}87`, (bytes, net) => addressCodec.toBase58Check(bytes, net.scriptHash)],
  [20, hash => `0014${hash}`, (bytes, net) => addressCodec.toBech32(bytes, 0, net.bech32)],
  [32, hash => `0020${hash}`, (bytes, net) => addressCodec.toBech32(bytes, 0, net.bech32)],
  [32, key => `5120${key}`, (bytes, net) => addressCodec.toBech32(bytes, 1, net.bech32)],
  [2, data => `6002${data}`, (bytes, net) => addressCodec.toBech32(bytes, 16, net.bech32)],
] as const;

describe('address encoding', () => {
  it('equals bitcoinjs-lib in both directions', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ENCODERS),
        fc.uint8Array({ minLength: 32, maxLength: 32 }),
        fc.constantFrom('mainnet' as const, 'testnet' as const),
        ([length, buildScript, buildAddress], randomBytes, network) => {
          const bytes = randomBytes.slice(0, length);
          const script = buildScript(Buffer.from(bytes).toString('hex'));
          const address = buildAddress(
            bytes,
            networks[network === 'mainnet' ? 'bitcoin' : network],
          );

          expect(encodeAddress(script, network)).toBe(address);
          expect(parseAddress(address)).toEqual({ script, network, address });
        },
      ),
      { seed: 350 },
    );
  });

  it.each([
    ['an empty script', ''],
    ['OP_RETURN', '6a04deadbeef'],
    ['P2PK', `2102${'11'.repeat(32)}ac`],
    ['a bare multisig', `512102${'11'.repeat(32)}51ae`],
    ['a version 0 program of 21 bytes', `0015${'11'.repeat(21)}`],
    ['a P2SH script with a short hash', `a914${'11'.repeat(19)}87`],
  ])('encodes %s as null', (_, script) => {
    expect(encodeAddress(script, 'mainnet')).toBeNull();
  });

  it.each([
    ADDRESS.toUpperCase(),
    `B${ADDRESS.slice(1)}`,
    ` "${ADDRESS}"\r\n`,
    ADDRESS.replace(/.{4}/g, '$& '),
    `bitcoin:${ADDRESS}?amount=0.1&label=Shop`,
    `BITCOIN:${ADDRESS.toUpperCase()}`,
  ])('parses %j', text => {
    expect(parseAddress(text).address).toBe(ADDRESS);
  });

  it('parses a regtest address as its testnet spelling', () => {
    expect(parseAddress(addressCodec.toBech32(PROGRAM, 0, 'bcrt'))).toMatchObject({
      network: 'testnet',
      address: addressCodec.toBech32(PROGRAM, 0, 'tb'),
    });
  });

  it.each([
    ['empty text', ''],
    ['a wrong checksum', `${ADDRESS.slice(0, -1)}q`],
    ["another coin's prefix", addressCodec.toBech32(PROGRAM, 0, 'ltc')],
    ["another coin's version byte", addressCodec.toBase58Check(PROGRAM, 0x30)],
    ['version 0 in bech32m', bech32m.encode('bc', [0, ...bech32.toWords(PROGRAM)])],
    ['version 1 in bech32', bech32.encode('bc', [1, ...bech32.toWords(PROGRAM)])],
    ['version 17', bech32m.encode('bc', [17, ...bech32.toWords(PROGRAM)])],
    ['no program', bech32.encode('bc', [])],
  ])('refuses %s', (_, text) => {
    expect(getErrorCode(() => parseAddress(text))).toBe('address_invalid');
  });
});
