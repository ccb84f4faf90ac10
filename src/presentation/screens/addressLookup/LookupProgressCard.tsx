import type { ReactElement } from 'react';
import type { LookupProgress } from '../../../core/application/insights/AddressLookupService';
import { formatInteger } from '../../../shared/format/number';
import { Card } from '../../components/base/Card';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Introduction } from '../../components/Introduction';

interface LookupProgressCardProps {
  /** Null while the stored addresses are compared. */
  readonly progress: LookupProgress | null;
}

export function LookupProgressCard({ progress }: LookupProgressCardProps): ReactElement {
  const message = progress
    ? `${formatInteger(progress.derivedCount)} of ${formatInteger(progress.totalCount)} further addresses checked`
    : 'Comparing it with the addresses already known';
  return (
    <Card>
      <Introduction title="Checking your wallets" message={message} />
      <ProgressBar
        label="Addresses checked"
        fraction={progress ? progress.derivedCount / progress.totalCount : 0}
      />
    </Card>
  );
}
