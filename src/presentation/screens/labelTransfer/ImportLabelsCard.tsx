import { useState, type ReactElement } from 'react';
import { toErrorRecord, type ErrorRecord } from '../../../core/domain/errors/AppError';
import type { LabelImportPlan } from '../../../core/domain/notes/labelImportPlan';
import type { Wallet } from '../../../core/domain/wallet/types';
import { Button } from '../../components/base/Button';
import { ButtonRow } from '../../components/base/ButtonRow';
import { Card } from '../../components/base/Card';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { Notice } from '../../components/base/Notice';
import { ScannerModal } from '../../components/ScannerModal';
import { SecretNotice } from '../../components/SecretNotice';
import { describeErrorRecord } from '../../errors/describeError';
import { useServices } from '../../hooks/useServices';
import { CardHeading } from './CardHeading';

interface ImportLabelsCardProps {
  readonly wallet: Wallet;
  readonly onPlanned: (plan: LabelImportPlan) => void;
}

export function ImportLabelsCard({ wallet, onPlanned }: ImportLabelsCardProps): ReactElement {
  const { labelTransfer, device } = useServices();
  const [isScanning, setIsScanning] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState<ErrorRecord | null>(null);

  async function planImport(text: string | Promise<string>): Promise<void> {
    setError(null);
    setIsReading(true);
    try {
      onPlanned(await labelTransfer.planImport(wallet.id, await text));
    } catch (planError) {
      setError(toErrorRecord(planError));
    } finally {
      setIsReading(false);
    }
  }

  return (
    <>
      <Card>
        <CardHeading
          icon="tray-arrow-down"
          title="Import labels"
          message="Copy the text of the exported .jsonl file, or scan it. You see a summary before anything changes."
        />
        <ButtonRow>
          <Button
            icon="content-paste"
            label="Paste"
            isLoading={isReading}
            onPress={() => planImport(device.clipboard.readText())}
          />
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label="Scan QR"
            isDisabled={isReading}
            onPress={() => setIsScanning(true)}
          />
        </ButtonRow>
      </Card>
      {error?.code === 'secret_rejected' ? (
        <SecretNotice />
      ) : (
        error && <ErrorNotice error={describeErrorRecord(error)} />
      )}
      {wallet.lastSyncAt === null && (
        <Notice
          title="Sync this wallet first"
          message="Labels are matched with its transactions and addresses, which are not known yet."
        />
      )}
      <ScannerModal
        isVisible={isScanning}
        title="Scan labels"
        hint="Point the camera at the QR code of the labels."
        onScanned={planImport}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
