import { useState, type ReactElement } from 'react';
import { ListCard } from '../../components/base/ListCard';
import { Notice } from '../../components/base/Notice';
import { Screen } from '../../components/base/Screen';
import { Section } from '../../components/base/Section';
import { Text } from '../../components/base/Text';
import { HARDWARE_WALLET_GUIDES, SOFTWARE_WALLET_GUIDES } from './exportGuides';
import { GuideRow } from './GuideRow';

const SECTIONS = [
  { title: 'Hardware wallets', guides: HARDWARE_WALLET_GUIDES },
  { title: 'Wallet apps', guides: SOFTWARE_WALLET_GUIDES },
];

export function ExportGuideScreen(): ReactElement {
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen title="Find your public key">
      <Notice
        icon="key-outline"
        title="Never your recovery phrase"
        message="A public key or descriptor cannot spend. It does reveal your whole history, so move it by QR code when you can."
      />
      {SECTIONS.map(({ title, guides }) => (
        <Section key={title} title={title} variant="label">
          <ListCard>
            {guides.map(guide => {
              const isExpanded = guide.walletName === expandedName;
              return (
                <GuideRow
                  key={guide.walletName}
                  guide={guide}
                  isExpanded={isExpanded}
                  onToggle={() => setExpandedName(isExpanded ? null : guide.walletName)}
                />
              );
            })}
          </ListCard>
        </Section>
      ))}
      <Text variant="caption" tone="secondary">
        Menus differ between versions. In another wallet, look for “descriptor”, “xpub” or
        “watch-only”. For a multisig, export the whole wallet from the app that coordinates it.
      </Text>
    </Screen>
  );
}
