import type { SourceMode } from '../../core/domain/source/types';
import { formatCount } from '../../shared/format/number';
import type { Tone } from '../../shared/theme/colors';
import type { IconName } from '../components/base/Icon';

export interface SourceModeText {
  readonly title: string;
  /** For a segmented control. */
  readonly shortTitle: string;
  /** Who learns what, in one sentence. */
  readonly description: string;
  readonly exposureTitle: string;
  readonly exposureDetail: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

/** From the most private to the least. */
export const SOURCE_MODES: readonly SourceMode[] = ['own', 'tor_public', 'direct_public'];

export const SOURCE_MODE_TEXTS: Readonly<Record<SourceMode, SourceModeText>> = {
  own: {
    icon: 'server',
    tone: 'success',
    title: 'Your own server',
    shortTitle: 'Own server',
    description: 'Nobody else sees your addresses.',
    exposureTitle: 'Stays with you',
    exposureDetail: 'Only your own Electrum server learns which addresses you watch.',
  },
  tor_public: {
    icon: 'incognito',
    tone: 'info',
    title: 'Public server through Tor',
    shortTitle: 'Tor',
    description: 'The server sees your addresses, but not your IP address.',
    exposureTitle: 'IP address hidden',
    exposureDetail:
      'The server can link a wallet’s addresses to each other, but cannot see where you are.',
  },
  direct_public: {
    icon: 'earth',
    tone: 'high',
    title: 'Public server directly',
    shortTitle: 'Direct',
    description: 'The server sees your addresses and your IP address.',
    exposureTitle: 'IP address exposed',
    exposureDetail: 'The server can link all your wallets and balances to your IP address.',
  },
};

/** Returns "5 hours old" or "12 days old". */
export function describeTipAge(ageHours: number): string {
  const age =
    ageHours < 48 ? formatCount(ageHours, 'hour') : formatCount(Math.floor(ageHours / 24), 'day');
  return `${age} old`;
}
