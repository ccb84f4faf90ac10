import { detectSecret } from '../../src/core/domain/import/detectSecret';
import { getImportErrorCode, importFirstAddresses } from '../support/importOutcomes';
import { computeReferenceFirstAddress, listKeysAsXpubs } from '../support/referenceDerivation';
import { loadVectors } from './loadVectors';

const { files } = loadVectors('wallet-export-files');

/** The first address of `template`, with the file's keys in the place of KEY or KEYS. */
function createAddressDeriver(template: string) {
  return (text: string) => {
    const keys = listKeysAsXpubs(text);
    return [
      computeReferenceFirstAddress(template.replace('KEYS', keys.join()).replace('KEY', keys[0])),
    ];
  };
}

/** An error code, or a function from the file's text to its first addresses. */
const EXPECTED_OUTCOMES = {
  'descriptor-labelled.txt': createAddressDeriver('wpkh(KEY)'),
  'descriptor-multipath.txt': createAddressDeriver('wpkh(KEY)'),
  'descriptor-receive.txt': createAddressDeriver('wpkh(KEY)'),
  'descriptor-receive-change1.txt': createAddressDeriver('wpkh(KEY)'),
  'descriptor-taproot.txt': createAddressDeriver('tr(KEY)'),
  'jade-keystore.txt': createAddressDeriver('wpkh(KEY)'),
  'keystone-singlesig-keystore-1.txt': createAddressDeriver('wpkh(KEY)'),
  'cobo-singlesig-keystore-1.json': createAddressDeriver('wpkh(KEY)'),
  'specter-diy-keystore.txt': createAddressDeriver('wpkh(KEY)'),
  'specter-diy-export.txt': createAddressDeriver('wsh(sortedmulti(2,KEYS))'),
  'specter-wallet.json': createAddressDeriver('sh(wpkh(KEY))'),
  'cc-singlesig-keystore-1.json': text =>
    ['bip84', 'bip49', 'bip44'].map(section => JSON.parse(text)[section].first),
  'cc-multisig-keystore-1.json': 'cosigner_only',
  'cc-multisig-export-1.txt': createAddressDeriver('wsh(sortedmulti(2,KEYS))'),
  'electrum-singlesig-wallet.json': createAddressDeriver('sh(wpkh(KEY))'),
  'caravan-multisig-export-1.json': createAddressDeriver('wsh(sortedmulti(2,KEYS))'),
};

describe.each(files)('export file $name', ({ name, text }: any) => {
  it('has its expected outcome', () => {
    const outcome = EXPECTED_OUTCOMES[name];

    expect(getImportErrorCode(text) ?? importFirstAddresses(text)).toEqual(
      typeof outcome === 'function' ? outcome(text) : outcome,
    );
  });

  it('is not taken for a secret', () => {
    expect(detectSecret(text, 'key_text')).toBe(false);
  });
});

describe('BIP-129 vectors', () => {
  const { descriptorRecords, singleSignerKeyRecords } = loadVectors('bip-129');

  it.each(descriptorRecords)('descriptor record %# has its outcome', (record: any) => {
    const hasExtendedKeys = record.text.includes('xpub');

    expect(getImportErrorCode(record.text) ?? importFirstAddresses(record.text)).toEqual(
      hasExtendedKeys ? [record.expectedFirstAddress] : 'single_key_unsupported',
    );
  });

  it.each(singleSignerKeyRecords)('key record %# is a lone cosigner', (text: any) => {
    expect(getImportErrorCode(text)).toBe('cosigner_only');
  });
});
