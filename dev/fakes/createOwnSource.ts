import type { Endpoint, SourceConfig } from '../../src/core/domain/source/types';

/** The user's own server at `endpoint`, over plain TCP and without a proxy. */
export function createOwnSource({ host, port }: Endpoint): SourceConfig {
  return { mode: 'own', host, port, useTls: false, proxy: null };
}
