import type { ReactElement } from 'react';
import type { ImportWarning, WalletCandidate } from '../../../core/domain/import/types';
import { Notice } from '../../components/base/Notice';

const WARNING_TEXTS: Readonly<Record<ImportWarning, { title: string; message: string }>> = {
  master_key: {
    title: 'This is a master key',
    message:
      'Most wallets use an account key, which has other addresses. Unless the addresses below match, export the account’s key or descriptor instead.',
  },
  no_change_chain: {
    title: 'No change addresses',
    message:
      'This export has one list of addresses. If your wallet sends change to another list, that part of the balance will be missing.',
  },
  entries_skipped: {
    title: 'Part of this export is left out',
    message:
      'It also lists single addresses, single keys or scripts that Satglass cannot watch. Any bitcoin they hold will be missing from the balance.',
  },
};

interface CandidateWarningsProps {
  readonly candidate: WalletCandidate;
  readonly gapLimit: number;
}

export function CandidateWarnings({
  candidate: { warnings, proposedGapLimit },
  gapLimit,
}: CandidateWarningsProps): ReactElement {
  return (
    <>
      {warnings.map(warning => (
        <Notice key={warning} tone="warn" {...WARNING_TEXTS[warning]} />
      ))}
      {proposedGapLimit === gapLimit && (
        <Notice
          title={`Gap limit raised to ${gapLimit}`}
          message="The export shows that this wallet has given out many addresses."
        />
      )}
      {proposedGapLimit !== null && proposedGapLimit > gapLimit && (
        <Notice
          tone="warn"
          title={`A gap limit of ${gapLimit} may miss payments`}
          message={`This wallet has given out many addresses. Tap Edit and set it to ${proposedGapLimit}.`}
        />
      )}
    </>
  );
}
