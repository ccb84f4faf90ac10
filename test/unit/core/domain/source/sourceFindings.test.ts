import { createOwnSource } from '../../../../../dev/fakes/createOwnSource';
import { listSourceFindings } from '../../../../../src/core/domain/source/sourceFindings';

const OWN_SOURCE = createOwnSource({ host: 'umbrel.local', port: 50001 });

describe('listSourceFindings', () => {
  it.each([
    ['own', false, []],
    ['tor_public', true, []],
    ['tor_public', false, ['plain_connection warn']],
    ['direct_public', true, ['direct_public_source high']],
    ['direct_public', false, ['direct_public_source high', 'plain_connection warn']],
  ] as const)('for mode %s and useTls %s returns %j', (mode, useTls, expectedFindings) => {
    const findings = listSourceFindings({ ...OWN_SOURCE, mode, useTls });

    expect(findings.map(({ kind, severity }) => `${kind} ${severity}`)).toEqual(expectedFindings);
  });
});
