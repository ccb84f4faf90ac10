import type { FindingItem } from '../../core/application/ports/findingRepository';
import type { FindingKind, Severity } from '../../core/domain/privacy/types';
import { formatDate } from '../../shared/format/date';
import { formatCount, formatInteger } from '../../shared/format/number';
import type { IconName } from '../components/base/Icon';
import { formatTimes } from './addressTexts';

export interface FindingText {
  readonly title: string;
  /** What others can learn, then what to do. It never contains an amount. */
  readonly explanation: string;
}

interface FindingKindText {
  readonly badgeLabel: string;
  readonly icon: IconName;
  readonly formatGroupTitle: (findingCount: number) => string;
  /** True for every finding of the kind. */
  readonly explanation: string;
}

export const SEVERITY_NAMES: Readonly<Record<Severity, string>> = {
  high: 'High',
  warn: 'Warning',
  info: 'Info',
};

export const FINDING_KIND_TEXTS: Readonly<Record<FindingKind, FindingKindText>> = {
  direct_public_source: {
    badgeLabel: 'Direct public server',
    icon: 'earth',
    formatGroupTitle: () => 'Direct public server',
    explanation: 'It sees your IP address and every address you watch. Use Tor or your own server.',
  },
  plain_connection: {
    badgeLabel: 'Connection without TLS',
    icon: 'lock-open-outline',
    formatGroupTitle: () => 'Connection without TLS',
    explanation:
      'Anyone between you and the server can see what you look up and change the answers. Turn on TLS.',
  },
  address_reuse: {
    badgeLabel: 'Reused address',
    icon: 'repeat',
    formatGroupTitle: count => formatCount(count, 'reused address', 'reused addresses'),
    explanation:
      'Everyone who paid one of these addresses can see its other payments. Give out a new address each time.',
  },
  dust_received: {
    badgeLabel: 'Dust',
    icon: 'grain',
    formatGroupTitle: count => `${formatCount(count, 'tiny coin')} from others`,
    explanation:
      'Some may be test payments, but tiny coins can also be used to track you. Your signing wallet can freeze them, so that they link nothing.',
  },
  merged_inputs: {
    badgeLabel: 'Merged inputs',
    icon: 'call-merge',
    formatGroupTitle: count => `${formatCount(count, 'transaction')} with merged inputs`,
    explanation:
      'Others may guess that addresses spent together share an owner. “Check links” shows this before you spend.',
  },
  round_payment: {
    badgeLabel: 'Round payment',
    icon: 'bitcoin',
    formatGroupTitle: count => formatCount(count, 'round payment'),
    explanation:
      'A round amount lets others tell the payment from your change, and follow the change. Uneven amounts hide which is which.',
  },
};

export function describeFinding(finding: FindingItem, isOnionSource: boolean): FindingText {
  const { badgeLabel: title, explanation } = FINDING_KIND_TEXTS[finding.kind];
  switch (finding.kind) {
    case 'direct_public_source':
      return { title, explanation };
    case 'plain_connection':
      return {
        title,
        explanation: isOnionSource
          ? 'TLS is off, but Tor encrypts the connection to an onion server, so nobody on the way can read it. Turn on TLS if the server offers it.'
          : explanation,
      };
    case 'address_reuse':
      return {
        title: `Address used ${formatTimes(finding.occurrenceCount)}`,
        explanation:
          'Everyone who paid it can see the other payments. Give out a new address each time.',
      };
    case 'dust_received':
      return describeDust(finding);
    case 'merged_inputs':
      return describeMergedInputs(finding);
    case 'round_payment':
      return { title, explanation: `${describeFindingDate(finding)}. ${explanation}` };
  }
}

/** For a finding about a transaction or a UTXO. */
export function describeFindingDate({ blockTime }: FindingItem): string {
  return blockTime === null ? 'Pending' : `On ${formatDate(blockTime * 1000)}`;
}

function describeDust({ isOnReusedAddress }: FindingItem): FindingText {
  return isOnReusedAddress
    ? {
        title: 'Dust from someone else',
        explanation:
          'Its sender can follow it to any coin spent with it. Your signing wallet can freeze it to prevent that.',
      }
    : {
        title: 'Tiny payment, possibly dust',
        explanation:
          'It came to a new address, so it may be a test payment. Its sender can follow it to any coin spent with it. Your signing wallet can freeze it.',
      };
}

function describeMergedInputs(finding: FindingItem): FindingText {
  const addresses = `${formatInteger(finding.occurrenceCount)} addresses`;
  const date = describeFindingDate(finding);
  return finding.hasForeignInputs
    ? {
        title: `${addresses} in a joint spend`,
        explanation: `${date}. Others added inputs too, so observers cannot be sure yours share an owner. Spending its coins together would confirm it.`,
      }
    : {
        title: `${addresses} spent together`,
        explanation: `${date}. Anyone can now guess they share an owner. “Check links” shows this before you spend.`,
      };
}
