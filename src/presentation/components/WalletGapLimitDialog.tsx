import type { ReactElement } from 'react';
import type { Wallet } from '../../core/domain/wallet/types';
import { useServices } from '../hooks/useServices';
import { showToast } from './base/toast';
import { GapLimitDialog } from './GapLimitDialog';

interface WalletGapLimitDialogProps {
  readonly wallet: Wallet;
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

/** Changes the gap limit of a stored wallet, which starts a new scan. */
export function WalletGapLimitDialog({
  wallet,
  ...dialogProps
}: WalletGapLimitDialogProps): ReactElement {
  const { wallets } = useServices();

  async function saveGapLimit(gapLimit: number): Promise<void> {
    await wallets.setGapLimit(wallet.id, gapLimit);
    showToast(`Gap limit set to ${gapLimit}`);
  }

  return <GapLimitDialog {...dialogProps} gapLimit={wallet.gapLimit} onSave={saveGapLimit} />;
}
