import { useState, type ReactElement } from 'react';
import {
  countNoteCharacters,
  MAX_NOTE_LENGTH,
  normalizeNote,
} from '../../core/domain/notes/noteRules';
import type { NoteTarget } from '../../core/domain/notes/types';
import { formatCount } from '../../shared/format/number';
import { describeError } from '../errors/describeError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSecretGuard } from '../hooks/useSecretGuard';
import { useServices } from '../hooks/useServices';
import { Button } from './base/Button';
import { ButtonRow } from './base/ButtonRow';
import { Dialog } from './base/Dialog';
import { Text } from './base/Text';
import { TextField } from './base/TextField';
import { showToast } from './base/toast';
import { SecretNotice } from './SecretNotice';

const DISCARD_QUESTION = 'Discard what you typed?';

interface NoteDialogProps {
  readonly isVisible: boolean;
  readonly target: NoteTarget;
  readonly savedText: string;
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly onClose: () => void;
}

export function NoteDialog({
  isVisible,
  target,
  savedText,
  text,
  onChangeText,
  onClose,
}: NoteDialogProps): ReactElement {
  const { notes } = useServices();
  const { isSecretRejected, filterText, resetRejection } = useSecretGuard('free_text');
  const [status, setStatus] = useState<'editing' | 'saving' | 'confirming_discard'>('editing');
  const [saveError, setSaveError] = useState<string | null>(null);
  const characterCount = countNoteCharacters(text);
  const excessCount = characterCount - MAX_NOTE_LENGTH;
  const lengthError =
    excessCount > 0 ? `Too long by ${formatCount(excessCount, 'character')}.` : null;
  // A field that the secret guard cleared is not a request to delete the saved note.
  const isDeletion = characterCount === 0 && savedText !== '' && !isSecretRejected;
  useAnnouncement(status === 'confirming_discard' ? DISCARD_QUESTION : null);

  function closeDialog(): void {
    setStatus('editing');
    setSaveError(null);
    resetRejection();
    onClose();
  }

  function requestClose(): void {
    if (characterCount === 0 || normalizeNote(text) === savedText) {
      closeDialog();
    } else {
      setStatus('confirming_discard');
    }
  }

  async function saveNote(): Promise<void> {
    setStatus('saving');
    try {
      await notes.saveNote(target, text);
      closeDialog();
      showToast(isDeletion ? 'Note deleted' : 'Note saved');
    } catch (error) {
      setStatus('editing');
      setSaveError(describeError(error).message);
    }
  }

  const discardFooter = (
    <>
      <Text variant="captionStrong" tone="warn" align="center">
        {DISCARD_QUESTION}
      </Text>
      <ButtonRow>
        <Button variant="secondary" label="Keep editing" onPress={() => setStatus('editing')} />
        <Button variant="destructive" label="Discard" onPress={closeDialog} />
      </ButtonRow>
    </>
  );
  const saveFooter = (
    <ButtonRow>
      <Button variant="secondary" label="Cancel" onPress={requestClose} />
      <Button
        label={isDeletion ? 'Delete note' : 'Save note'}
        isDisabled={excessCount > 0 || (characterCount === 0 && !isDeletion)}
        isLoading={status === 'saving'}
        onPress={saveNote}
      />
    </ButtonRow>
  );

  return (
    <Dialog
      isVisible={isVisible}
      title="Private note"
      onClose={requestClose}
      footer={status === 'confirming_discard' ? discardFooter : saveFooter}
    >
      <TextField
        label="Note"
        isLabelHidden
        multiline
        autoFocus
        placeholder="Who is it from or for, and what do they know?"
        value={text}
        onChangeText={nextText => {
          setSaveError(null);
          onChangeText(filterText(nextText));
        }}
        hint={`${characterCount} of ${MAX_NOTE_LENGTH} characters`}
        error={lengthError ?? saveError}
        isInvalid={isSecretRejected}
      />
      {isSecretRejected && <SecretNotice />}
    </Dialog>
  );
}
