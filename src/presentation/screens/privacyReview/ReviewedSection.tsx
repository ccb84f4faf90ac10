import { useState, type ReactElement } from 'react';
import type { OverviewGroup } from '../../../core/application/privacy/PrivacyReviewService';
import { formatCount } from '../../../shared/format/number';
import { Icon } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { useWallets } from '../../hooks/useWallets';
import { FindingsCard } from './FindingsCard';

interface ReviewedSectionProps {
  readonly groups: readonly OverviewGroup[];
  readonly findingCount: number;
}

export function ReviewedSection({ groups, findingCount }: ReviewedSectionProps): ReactElement {
  const wallets = useWallets();
  const [isExpanded, setIsExpanded] = useState(false);
  const countText = formatCount(findingCount, 'reviewed finding');
  const walletSections = wallets
    .map(wallet => ({ wallet, walletGroups: groups.filter(group => group.walletId === wallet.id) }))
    .filter(({ walletGroups }) => walletGroups.length > 0);

  return (
    <>
      <Section variant="label" title="Reviewed">
        <ListCard>
          <ListRow
            leading={<IconTile icon="check-all" tone="secondary" />}
            title={countText}
            subtitle="A reused address comes back if it is paid again."
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
            }
            accessibilityLabel={`${isExpanded ? 'Hide' : 'Show'} ${countText}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </ListCard>
      </Section>
      {isExpanded &&
        walletSections.map(({ wallet, walletGroups }) => (
          <Section key={wallet.id} variant="label" title={`Reviewed in ${wallet.label}`}>
            <FindingsCard groups={walletGroups} />
          </Section>
        ))}
    </>
  );
}
