import { computeChecksum, splitChecksum } from '../../src/core/domain/descriptor/checksum';
import { deriveAddressAtIndex } from '../../src/core/domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../src/core/domain/descriptor/parseDescriptor';
import { getErrorCode, getImportErrorCode, importFirstAddresses } from '../support/importOutcomes';
import { computeReferenceFirstAddress } from '../support/referenceDerivation';
import { loadVectors } from './loadVectors';

const WALLET = null;
const ADDRESS = 'address_unsupported';
const HARDENED = 'hardened_step_unsupported';
const INVALID = 'descriptor_invalid';
const KEY = 'key_invalid';
const MINISCRIPT = 'miniscript_unsupported';
const MUSIG = 'musig_unsupported';
const PATH = 'key_path_invalid';
const SCRIPT = 'script_unsupported';
const SINGLE_KEY = 'single_key_unsupported';
const TREE = 'script_tree_unsupported';

function repeatCode(count, code) {
  return new Array(count).fill(code);
}

/** The error code of each vector that has no private key, in the order of its file. */
const EXPECTED_CODES = {
  'bip-380': {
    validKeyExpressions: [
      ...repeatCode(5, SINGLE_KEY),
      WALLET,
      WALLET,
      SINGLE_KEY,
      WALLET,
      ...repeatCode(3, HARDENED),
    ],
    // The seventh is invalid only for its "H", which the importer accepts.
    invalidKeyExpressions: [...repeatCode(6, PATH), SINGLE_KEY, KEY],
  },
  'bip-381': {
    valid: [SCRIPT, SINGLE_KEY, SINGLE_KEY, SCRIPT, SINGLE_KEY, SCRIPT, SCRIPT, SINGLE_KEY, SCRIPT],
    invalid: repeatCode(4, INVALID),
  },
  'bip-382': {
    valid: [SINGLE_KEY, WALLET, SCRIPT, SCRIPT, SCRIPT],
    invalid: [SINGLE_KEY, SINGLE_KEY, SCRIPT, ...repeatCode(5, INVALID)],
  },
  'bip-383': {
    valid: [SCRIPT, SCRIPT, SCRIPT, SINGLE_KEY],
    invalid: ['too_many_keys', SCRIPT, SCRIPT],
  },
  'bip-384': { valid: [SCRIPT, SCRIPT], invalid: repeatCode(3, INVALID) },
  'bip-385': {
    valid: [SCRIPT, SCRIPT, SCRIPT, ADDRESS],
    invalid: [SCRIPT, ADDRESS, ...repeatCode(4, INVALID)],
  },
  'bip-386': { valid: [SINGLE_KEY, TREE], invalid: [SINGLE_KEY, INVALID, INVALID] },
  'bip-387': { valid: [TREE, TREE], invalid: [...repeatCode(3, INVALID), ...repeatCode(3, TREE)] },
  'bip-388': {
    valid: [...repeatCode(5, WALLET), MINISCRIPT, MINISCRIPT, TREE, MUSIG],
    invalid: [...repeatCode(8, KEY), MUSIG],
  },
  'bip-389': {
    valid: [SCRIPT, WALLET, SCRIPT, SINGLE_KEY, 'multipath_unsupported'],
    invalid: [PATH, TREE, ...repeatCode(4, PATH)],
  },
};

const CASES = Object.entries(EXPECTED_CODES).flatMap(([file, groups]) =>
  Object.entries(groups).flatMap(([group, codes]) => {
    const remainingCodes = [...codes];
    return loadVectors(file)[group].map((vector, index) => ({
      title: `${file} ${group}[${index}]`,
      vector,
      text: vector.descriptor ?? vector.template ?? `wpkh(${vector.expression})`,
      expectedCode: vector.containsPrivateKey ? 'secret_rejected' : remainingCodes.shift(),
    }));
  }),
);
const WALLET_CASES = CASES.filter(({ expectedCode }) => expectedCode === WALLET);

describe('descriptor vectors', () => {
  it.each(CASES.filter(({ expectedCode }) => expectedCode !== WALLET))(
    '$title is refused with $expectedCode',
    ({ text, expectedCode }) => {
      expect(getImportErrorCode(text)).toBe(expectedCode);
    },
  );

  it.each(WALLET_CASES)('$title gives the address that bitcoinjs-lib derives', ({ text }) => {
    expect(importFirstAddresses(text)).toEqual([computeReferenceFirstAddress(text)]);
  });

  it.each(WALLET_CASES.filter(({ vector }) => vector.scripts))(
    '$title gives the published scripts',
    ({ text, vector }) => {
      const scripts = vector.scripts.map(
        (_, index) => deriveAddressAtIndex(parseDescriptor(text), 'receive', index).script,
      );

      expect(scripts).toEqual(vector.scripts);
    },
  );

  it.each(WALLET_CASES.filter(({ vector }) => vector.expandedDescriptors))(
    '$title has its second expansion as the change chain',
    ({ text, vector }) => {
      expect(importFirstAddresses(text, 'change')).toEqual([
        computeReferenceFirstAddress(vector.expandedDescriptors[1]),
      ]);
    },
  );

  it.each(CASES.filter(({ title }) => /invalid/.test(title)))(
    '$title is refused by the strict parser',
    ({ text }) => {
      expect(getErrorCode(() => parseDescriptor(text))).not.toBeNull();
    },
  );
});

describe('BIP-380 checksum vectors', () => {
  it.each(loadVectors('bip-380').checksums)('$description', ({ descriptor, isValid }: any) => {
    const { body, checksum } = splitChecksum(descriptor);

    expect(checksum === null || checksum === computeChecksum(body)).toBe(isValid);
    expect(getImportErrorCode(descriptor)).toBe(isValid ? SCRIPT : 'checksum_mismatch');
  });
});
