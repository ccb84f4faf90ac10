import { listSuggestedServers } from '../../../../../src/core/domain/source/publicServers';
import { parseSourceConfig } from '../../../../../src/core/domain/source/sourceRules';
import { matchError } from '../../../../support/matchError';

const PROXY = { host: '127.0.0.1', port: 9050 };

describe('suggested servers', () => {
  it.each(['tor_public', 'direct_public'] as const)('are valid in mode %s', mode => {
    const proxy = mode === 'tor_public' ? PROXY : null;
    const servers = listSuggestedServers(mode);

    const configs = servers.map(server => parseSourceConfig({ ...server, mode, proxy }));

    expect(configs).not.toEqual([]);
    expect(configs.map(config => config.host)).toEqual(servers.map(server => server.host));
  });

  it.each(listSuggestedServers('tor_public'))('refuses $host as own server', server => {
    expect(() => parseSourceConfig({ ...server, mode: 'own', proxy: PROXY })).toThrow(
      matchError('host_not_own'),
    );
  });
});
