import { useState, type ReactElement } from 'react';
import { useWipe } from '../hooks/useWipe';
import { ConfirmDialog } from './base/ConfirmDialog';
import { TextField } from './base/TextField';

const CONFIRMATION_WORD = 'DELETE';

interface WipeDialogProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

export function WipeDialog({ isVisible, onClose }: WipeDialogProps): ReactElement {
  const wipeData = useWipe();
  const [typedText, setTypedText] = useState('');

  function closeDialog(): void {
    setTypedText('');
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="trash-can-outline"
      title="Wipe all data?"
      message="This removes every wallet, note and setting from this phone, and cannot be undone. Your coins are not affected."
      confirmLabel="Wipe"
      isDestructive
      isConfirmDisabled={typedText.trim() !== CONFIRMATION_WORD}
      onConfirm={wipeData}
      onClose={closeDialog}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        returnKeyType="done"
        value={typedText}
        onChangeText={setTypedText}
      />
    </ConfirmDialog>
  );
}
