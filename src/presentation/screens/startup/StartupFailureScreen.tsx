import { useState, type ReactElement } from 'react';
import type { ErrorCode, ErrorRecord } from '../../../core/domain/errors/AppError';
import { Button } from '../../components/base/Button';
import { WipeDialog } from '../../components/WipeDialog';
import { describeErrorRecord } from '../../errors/describeError';
import { FailureScreen } from './FailureScreen';

interface StartupFailureScreenProps {
  readonly error: ErrorRecord;
  /** The number of consecutive failed attempts. */
  readonly failureCount: number;
  readonly onRetry: () => void;
}

/** A key store failure is usually temporary, so the wipe is offered only after a failed retry. */
function isWipeOffered(code: ErrorCode, failureCount: number): boolean {
  return code === 'database_unreadable' || (code === 'key_store_failed' && failureCount > 1);
}

export function StartupFailureScreen({
  error,
  failureCount,
  onRetry,
}: StartupFailureScreenProps): ReactElement {
  const [isWipeDialogVisible, setIsWipeDialogVisible] = useState(false);
  return (
    <>
      <FailureScreen
        icon={error.code === 'database_too_new' ? 'update' : 'database-alert-outline'}
        text={describeErrorRecord(error)}
        onRetry={onRetry}
        secondaryAction={
          isWipeOffered(error.code, failureCount) && (
            <Button
              variant="plain"
              label="Wipe all data"
              onPress={() => setIsWipeDialogVisible(true)}
            />
          )
        }
      />
      <WipeDialog isVisible={isWipeDialogVisible} onClose={() => setIsWipeDialogVisible(false)} />
    </>
  );
}
