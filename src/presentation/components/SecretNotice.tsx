import { useState, type ReactElement } from 'react';
import { describeErrorRecord } from '../errors/describeError';
import { useServices } from '../hooks/useServices';
import { Notice } from './base/Notice';
import { Text } from './base/Text';

const SECRET_TEXT = describeErrorRecord({ code: 'secret_rejected', details: {} });
const FREE_TEXT_ADVICE = 'It was cleared and nothing was saved.';

interface SecretNoticeProps {
  /** False for a secret that came from the camera. */
  readonly offersClipboardClearing?: boolean;
  /** Adds the advice to export the public key instead. */
  readonly expectsPublicKey?: boolean;
}

/** Render it under a field while its `useSecretGuard` reports `isSecretRejected`. */
export function SecretNotice({
  offersClipboardClearing = true,
  expectsPublicKey = false,
}: SecretNoticeProps): ReactElement {
  const { clipboard } = useServices().device;
  const [isClipboardCleared, setIsClipboardCleared] = useState(false);

  function clearClipboard(): void {
    clipboard.writeText('');
    setIsClipboardCleared(true);
  }

  const showsAction = offersClipboardClearing && !isClipboardCleared;
  return (
    <Notice
      tone="high"
      icon="shield-alert"
      title={SECRET_TEXT.message}
      message={expectsPublicKey ? SECRET_TEXT.advice : FREE_TEXT_ADVICE}
      actions={showsAction ? [{ label: 'Clear clipboard', onPress: clearClipboard }] : []}
    >
      {isClipboardCleared && (
        <Text variant="captionStrong">
          Clipboard cleared. Your keyboard or other devices may still hold a copy.
        </Text>
      )}
    </Notice>
  );
}
