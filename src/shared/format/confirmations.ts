import { CONFIRMED_THRESHOLD } from '../../core/domain/transaction/confirmations';
import { formatCount, formatInteger } from './number';

/** For list rows: "Pending", "3 of 6" or "Confirmed · 431". */
export function formatConfirmations(confirmationCount: number): string {
  if (confirmationCount === 0) {
    return 'Pending';
  }
  return confirmationCount < CONFIRMED_THRESHOLD
    ? `${confirmationCount} of ${CONFIRMED_THRESHOLD}`
    : `Confirmed · ${formatInteger(confirmationCount)}`;
}

/** For details and screen readers: "3 of 6 confirmations" or "Confirmed · 431 confirmations". */
export function describeConfirmations(confirmationCount: number): string {
  if (confirmationCount === 0) {
    return 'Pending';
  }
  return confirmationCount < CONFIRMED_THRESHOLD
    ? `${confirmationCount} of ${CONFIRMED_THRESHOLD} confirmations`
    : `Confirmed · ${formatCount(confirmationCount, 'confirmation')}`;
}
