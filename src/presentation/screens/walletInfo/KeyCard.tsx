import type { ReactElement } from 'react';
import { formatDerivationPath } from '../../../core/domain/descriptor/formatDescriptor';
import type { DescriptorKey } from '../../../core/domain/descriptor/types';
import { elideMiddle } from '../../../shared/format/identifier';
import { DetailRow } from '../../components/base/DetailRow';
import { ListCard } from '../../components/base/ListCard';

interface KeyCardProps {
  readonly descriptorKey: DescriptorKey;
}

export function KeyCard({ descriptorKey }: KeyCardProps): ReactElement {
  const { origin, extendedPublicKey } = descriptorKey;
  return (
    <ListCard>
      {origin === null && <DetailRow label="Origin" value="Not in the export" />}
      {origin !== null && <DetailRow label="Fingerprint" value={origin.fingerprint} isMono />}
      {origin !== null && (
        <DetailRow label="Derivation path" value={formatDerivationPath(origin.path)} isMono />
      )}
      <DetailRow
        label="Public key"
        value={elideMiddle(extendedPublicKey, 8, 6)}
        copyText={extendedPublicKey}
        isMono
      />
    </ListCard>
  );
}
