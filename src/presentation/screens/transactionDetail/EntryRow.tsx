import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { TransactionEntry } from '../../../core/application/ports/transactionRepository';
import { encodeAddress } from '../../../core/domain/descriptor/addressEncoding';
import type { Network } from '../../../core/domain/descriptor/types';
import { elideOutpoint } from '../../../shared/format/identifier';
import { Badge } from '../../components/base/Badge';
import { Text } from '../../components/base/Text';
import { useAddressElider } from '../../hooks/useAddressElider';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { EntryLine } from './EntryLine';

const OP_RETURN = '6a';

interface EntryRowProps {
  readonly entry: TransactionEntry;
  readonly walletId: string;
  readonly network: Network;
  readonly showsIndex?: boolean;
}

/** An input or output. A tap opens the wallet's own address, and copies any other. */
export const EntryRow = memo(function EntryRowContent({
  entry,
  walletId,
  network,
  showsIndex = false,
}: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const copyToClipboard = useCopyToClipboard();
  const elideAddress = useAddressElider();
  const { ownAddress, script, peerLabel } = entry;
  const address = ownAddress ?? (script === null ? null : encodeAddress(script, network));

  function handlePress(pressedAddress: string): void {
    if (ownAddress === null) {
      copyToClipboard(pressedAddress, 'Address');
    } else {
      navigation.navigate('AddressDetail', { walletId, address: ownAddress });
    }
  }

  return (
    <EntryLine
      isMine={ownAddress !== null}
      valueSats={entry.valueSats}
      network={network}
      onPress={address === null ? undefined : () => handlePress(address)}
    >
      {showsIndex && (
        <Text variant="monoSmall" tone="secondary">
          {`#${entry.index}`}
        </Text>
      )}
      <Text variant="mono" tone={address === null ? 'secondary' : 'primary'}>
        {address === null ? describeEntryWithoutAddress(entry) : elideAddress(address)}
      </Text>
      {ownAddress === null && peerLabel !== null && <Badge label={peerLabel} tone="info" />}
    </EntryLine>
  );
});

function describeEntryWithoutAddress({ script, outpoint }: TransactionEntry): string {
  if (script === null && outpoint) {
    return elideOutpoint(outpoint.txid, outpoint.vout);
  }
  return script?.startsWith(OP_RETURN) ? 'OP_RETURN data' : 'No address';
}
