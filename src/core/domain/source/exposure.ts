import type { SourceConfig, SourceMode } from './types';

/**
 * What a third party learns: nothing ("private"), the addresses ("anonymous"), or the addresses
 * together with the IP address ("exposed").
 */
export type ExposureLevel = 'private' | 'anonymous' | 'exposed';

const EXPOSURE_LEVELS_BY_MODE: Readonly<Record<SourceMode, ExposureLevel>> = {
  own: 'private',
  tor_public: 'anonymous',
  direct_public: 'exposed',
};

export function getExposureLevel({ mode }: Pick<SourceConfig, 'mode'>): ExposureLevel {
  return EXPOSURE_LEVELS_BY_MODE[mode];
}
