import type { ReactElement } from 'react';
import { formatNoteKey } from '../../core/domain/notes/noteRules';
import type { NoteTarget } from '../../core/domain/notes/types';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useDraft } from '../hooks/useDraft';
import { useServices } from '../hooks/useServices';
import { ErrorNotice } from './base/ErrorNotice';
import { Icon } from './base/Icon';
import { IconTile } from './base/IconTile';
import { ListCard } from './base/ListCard';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';
import { NoteDialog } from './NoteDialog';

/** Shows the private note of a transaction, an address or a UTXO, and edits it on a tap. */
export function NoteCard({ target }: { readonly target: NoteTarget }): ReactElement {
  const { notes } = useServices();
  const noteKey = formatNoteKey(target);
  const query = useDatabaseQuery(['note', noteKey], () => notes.getNote(target));
  const [isEditing, setIsEditing] = useDraft(`isEditingNote/${noteKey}`, false);
  const [draftText, setDraftText] = useDraft(`noteText/${noteKey}`, '');
  const savedText = query.data ?? '';
  const hasNote = savedText !== '';

  if (query.error) {
    return <ErrorNotice error={query.error} onRetry={query.reload} />;
  }
  return (
    <>
      <ListCard>
        <ListRow
          leading={
            <IconTile
              icon={hasNote ? 'note-text-outline' : 'note-plus-outline'}
              tone={hasNote ? 'accent' : 'secondary'}
            />
          }
          title={hasNote ? <Text>{savedText}</Text> : 'Add a note'}
          subtitle="Stays on this phone"
          trailing={hasNote && <Icon name="pencil-outline" size={18} tone="secondary" />}
          accessibilityLabel={hasNote ? `Edit note: ${savedText}` : 'Add a note'}
          isDisabled={query.isLoading}
          onPress={() => {
            setDraftText(savedText);
            setIsEditing(true);
          }}
        />
      </ListCard>
      <NoteDialog
        isVisible={isEditing}
        target={target}
        savedText={savedText}
        text={draftText}
        onChangeText={setDraftText}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
