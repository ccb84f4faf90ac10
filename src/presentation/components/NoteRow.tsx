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
  const typeName = REF_TYPE_NAMES[note.refType];
  return (
    <ListRow
      leading={<Icon name="note-text-outline" size={22} tone="accent" />}
      title={<Text>{note.text}</Text>}
      subtitle={
        <>
          <Text variant="caption" tone="secondary">
            {walletLabel === undefined ? typeName : `${typeName} in ${walletLabel}`}
          </Text>
          <Text variant="monoSmall" tone="secondary">
            {elideRef(note)}
          </Text>
        </>
      }
      showsChevron={onPress !== undefined}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
