import {
  appendChecksum,
  formatWithSuffix,
  SAMPLE_EXPORTS,
} from '../../../../../dev/fakes/sampleExports';
import { BIP84_XPUB as K, BIP84_ZPUB } from '../../../../../dev/fakes/sampleKeys';
import { parseWalletExport } from '../../../../../src/core/domain/import/parseWalletExport';
import { getImportErrorCode, importFirstAddresses } from '../../../../support/importOutcomes';
import { A, B, C, getOnlyCandidate, segwit, SEGWIT_ADDRESS, taproot } from './exportFixtures';

describe('text whose lines were changed', () => {
  it.each(['sparrow', 'coldcardMultisig', 'bsms', 'coldcardJson'])('reads %s on one line', name => {
    const { text } = SAMPLE_EXPORTS[name];

    expect(parseWalletExport(text.replaceAll('\n', ' '))).toEqual(parseWalletExport(text));
  });

  it('reads a key whose prefix is split over two lines', () => {
    expect(importFirstAddresses(BIP84_ZPUB.replace('zp', 'zp\r\n'))).toEqual([SEGWIT_ADDRESS]);
  });

  it('reads a key after a label that starts with #', () => {
    expect(importFirstAddresses(`#1 wallet: ${BIP84_ZPUB}`)).toEqual([SEGWIT_ADDRESS]);
  });

  it('prefers a descriptor to one that is commented out', () => {
    expect(importFirstAddresses(`# pkh(${K})\nwpkh(${K})`)).toEqual([SEGWIT_ADDRESS]);
  });
});

describe('descriptors as people paste them', () => {
  const descriptor = appendChecksum(taproot.descriptor);

  it.each([
    [
      "' for h with the checksum of h, as in Trezor Suite",
      descriptor.replace(/(\d)h(?=[/\]])/g, "$1'"),
    ],
    ['H for h', descriptor.replace(/(\d)h(?=[/\]])/g, '$1H')],
    ['a capital first letter', `T${descriptor.slice(1)}`],
    ['a label on the same line', `Savings (taproot): ${descriptor}`],
    ['a remark after it', `${descriptor} # receiver`],
    ['a break every 20 characters', descriptor.replace(/.{20}/g, '$&\n')],
    ['the checksum on its own line', descriptor.replace('#', '\n#')],
    ["Specter DIY's {0,1}", taproot.descriptor.replace('<0;1>', '{0,1}')],
    ['m in the origin', taproot.descriptor.replace('/86h', '/m/86h')],
    ['escaped slashes', descriptor.replaceAll('/', '\\/')],
    ["Markdown's escaped asterisk", descriptor.replace('*', '\\*')],
    ['HTML entities', descriptor.replace('<0;1>', '&lt;0;1&gt;')],
    ['` for h', descriptor.replace(/(\/\d+)h/g, '$1`')],
    ['JSON array brackets', JSON.stringify([descriptor])],
  ])('reads %s', (_, text) => {
    expect(getOnlyCandidate(text).keyText).toBe(descriptor);
  });

  it('verifies a checksum that is on its own line', () => {
    expect(getImportErrorCode(`${taproot.descriptor}\n#qqqqqqqq`)).toBe('checksum_mismatch');
  });

  it.each([
    ['a lost first letter', `h(wpkh(${K}/0/*))`],
    ['a lost outer function', `wpkh(${K}/0/*))`],
    ['no function at all', `[73c5da0a/49h/0h/0h]${K}/0/*))`],
    ['only its last key and lines', `${C}/0/*\n))`],
    ['a lost end', `wsh(sortedmulti(2,${A}/0/*,${B}/0/*`],
  ])('does not read the inner part of a descriptor with %s', (_, text) => {
    expect(getImportErrorCode(text)).toBe('descriptor_invalid');
  });

  it('refuses a pair whose change descriptor is damaged', () => {
    const change = formatWithSuffix(segwit, '/1/*').replace('/1/*', '/2/*');

    expect(getImportErrorCode(`${formatWithSuffix(segwit, '/0/*')}\n${change}`)).toBe(
      'checksum_mismatch',
    );
  });
});
