import { parseNote } from '../../domain/notes/noteRules';
import type { NoteTarget } from '../../domain/notes/types';
import type { AppEvents } from '../events';
import type { NoteRepository } from '../ports/noteRepository';

interface Dependencies {
  readonly noteRepository: NoteRepository;
  readonly events: AppEvents;
}

export class NoteService {
  constructor(private readonly dependencies: Dependencies) {}

  getNote(target: NoteTarget): Promise<string | null> {
    return this.dependencies.noteRepository.getNote(target);
  }

  countNotes(walletId: string): Promise<number> {
    return this.dependencies.noteRepository.countNotes(walletId);
  }

  /** Blank `text` deletes the note. Rejects with `secret_rejected` or `note_too_long`. */
  async saveNote(target: NoteTarget, text: string): Promise<void> {
    const { noteRepository, events } = this.dependencies;
    const noteText = parseNote(text);
    if (noteText === null) {
      await noteRepository.deleteNote(target);
    } else {
      await noteRepository.saveNotes([{ ...target, text: noteText }]);
    }
    events.emit('dataChanged');
  }
}
