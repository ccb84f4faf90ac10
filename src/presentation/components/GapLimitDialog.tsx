import type { ReactElement } from 'react';
import { assertGapLimit, MAX_GAP_LIMIT, MIN_GAP_LIMIT } from '../../core/domain/wallet/walletRules';
import { TextPromptDialog } from './TextPromptDialog';

interface GapLimitDialogProps {
  readonly isVisible: boolean;
  readonly gapLimit: number;
  /** Called only with a valid limit. */
  readonly onSave: (gapLimit: number) => Promise<void> | void;
  readonly onClose: () => void;
}

export function GapLimitDialog({
  gapLimit,
  onSave,
  ...dialogProps
}: GapLimitDialogProps): ReactElement {
  async function saveGapLimit(text: string): Promise<void> {
    const nextGapLimit = Number(text);
    assertGapLimit(nextGapLimit);
    await onSave(nextGapLimit);
  }

  return (
    <TextPromptDialog
      {...dialogProps}
      title="Edit gap limit"
      message="Satglass stops looking after this many unused addresses in a row. Raise it if payments are missing."
      label="Gap limit"
      hint={`From ${MIN_GAP_LIMIT} to ${MAX_GAP_LIMIT}. The server sees every address checked.`}
      initialText={String(gapLimit)}
      keyboardType="number-pad"
      onSave={saveGapLimit}
    />
  );
}
