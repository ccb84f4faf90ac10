import {
  decideCertificateTrust,
  parseFingerprint,
} from '../../../../../src/core/domain/source/certificateTrust';
import { matchError } from '../../../../support/matchError';

describe('decideCertificateTrust', () => {
  it.each([
    [null, true, 'trusted'],
    [null, false, 'untrusted'],
    [{ kind: 'system' }, true, 'trusted'],
    [{ kind: 'system' }, false, 'changed'],
    [{ kind: 'pinned', sha256: 'aa' }, false, 'trusted'],
    [{ kind: 'pinned', sha256: 'bb' }, false, 'changed'],
    [{ kind: 'pinned', sha256: 'bb' }, true, 'changed'],
  ] as const)(
    'for record %j and systemTrusted %s returns %s',
    (record, systemTrusted, expected) => {
      expect(decideCertificateTrust(record, { sha256: 'aa', systemTrusted })).toBe(expected);
    },
  );
});

describe('parseFingerprint', () => {
  it('reads the format of OpenSSL', () => {
    expect(parseFingerprint(`${Array(32).fill('AB').join(':')}\n`)).toBe('ab'.repeat(32));
  });

  it('refuses a SHA-1 fingerprint', () => {
    expect(() => parseFingerprint('ab'.repeat(20))).toThrow(matchError('fingerprint_invalid'));
  });
});
