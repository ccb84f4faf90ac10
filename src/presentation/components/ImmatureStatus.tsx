import type { ReactElement } from 'react';
import { describeImmaturity } from '../text/transactionTexts';
import { Badge } from './base/Badge';
import { Notice } from './base/Notice';

const TITLE = 'Not spendable yet';
const ICON = 'timer-sand';

/** Marks an immature coinbase in a list row. */
export function ImmatureBadge(): ReactElement {
  return <Badge label={TITLE} tone="info" icon={ICON} />;
}

/** Explains an immature coinbase on a detail screen. */
export function ImmatureNotice({
  confirmationCount,
}: {
  readonly confirmationCount: number;
}): ReactElement {
  return <Notice icon={ICON} title={TITLE} message={describeImmaturity(confirmationCount)} />;
}
