import { useMemo, type ReactElement } from 'react';
import { parseDescriptor } from '../../../core/domain/descriptor/parseDescriptor';
import type { Wallet } from '../../../core/domain/wallet/types';
import { formatDate } from '../../../shared/format/date';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { DetailRow } from '../../components/base/DetailRow';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { ListCard } from '../../components/base/ListCard';
import { Screen } from '../../components/base/Screen';
import { Section } from '../../components/base/Section';
import { Text } from '../../components/base/Text';
import { describeErrorRecord } from '../../errors/describeError';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { describeWalletType, MULTISIG_WRAPPER_NAMES, NETWORK_NAMES } from '../../text/walletTexts';
import { KeyCard } from './KeyCard';

export function WalletInfoScreen({ route }: ScreenProps<'WalletInfo'>): ReactElement {
  const wallet = useWallet(route.params.walletId);
  return (
    <Screen title="Wallet info">
      {wallet === null ? (
        <ErrorNotice error={describeErrorRecord({ code: 'wallet_not_found', details: {} })} />
      ) : (
        <WalletInfo wallet={wallet} />
      )}
    </Screen>
  );
}

function WalletInfo({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const { descriptorText } = wallet;
  const descriptor = useMemo(() => parseDescriptor(descriptorText), [descriptorText]);
  const { keys } = descriptor;

  return (
    <>
      <ListCard>
        <DetailRow label="Label" value={wallet.label} />
        <DetailRow label="Type" value={describeWalletType(wallet)} />
        {descriptor.scriptType === 'multi' && (
          <DetailRow label="Addresses" value={MULTISIG_WRAPPER_NAMES[descriptor.wrapper]} />
        )}
        <DetailRow label="Network" value={NETWORK_NAMES[wallet.network]} />
        <DetailRow label="Gap limit" value={String(wallet.gapLimit)} />
        <DetailRow label="Added" value={formatDate(wallet.createdAt)} />
      </ListCard>
      <Section title="Descriptor" variant="label">
        <Card>
          <Text variant="monoSmall">{descriptorText}</Text>
          <Button
            variant="secondary"
            icon="content-copy"
            label="Copy descriptor"
            onPress={() => copyToClipboard(descriptorText, 'Descriptor')}
          />
        </Card>
        <Text variant="caption" tone="secondary">
          It cannot spend, but anyone who has it sees every past and future payment of this wallet.
        </Text>
      </Section>
      {keys.map((key, keyIndex) => (
        <Section
          key={keyIndex}
          title={keys.length === 1 ? 'Key' : `Key ${keyIndex + 1} of ${keys.length}`}
          variant="label"
        >
          <KeyCard descriptorKey={key} />
        </Section>
      ))}
    </>
  );
}
