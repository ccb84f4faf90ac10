import type { ReactElement } from 'react';
import type { IconName } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';

const HINTS: readonly { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'pound', title: 'Transaction ID', subtitle: 'The whole ID or its first characters' },
  { icon: 'at', title: 'Address', subtitle: 'Any part of yours, or a whole one you paid' },
  { icon: 'note-text-outline', title: 'Note', subtitle: 'Any part of its text' },
  { icon: 'bitcoin', title: 'Amount', subtitle: 'In BTC or sats, with or without the fee' },
];

export function SearchHints(): ReactElement {
  return (
    <Section variant="label" title="Search all wallets by">
      <ListCard>
        {HINTS.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone="secondary" />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </ListCard>
    </Section>
  );
}
