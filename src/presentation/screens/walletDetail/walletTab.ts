import type { ReactNode } from 'react';
import type { CardList } from '../../components/PagedListScreen';

/** The tabs share the screen's one list, so each supplies rows and not a list of its own. */
export interface WalletTab extends CardList {
  /** Drawn between the tab bar and the rows. */
  readonly controls: ReactNode;
}
