import { HDKey } from '@scure/bip32';
import fc from 'fast-check';
import {
  createAddressDeriver,
  deriveAddressAtIndex,
  listChains,
} from '../../../../../src/core/domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../../../../src/core/domain/descriptor/parseDescriptor';
import { BIP84_XPUB } from '../../../../../dev/fakes/sampleKeys';
import { loadWallets } from '../../../../fixtures/regtest';
import {
  computeReferenceAddress,
  deriveReferenceKey,
  replaceKeyVersion,
} from '../../../../support/referenceDerivation';

const TPUB_VERSION = 0x043587cf;
const childNumber = fc.integer({ min: 0, max: 2 ** 31 - 1 });
const xpub = fc
  .uint8Array({ minLength: 32, maxLength: 32 })
  .map(seed => HDKey.fromMasterSeed(seed).publicExtendedKey);

function formatTemplate(template, operands) {
  return template.replace(/\w+(?=\)|$)/, `$&(${operands})`);
}

describe('deriveAddressAtIndex', () => {
  it.each([
    'pkh',
    'wpkh',
    'sh(wpkh)',
    'tr',
    'sh(multi)',
    'sh(sortedmulti)',
    'wsh(multi)',
    'wsh(sortedmulti)',
    'sh(wsh(multi))',
    'sh(wsh(sortedmulti))',
  ])('equals bitcoinjs-lib for %s', template => {
    const isMultisig = template.includes('multi');
    const parameters = fc.record({
      xpubs: fc.array(xpub, { minLength: 1, maxLength: isMultisig ? 4 : 1 }),
      commonSteps: fc.array(childNumber, { maxLength: 1 }),
      chain: fc.constantFrom('receive' as const, 'change' as const),
      index: childNumber,
      thresholdOffset: fc.nat(),
      isTestnet: fc.boolean(),
    });

    fc.assert(
      fc.property(
        parameters,
        ({ xpubs, commonSteps, chain, index, thresholdOffset, isTestnet }) => {
          const keys = xpubs.map(key => (isTestnet ? replaceKeyVersion(key, TPUB_VERSION) : key));
          const threshold = 1 + (thresholdOffset % keys.length);
          const expressions = keys.map(key => [key, ...commonSteps, '<0;1>', '*'].join('/'));
          const text = formatTemplate(
            template,
            isMultisig ? [threshold, ...expressions] : expressions,
          );
          const path = [...commonSteps, chain === 'receive' ? 0 : 1, index];
          const pubkeys = keys.map(key => deriveReferenceKey(key, path));

          expect(deriveAddressAtIndex(parseDescriptor(text), chain, index).address).toBe(
            computeReferenceAddress({ template, pubkeys, threshold, isTestnet }),
          );
        },
      ),
      { seed: 380, numRuns: 8 },
    );
  });

  it('equals bitcoinjs-lib for 17 of 20, where both numbers are above OP_16', () => {
    const steps = Array.from({ length: 20 }, (_, step) => step);
    const text = `wsh(sortedmulti(17,${steps.map(step => `${BIP84_XPUB}/${step}/0/*`)}))`;
    const pubkeys = steps.map(step => deriveReferenceKey(BIP84_XPUB, [step, 0, 5]));

    expect(deriveAddressAtIndex(parseDescriptor(text), 'receive', 5).address).toBe(
      computeReferenceAddress({ template: 'wsh(sortedmulti)', pubkeys, threshold: 17 }),
    );
  });

  it.each([-1, 0.5, 2 ** 31])('throws when index is %d', index => {
    const descriptor = parseDescriptor(`wpkh(${BIP84_XPUB})`);

    expect(() => deriveAddressAtIndex(descriptor, 'receive', index)).toThrow(RangeError);
  });
});

describe('createAddressDeriver', () => {
  it.each(loadWallets())("equals Bitcoin Core's addresses of the $name wallet", wallet => {
    const descriptor = parseDescriptor(wallet.descriptors.multipath);

    for (const chain of listChains(descriptor)) {
      const expected = wallet[`${chain}Addresses`].map(entry => ({
        chain,
        index: entry.index,
        address: entry.address,
        script: entry.scriptPubKey,
        scriptHash: entry.scriptHash,
      }));
      const deriveAddress = createAddressDeriver(descriptor, chain);

      expect(expected.map(({ index }) => deriveAddress(index))).toEqual(expected);
    }
  });

  it('throws for the change chain of a descriptor that has none', () => {
    const descriptor = parseDescriptor(`wpkh(${BIP84_XPUB}/7/*)`);

    expect(listChains(descriptor)).toEqual(['receive']);
    expect(() => createAddressDeriver(descriptor, 'change')).toThrow(RangeError);
  });
});
