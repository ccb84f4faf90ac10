import { CBORTag, encodeCBOR } from '@levischuck/tiny-cbor';
import { HDKey } from '@scure/bip32';
import fc from 'fast-check';
import { assembleFrames } from '../../../../../../dev/cli/assembleFrames';
import { encodeCborAsUrFrames } from '../../../../../../dev/fakes/qrFrames';
import { listAccountKeys } from '../../../../../../dev/fakes/sampleExports';
import { TEST_VECTOR_PHRASE } from '../../../../../../dev/fakes/secretVectors';
import { parseWalletExport } from '../../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode, importFirstAddresses } from '../../../../../support/importOutcomes';
import { encodeItem, getScanErrorCode, multisig, nested, segwit, wrapInTags } from './qrFixtures';

function buildMap(fields) {
  return new Map<number, any>(Object.entries(fields).map(([key, value]) => [Number(key), value]));
}

function buildKey({ xpub, path, fingerprint }, extraFields = {}) {
  const { publicKey, chainCode, parentFingerprint } = HDKey.fromExtendedKey(xpub);
  const components = path.match(/\d+/g).flatMap(step => [Number(step), true]);
  const origin = wrapInTags(['path'], buildMap({ 1: components, 2: parseInt(fingerprint, 16) }));
  return buildMap({ 3: publicKey, 4: chainCode, 6: origin, 8: parentFingerprint, ...extraFields });
}

function buildSingleKey(wallet, extraFields?) {
  return buildKey(listAccountKeys(wallet)[0], extraFields);
}

describe('UR registry types', () => {
  const segwitOutput = wrapInTags(['wpkh', 'hdkey'], buildSingleKey(segwit));
  const nestedOutput = wrapInTags(['sh', 'wpkh', 'hdkey'], buildSingleKey(nested));
  const cosignerOutput = wrapInTags(['wsh', 'hdkey'], buildSingleKey(multisig));
  const multisigKeys = listAccountKeys(multisig).map(key => buildKey(key));
  const multisigOutput = wrapInTags(
    ['wsh', 'sortedmulti'],
    buildMap({ 1: 2, 2: multisigKeys.map(key => wrapInTags(['hdkey'], key)) }),
  );
  const multisigTemplate = buildMap({
    1: 'wsh(sortedmulti(2,@0,@1,@2))',
    2: multisigKeys.map(key => new CBORTag(40303, key)),
    3: 'Vault',
  });
  const buildAccount = outputs => buildMap({ 1: 0x00c5da0a, 2: outputs });

  it.each([
    ['crypto-hdkey', buildSingleKey(segwit), [segwit]],
    ['hdkey', buildSingleKey(nested), [nested]],
    ['crypto-output', segwitOutput, [segwit]],
    ['crypto-output', multisigOutput, [multisig]],
    ['output-descriptor', multisigTemplate, [multisig]],
    [
      'crypto-account',
      buildAccount([nestedOutput, cosignerOutput, segwitOutput]),
      [segwit, nested],
    ],
    ['crypto-account', buildAccount([wrapInTags(['output'], segwitOutput)]), [segwit]],
    ['account-descriptor', buildAccount([new CBORTag(40308, multisigTemplate)]), [multisig]],
  ])('reads %s (case %#)', (type, item, wallets) => {
    expect(importFirstAddresses(assembleFrames(encodeItem(type, item)))).toEqual(
      wallets.map(wallet => wallet.getAddress('receive', 0)),
    );
  });

  it.each([
    ['a template', 'output-descriptor', multisigTemplate],
    ['a key', 'crypto-hdkey', buildSingleKey(segwit, { 9: 'Vault' })],
    [
      'the key of an output',
      'crypto-output',
      wrapInTags(['wpkh', 'hdkey'], buildSingleKey(segwit, { 9: 'Vault' })),
    ],
  ])('takes the name of %s', (_, type, item) => {
    expect(parseWalletExport(assembleFrames(encodeItem(type, item))).candidates[0].name).toBe(
      'Vault',
    );
  });

  it('reads the network and a multipath child path', () => {
    const key = buildSingleKey(segwit, {
      5: wrapInTags(['coin'], buildMap({ 2: 1 })),
      7: wrapInTags(['path'], buildMap({ 1: [[2, false, 3, false], [], false] })),
    });

    expect(parseWalletExport(assembleFrames(encodeItem('hdkey', key))).candidates).toMatchObject([
      { descriptor: { network: 'testnet', keys: [{ receivePath: [2], changePath: [3] }] } },
    ]);
  });

  it('names an account that has only a cosigner', () => {
    const text = assembleFrames(encodeItem('crypto-account', buildAccount([cosignerOutput])));

    expect(getImportErrorCode(text)).toBe('cosigner_only');
  });

  it.each([
    ['a private flag', { 2: true }, 'secret_rejected'],
    ['a master flag', { 1: true }, 'secret_rejected'],
    ['private key data', { 3: new Uint8Array(33) }, 'secret_rejected'],
    ['a phrase as its note', { 10: TEST_VECTOR_PHRASE }, 'secret_rejected'],
    ["Ethereum's coin type", { 5: wrapInTags(['coin'], buildMap({ 1: 60 })) }, 'coin_unsupported'],
    ['a short chain code', { 4: new Uint8Array(31) }, 'qr_invalid'],
  ])('refuses a key with %s', (_, fields, expectedCode) => {
    const output = wrapInTags(['sh', 'wpkh', 'hdkey'], buildSingleKey(nested, fields));

    expect(getScanErrorCode(encodeItem('crypto-output', output))).toBe(expectedCode);
  });

  it('gives wallets or a typed error for any changed byte', () => {
    const cbor = encodeCBOR(buildAccount([segwitOutput, multisigOutput, multisigTemplate]));

    fc.assert(
      fc.property(fc.nat(cbor.length - 1), fc.nat(255), (offset, value) => {
        const mutatedCbor = cbor.map((byte, index) => (index === offset ? value : byte));
        const [frame] = encodeCborAsUrFrames('crypto-account', mutatedCbor, {
          fragmentLength: 2000,
        });

        expect(() => getImportErrorCode(frame)).not.toThrow();
      }),
      { seed: 9, numRuns: 100 },
    );
  });
});

describe("Keystone's crypto-multi-accounts", () => {
  const wildcardChildren = { 7: wrapInTags(['path'], buildMap({ 1: [[], false] })) };
  const ethereumKey = buildKey({ ...listAccountKeys(segwit)[0], path: "m/44'/60'/0'" });

  function encodeAccounts(keys) {
    const taggedKeys = keys.map(key => wrapInTags(['hdkey'], key));
    return encodeItem('crypto-multi-accounts', buildMap({ 1: 0x5e1f00d5, 2: taggedKeys }));
  }

  it('gives the Bitcoin accounts alone', () => {
    const bitcoinKeys = [nested, segwit].map(wallet => buildSingleKey(wallet, wildcardChildren));

    expect(
      importFirstAddresses(assembleFrames(encodeAccounts([ethereumKey, ...bitcoinKeys]))),
    ).toEqual([segwit, nested].map(wallet => wallet.getAddress('receive', 0)));
  });

  it('is refused without a Bitcoin account', () => {
    expect(getScanErrorCode(encodeAccounts([ethereumKey]))).toBe('coin_unsupported');
  });
});
