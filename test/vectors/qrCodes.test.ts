import { createHash } from 'node:crypto';
import { assembleFrames } from '../../dev/cli/assembleFrames';
import { getErrorCode, getImportErrorCode, importFirstAddresses } from '../support/importOutcomes';
import { computeReferenceFirstAddress, listKeysAsXpubs } from '../support/referenceDerivation';
import { loadVectors } from './loadVectors';

const SECRET = 'secret_rejected';
const SINGLE_KEY = 'single_key_unsupported';
const UNRECOGNIZED = 'import_unrecognized';

function getScanOutcome(frames: string[]) {
  let addresses;
  return (
    getErrorCode(() => (addresses = importFirstAddresses(assembleFrames(frames)))) ?? addresses
  );
}

function deriveExpectedAddresses({ expectedDescriptor }) {
  // A path that ends in /1/* stands for both chains, so the first receive address is under /0.
  return [computeReferenceFirstAddress(expectedDescriptor.replace(/\/1\/\*/g, '/0/*'))];
}

function deriveAccount({ expectedDescriptors, decodedDescriptors }: any) {
  const descriptors = expectedDescriptors ?? decodedDescriptors;
  return ['wpkh(', 'tr(', 'sh(wpkh(', 'pkh(']
    .flatMap(prefix => descriptors.filter(descriptor => descriptor.startsWith(prefix)))
    .map(descriptor => computeReferenceFirstAddress(descriptor));
}

/** For each vector of a file: an error code, or a function from it to its first addresses. */
const EXPECTED_OUTCOMES = {
  'ur-crypto-output': [
    SINGLE_KEY,
    SINGLE_KEY,
    SINGLE_KEY,
    deriveExpectedAddresses,
    deriveExpectedAddresses,
  ],
  'ur-crypto-account': [deriveAccount],
  'ur-account-descriptor': [deriveAccount],
  'ur-output-descriptor': [
    'script_unsupported',
    'address_unsupported',
    SECRET,
    deriveExpectedAddresses,
  ],
  'ur-hdkey': [
    SECRET,
    vector => [computeReferenceFirstAddress(`pkh(${vector.expectedExtendedKey})`)],
  ],
  'ur-multipart-bytes': [UNRECOGNIZED, UNRECOGNIZED],
  'ur-rejected-types': [
    SECRET,
    SECRET,
    SECRET,
    'psbt_unsupported',
    SECRET,
    SINGLE_KEY,
    SECRET,
    SECRET,
  ],
  'ur-wallet-exports': [
    vector => [vector.expectedFirstAddress],
    deriveAccount,
    deriveAccount,
    ({ decodedText }) => [
      computeReferenceFirstAddress(`wsh(sortedmulti(2,${listKeysAsXpubs(decodedText)}))`),
    ],
  ],
  'seedsigner-exports': ['cosigner_only', 'cosigner_only'],
  // The payload is the BBQr specification, whose first example frame is a PSBT.
  'bbqr-real-scan': ['psbt_unsupported'],
  'bbqr-wallet-exports': [
    ({ decodedText }) =>
      ['bip84', 'bip49', 'bip44'].map(name => JSON.parse(decodedText)[name].first),
    'psbt_unsupported',
    'cosigner_only',
  ],
};

const CASES = Object.entries(EXPECTED_OUTCOMES).flatMap(([file, outcomes]) =>
  loadVectors(file).vectors.map((vector, index) => {
    const outcome = outcomes[index];
    return {
      title: `${file}[${index}]`,
      vector,
      expected: typeof outcome === 'function' ? outcome(vector) : outcome,
    };
  }),
);

describe('QR vectors', () => {
  it.each(CASES)('$title has its expected outcome', ({ vector, expected }) => {
    expect(getScanOutcome(vector.parts)).toEqual(expected);
  });

  it.each(CASES.filter(({ vector }) => vector.parts.length > 1))(
    '$title has the same outcome in reverse order',
    ({ vector, expected }) => {
      expect(getScanOutcome([...vector.parts].reverse())).toEqual(expected);
    },
  );

  it.each(CASES.filter(({ vector }) => vector.decodedSha256 && vector.fileType !== 'P'))(
    '$title decodes to the published bytes',
    ({ vector }) => {
      const digest = createHash('sha256').update(assembleFrames(vector.parts)).digest('hex');

      expect(digest).toBe(vector.decodedSha256);
    },
  );
});

describe('the 20-part UR', () => {
  const { parts } = loadVectors('ur-multipart-bytes').vectors[1];

  it('recovers parts 1 to 4 from the mixed parts', () => {
    expect(assembleFrames(parts.slice(4))).toBe(assembleFrames(parts));
  });

  it('stays incomplete without part 5, which no mixed part covers', () => {
    expect(assembleFrames(parts.filter((_, index) => index !== 4))).toBeNull();
  });
});

describe('SeedSigner text exports', () => {
  const { staticQr, specterParts } = loadVectors('seedsigner-exports');

  it('joins the pMofN frames to the static text', () => {
    expect(assembleFrames(specterParts)).toBe(staticQr);
  });

  it('reports a lone cosigner', () => {
    expect(getImportErrorCode(staticQr)).toBe('cosigner_only');
  });
});
