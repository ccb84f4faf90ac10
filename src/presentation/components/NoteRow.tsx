import type { ReactElement, ReactNode } from 'react';
import type { Note } from '../../core/domain/notes/types';
import { elideRef, REF_TYPE_NAMES } from '../text/refTexts';
import { Icon } from './base/Icon';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';

interface NoteRowProps {
  readonly note: Note;
  readonly walletLabel?: string;
  readonly onPress?: () => void;
  /** Drawn under the texts. */
  readonly children?: ReactNode;
}

/** A note and what it is attached to. */
export function NoteRow({ note, walletLabel, onPress, children }: NoteRowProps): ReactElement {
  const refText = `${REF_TYPE_NAMES[note.refType]} ${elideRef(note)}`;
  return (
    <ListRow
      leading={<Icon name="note-text-outline" size={22} tone="accent" />}
      title={<Text>{note.text}</Text>}
      subtitle={walletLabel === undefined ? refText : `${walletLabel} · ${refText}`}
      showsChevron={onPress !== undefined}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
