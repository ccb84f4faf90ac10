import type { ReactElement } from 'react';
import type { AddressListItem } from '../../../core/application/ports/addressQueries';
import { Notice } from '../../components/base/Notice';

/** Renders nothing for an address that is suitable to give out. */
export function AddressWarning({ item }: { readonly item: AddressListItem }): ReactElement | null {
  if (!item.isWatched) {
    return (
      <Notice
        tone="warn"
        title="Not watched yet"
        message="This address is past the gap limit, or the wallet has not synced. Payments to it do not show until a sync reaches it."
      />
    );
  }
  if (item.isUsed) {
    return (
      <Notice
        tone="warn"
        title="Already used"
        message="Whoever pays it again can see its earlier payments. Give out an unused address instead."
      />
    );
  }
  if (item.chain === 'change') {
    return (
      <Notice
        title="Meant for change"
        message="Your signing wallet uses this address by itself. Give out a receive address instead."
      />
    );
  }
  return null;
}
