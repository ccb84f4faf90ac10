import { useState } from 'react';
import type { ImportPreview } from '../../../core/application/import/ImportService';
import { assertTextSize } from '../../../core/domain/import/limits';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';
import { useSecretGuard } from '../../hooks/useSecretGuard';
import { useServices } from '../../hooks/useServices';
import { EMPTY_CLIPBOARD_TEXT } from '../../text/walletTexts';
import type { WalletForm } from './useWalletForm';

export interface KeyInput {
  readonly error: ErrorText | null;
  readonly isSecretRejected: boolean;
  readonly isReading: boolean;
  readonly changeText: (text: string) => void;
  readonly pasteText: () => Promise<void>;
  /** Resolves with null when `text` is refused. Only text that holds a wallet enters the field. */
  readonly readWallets: (text: string) => Promise<ImportPreview | null>;
  readonly clearError: () => void;
}

/** Handles typed, pasted and scanned key text. Secret or oversized text never enters `form`. */
export function useKeyInput(form: WalletForm): KeyInput {
  const { device, walletImport } = useServices();
  const { isSecretRejected, filterText, resetRejection } = useSecretGuard('key_text');
  const [error, setError] = useState<ErrorText | null>(null);
  const [isReading, setIsReading] = useState(false);

  function clearError(): void {
    setError(null);
    resetRejection();
  }

  function admitText(text: string): boolean {
    clearError();
    try {
      assertTextSize(text);
    } catch (sizeError) {
      setError(describeError(sizeError));
      return false;
    }
    const isAdmitted = filterText(text) === text;
    if (!isAdmitted) {
      form.setValue('keyText', '');
    }
    return isAdmitted;
  }

  function changeText(text: string): void {
    if (admitText(text)) {
      form.setValue('keyText', text);
    }
  }

  async function pasteText(): Promise<void> {
    try {
      const text = await device.clipboard.readText();
      if (text.trim() === '') {
        resetRejection();
        setError(EMPTY_CLIPBOARD_TEXT);
      } else {
        changeText(text);
      }
    } catch (clipboardError) {
      setError(describeError(clipboardError));
    }
  }

  async function readWallets(text: string): Promise<ImportPreview | null> {
    if (!admitText(text)) {
      return null;
    }
    setIsReading(true);
    try {
      const scriptType = form.getValues('scriptType') ?? undefined;
      const preview = await walletImport.previewImport(text, scriptType);
      form.setValue('keyText', text);
      return preview;
    } catch (importError) {
      setError(describeError(importError));
      return null;
    } finally {
      setIsReading(false);
    }
  }

  return { error, isSecretRejected, isReading, changeText, pasteText, readWallets, clearError };
}
