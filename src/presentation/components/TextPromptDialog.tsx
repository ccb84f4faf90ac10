import { useEffect, useState, type ReactElement } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { describeError } from '../errors/describeError';
import { useSecretGuard } from '../hooks/useSecretGuard';
import { ConfirmDialog } from './base/ConfirmDialog';
import { TextField } from './base/TextField';
import { SecretNotice } from './SecretNotice';

interface TextPromptDialogProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly message?: string;
  readonly label: string;
  readonly hint: string;
  readonly initialText: string;
  readonly keyboardType?: KeyboardTypeOptions;
  /** The dialog closes when it returns. What it throws is shown under the field. */
  readonly onSave: (text: string) => Promise<void> | void;
  readonly onClose: () => void;
}

/** Edits one short value. */
export function TextPromptDialog({
  label,
  hint,
  initialText,
  keyboardType,
  onSave,
  ...dialogProps
}: TextPromptDialogProps): ReactElement {
  const { isVisible, onClose } = dialogProps;
  const { isSecretRejected, filterText, resetRejection } = useSecretGuard('free_text');
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    if (isVisible) {
      setText(initialText);
      setErrorMessage(null);
      resetRejection();
    }
  }, [isVisible, initialText, resetRejection]);

  function changeText(nextText: string): void {
    setText(filterText(nextText));
    setErrorMessage(null);
  }

  async function saveText(): Promise<void> {
    setIsSaving(true);
    try {
      await onSave(text);
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error).message);
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <ConfirmDialog {...dialogProps} confirmLabel="Save" isLoading={isSaving} onConfirm={saveText}>
      <TextField
        label={label}
        hint={hint}
        value={text}
        error={errorMessage}
        isInvalid={isSecretRejected}
        keyboardType={keyboardType}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={saveText}
      />
      {isSecretRejected && <SecretNotice />}
    </ConfirmDialog>
  );
}
