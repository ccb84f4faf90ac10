import { useMemo, type ReactElement } from 'react';
import type { AddressListItem } from '../../../core/application/ports/addressQueries';
import { formatDerivationPath } from '../../../core/domain/descriptor/formatDescriptor';
import { parseDescriptor } from '../../../core/domain/descriptor/parseDescriptor';
import { listAddressPaths, type AddressPath } from '../../../core/domain/wallet/addressPaths';
import { Amount } from '../../components/base/Amount';
import { DetailRow } from '../../components/base/DetailRow';
import { ListCard } from '../../components/base/ListCard';
import { describeAddressUse } from '../../text/addressTexts';

interface AddressFactsProps {
  readonly item: AddressListItem;
  readonly descriptorText: string;
}

export function AddressFacts({ item, descriptorText }: AddressFactsProps): ReactElement {
  const descriptor = useMemo(() => parseDescriptor(descriptorText), [descriptorText]);
  // The cosigners of a multisig usually share one path.
  const paths = new Set(listAddressPaths(descriptor, item.chain, item.index).map(formatPath));
  return (
    <ListCard>
      <DetailRow label="Status" value={describeAddressUse(item)} />
      {item.isUsed && (
        <DetailRow
          label="Balance"
          value={<Amount variant="body" sats={item.balanceSats} network={item.network} showsUnit />}
        />
      )}
      <DetailRow label="Path" value={[...paths].join('\n')} isMono />
      <DetailRow label="Wallet" value={item.walletLabel} />
    </ListCard>
  );
}

function formatPath({ steps, isFromMaster }: AddressPath): string {
  const text = formatDerivationPath(steps);
  return isFromMaster ? text : text.replace(/^m/, '…');
}
