import type { ReactElement } from 'react';
import { CONFIRMED_THRESHOLD } from '../../core/domain/transaction/confirmations';
import { describeConfirmations, formatConfirmations } from '../../shared/format/confirmations';
import { Badge } from './base/Badge';
import { ProgressRing } from './base/ProgressRing';
import { Text } from './base/Text';

interface ConfirmationProps {
  readonly confirmationCount: number;
}

/** The short form, for the end of a `RowLine`. */
export function ConfirmationStatus({ confirmationCount }: ConfirmationProps): ReactElement {
  const isPending = confirmationCount === 0;
  return (
    <>
      {!isPending && confirmationCount < CONFIRMED_THRESHOLD && (
        <ProgressRing fraction={confirmationCount / CONFIRMED_THRESHOLD} />
      )}
      <Text variant="caption" tone={isPending ? 'accent' : 'secondary'}>
        {formatConfirmations(confirmationCount)}
      </Text>
    </>
  );
}

/** The long form, under the amount of a detail screen. */
export function ConfirmationBadge({ confirmationCount }: ConfirmationProps): ReactElement {
  const label = describeConfirmations(confirmationCount);
  if (confirmationCount === 0) {
    return <Badge label={label} tone="accent" icon="clock-outline" />;
  }
  if (confirmationCount < CONFIRMED_THRESHOLD) {
    const ring = <ProgressRing fraction={confirmationCount / CONFIRMED_THRESHOLD} />;
    return <Badge label={label} tone="accent" leading={ring} />;
  }
  return <Badge label={label} tone="success" icon="check-circle" />;
}
