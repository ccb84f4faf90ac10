import { SAMPLE_EXPORTS } from '../../../../../dev/fakes/sampleExports';
import { BIP84_XPUB as K, BIP84_ZPUB } from '../../../../../dev/fakes/sampleKeys';
import { parseDescriptor } from '../../../../../src/core/domain/descriptor/parseDescriptor';
import { parseWalletExport } from '../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode, importFirstAddresses } from '../../../../support/importOutcomes';
import { computeReferenceFirstAddress } from '../../../../support/referenceDerivation';
import {
  A,
  B,
  C,
  getOnlyCandidate,
  LEGACY_ADDRESS,
  listScriptTypes,
  MASTER_XPUB,
  NESTED_ADDRESS,
  replaceKeyPrefix,
  segwit,
  SEGWIT_ADDRESS,
} from './exportFixtures';

describe('script type', () => {
  it("is P2WPKH for Ledger Live's xpub with an 84' path", () => {
    const text = `{"xpub":"${K}","index":0,"freshAddressPath":"84'/0'/0'/0/5"}`;

    expect(importFirstAddresses(text)).toEqual([SEGWIT_ADDRESS]);
  });

  it.each([
    [84, SEGWIT_ADDRESS],
    [49, NESTED_ADDRESS],
    [44, LEGACY_ADDRESS],
  ])('follows purpose %d of the origin', (purpose, address) => {
    expect(importFirstAddresses(`[73c5da0a/${purpose}h/0h/0h]${K}`)).toEqual([address]);
  });

  it.each(["Derivation: m/49'/0'/0'\n", '49h/0h/0h ', "m/49'/0'/0'/0/5\n", "[m/49'/0'/0']"])(
    'follows the path %j next to the key',
    pathText => {
      expect(importFirstAddresses(pathText + K)).toEqual([NESTED_ADDRESS]);
    },
  );

  it('follows each purpose when several keys have one fingerprint', () => {
    const text = `[73c5da0a/44h/0h/0h]${A}\n[73c5da0a/86h/0h/0h]${B}`;

    expect(listScriptTypes(text)).toEqual(['p2tr', 'p2pkh']);
  });

  it.each([
    ['legacy', LEGACY_ADDRESS],
    ['p2sh', NESTED_ADDRESS],
  ])("follows BTCPay's option %s", (option, address) => {
    expect(importFirstAddresses(`${K}-[${option}]`)).toEqual([address]);
  });

  it("ignores a stated path that is not the key's", () => {
    expect(listScriptTypes(`Derivation: m/49'/0'/7'\n${K}`)).toHaveLength(4);
  });

  it('follows the prefix before the purpose', () => {
    expect(listScriptTypes(`[73c5da0a/44h/0h/0h]${BIP84_ZPUB}`)).toEqual(['p2wpkh']);
  });

  it('follows the descriptor before the prefix', () => {
    expect(importFirstAddresses(`pkh(${BIP84_ZPUB})`)).toEqual([LEGACY_ADDRESS]);
  });

  it.each([
    ['ypub', 'p2sh-p2wpkh', 'mainnet'],
    ['upub', 'p2sh-p2wpkh', 'testnet'],
    ['vpub', 'p2wpkh', 'testnet'],
  ])('follows the prefix %s', (prefix, scriptType, network) => {
    expect(getOnlyCandidate(replaceKeyPrefix(K, prefix)).descriptor).toMatchObject({
      scriptType,
      network,
    });
  });

  it.each([K, replaceKeyPrefix(K, 'tpub')])('is left to the user for the bare key %#', key => {
    expect(listScriptTypes(key)).toEqual(['p2wpkh', 'p2tr', 'p2sh-p2wpkh', 'p2pkh']);
    expect(parseWalletExport(key).choice).toBe('script_type');
  });

  it('follows the zpub when the text also has the same key as an xpub', () => {
    expect(importFirstAddresses(`xpub: ${K}\nzpub: ${BIP84_ZPUB}`)).toEqual([SEGWIT_ADDRESS]);
  });

  it('is selected by the option for a bare xpub', () => {
    expect(listScriptTypes(K, { scriptType: 'p2tr' })).toEqual(['p2tr']);
  });

  it('filters a multi-wallet export by the option', () => {
    const result = parseWalletExport(SAMPLE_EXPORTS.bitcoinCore.text, { scriptType: 'p2tr' });

    expect(result).toMatchObject({
      choice: 'none',
      candidates: [{ descriptor: { scriptType: 'p2tr' } }],
    });
  });

  it.each([BIP84_ZPUB, `wpkh(${K})`])('refuses an option that contradicts export %#', text => {
    expect(getImportErrorCode(text, { scriptType: 'p2pkh' })).toBe('script_type_mismatch');
  });
});

describe('candidates', () => {
  it('keep a bare key as it was written', () => {
    expect(getOnlyCandidate(` ${BIP84_ZPUB}\n`)).toMatchObject({
      kind: 'xpub',
      keyText: BIP84_ZPUB,
    });
  });

  it('have a descriptor as key text when the export has more than a key', () => {
    const { kind, keyText, descriptor } = getOnlyCandidate(SAMPLE_EXPORTS.ledgerLive.text);

    expect(kind).toBe('descriptor');
    expect(parseDescriptor(keyText)).toEqual(descriptor);
  });

  it('warn about a master key', () => {
    expect(getOnlyCandidate(MASTER_XPUB, { scriptType: 'p2pkh' }).warnings).toEqual(['master_key']);
  });

  it('warn about a path with no change chain', () => {
    expect(getOnlyCandidate(`wpkh(${K}/5/*)`).warnings).toEqual(['no_change_chain']);
  });

  it('offer both readings of a bare /*, the literal one first and in key order', () => {
    const text = `wsh(multi(2,${C}/*,${A}/*,${B}/*))`;

    expect(parseWalletExport(text)).toMatchObject({
      choice: 'path_reading',
      candidates: [{ warnings: ['no_change_chain'] }, { warnings: [] }],
    });
    expect(importFirstAddresses(text)).toEqual([
      computeReferenceFirstAddress(text, []),
      computeReferenceFirstAddress(text, [0]),
    ]);
  });

  it('are a choice of wallet for several accounts', () => {
    expect(parseWalletExport(SAMPLE_EXPORTS.coldcardJson.text).choice).toBe('wallet');
  });

  it('shorten a name to 40 code points', () => {
    const text = JSON.stringify({ label: '🙂'.repeat(50), descriptor: segwit.descriptor });

    expect(getOnlyCandidate(text).name).toBe('🙂'.repeat(40));
  });
});
