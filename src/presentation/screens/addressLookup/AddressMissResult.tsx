import type { ReactElement } from 'react';
import {
  LOOKAHEAD_COUNT,
  type AddressMiss,
  type CheckedWallet,
} from '../../../core/application/insights/AddressLookupService';
import { formatInteger } from '../../../shared/format/number';
import { Card } from '../../components/base/Card';
import { GroupedAddress } from '../../components/base/GroupedAddress';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Text } from '../../components/base/Text';
import { ResultHeading } from '../../components/ResultHeading';
import { CHAIN_NAMES } from '../../text/addressTexts';

export function AddressMissResult({ miss }: { readonly miss: AddressMiss }): ReactElement {
  return (
    <>
      <ResultHeading
        icon="help-circle-outline"
        tone="warn"
        title="Not among the addresses checked"
        message="If you expected it to be yours, verify it in your signing wallet before anyone pays it."
      />
      <Card>
        <GroupedAddress address={miss.address} align="center" isLarge />
      </Card>
      <Section variant="label" title="How far Satglass looked">
        <ListCard>
          {miss.checkedWallets.map(checkedWallet => (
            <ListRow
              key={checkedWallet.wallet.id}
              title={checkedWallet.wallet.label}
              subtitle={describeRanges(checkedWallet, miss)}
            />
          ))}
        </ListCard>
        <Text variant="caption" tone="secondary">
          {`Each range ends at least ${LOOKAHEAD_COUNT} past the last used address. Other accounts and script types were not checked.`}
        </Text>
      </Section>
    </>
  );
}

function describeRanges({ wallet, ranges }: CheckedWallet, { network }: AddressMiss): string {
  if (ranges.length === 0) {
    return `A ${wallet.network} wallet has no ${network} addresses`;
  }
  return ranges
    .map(({ chain, addressCount }) => `${CHAIN_NAMES[chain]} #0–${formatInteger(addressCount - 1)}`)
    .join(' · ');
}
