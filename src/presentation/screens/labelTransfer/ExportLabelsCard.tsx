import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../shared/format/number';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { showErrorToast } from '../../components/base/toast';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { CardHeading } from './CardHeading';

export function ExportLabelsCard({ walletId }: { readonly walletId: string }): ReactElement {
  const { labelTransfer, notes } = useServices();
  const copyToClipboard = useCopyToClipboard();
  const [isConfirming, setIsConfirming] = useState(false);
  const countQuery = useDatabaseQuery(['noteCount', walletId], () => notes.countNotes(walletId));
  const countText = formatCount(countQuery.data ?? 0, 'note');

  function copyNotes(): void {
    setIsConfirming(false);
    labelTransfer
      .exportLabels(walletId)
      .then(text => copyToClipboard(text, countText))
      .catch(showErrorToast);
  }

  if (countQuery.error) {
    return <ErrorNotice error={countQuery.error} onRetry={countQuery.reload} />;
  }
  return (
    <Card>
      <CardHeading
        icon="tray-arrow-up"
        title="Export notes"
        message={
          countQuery.data === 0
            ? 'No notes yet. Add one on any transaction, address or UTXO.'
            : 'This phone holds the only copy of your notes. Keep another somewhere private.'
        }
      />
      <Button
        variant="secondary"
        icon="content-copy"
        label={countQuery.data ? `Copy ${countText}` : 'Copy notes'}
        isDisabled={!countQuery.data}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="content-copy"
        title={`Copy ${countText}?`}
        message="The text is not encrypted, and it names your addresses and transactions. Other apps and synced devices may read the clipboard, so clear it after you paste."
        confirmLabel="Copy"
        onConfirm={copyNotes}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
