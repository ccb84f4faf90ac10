import { encodeBbqrFrames, encodeUrFrames } from '../../../../../dev/fakes/qrFrames';
import { BIP84_XPUB as K } from '../../../../../dev/fakes/sampleKeys';
import { parseWalletExport } from '../../../../../src/core/domain/import/parseWalletExport';
import { importFirstAddresses } from '../../../../support/importOutcomes';
import { A, getOnlyCandidate, LEGACY_ADDRESS, SAMPLES } from './exportFixtures';

describe.each(SAMPLES)('the %s sample', (_, { text, wallets, name = null }) => {
  it.each(['receive', 'change'] as const)('gives the %s addresses of its wallets', chain => {
    expect(importFirstAddresses(text, chain)).toEqual(
      wallets.map(wallet => wallet.getAddress(chain, 0)),
    );
  });

  it('gives its name', () => {
    expect(parseWalletExport(text).candidates[0].name).toBe(name);
  });

  const cleanResult = parseWalletExport(text);

  it.each([
    ['spaces around it', ` \n\t${text}\u00a0\n\n`],
    ['a byte order mark', `\ufeff${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['CR line ends', text.replaceAll('\n', '\r')],
    ['indentation', text.replace(/^/gm, '    ')],
    ['double quotes', `"${text}"`],
    ['single quotes', `'${text}'`],
    ['the marks of a quoted mail', text.replace(/^/gm, '> ')],
    ['the escapes of a JSON string', JSON.stringify(text)],
    ['a code fence', `\`\`\`\n${text}\n\`\`\``],
    ['a title line', `My wallet (cold storage) xpub\n${text}`],
    ['a comment after it', `${text}\n# exported on Monday`],
    ['typographic quotes', text.replaceAll("'", '’').replace(/"([^"]*)"/g, '“$1”')],
    ['keys wrapped over lines', text.replace(/([a-z]pub\w{20})(\w{52})/g, '$1\n$2\n')],
    ['zero-width spaces in keys', text.replace(/pub\w{40}/g, '$&\u200b')],
    ['UR frames as text', encodeUrFrames(text, { fragmentLength: 400 }).join('\n')],
    ['BBQr frames as text', encodeBbqrFrames(text).join('\r\n')],
  ])('reads the same with %s', (_variation, pastedText) => {
    expect(parseWalletExport(pastedText)).toEqual(cleanResult);
  });
});

describe('the entries_skipped warning', () => {
  it('is raised for an address in a list of descriptors', () => {
    const text = `wpkh(${K}/0/*)\naddr(${LEGACY_ADDRESS})`;

    expect(getOnlyCandidate(text).warnings).toEqual(['entries_skipped']);
  });

  it('is not raised for a cosigner key in a list of descriptors', () => {
    expect(getOnlyCandidate(`wpkh(${K}/0/*)\nwsh(cosigner(${A}))`).warnings).toEqual([]);
  });

  it.each(SAMPLES)('is not raised for the sample %s', (_sampleName, { text }) => {
    const warnings = parseWalletExport(text).candidates.flatMap(candidate => candidate.warnings);

    expect(warnings).not.toContain('entries_skipped');
  });
});
