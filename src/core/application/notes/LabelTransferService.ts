import {
  combineParsedLines,
  formatLabels,
  parseLabelLine,
  splitLabelLines,
  type ParsedLine,
} from '../../domain/notes/bip329';
import {
  planLabelImport,
  selectNotesToSave,
  type LabelImportOptions,
  type LabelImportPlan,
} from '../../domain/notes/labelImportPlan';
import type { AppEvents } from '../events';
import type { NoteRepository } from '../ports/noteRepository';
import type { TaskScheduler } from '../TaskScheduler';

interface Dependencies {
  readonly noteRepository: NoteRepository;
  readonly scheduler: TaskScheduler;
  readonly events: AppEvents;
}

/** Imports and exports a wallet's notes as BIP-329 labels. */
export class LabelTransferService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns what importing `text` would change, and changes nothing. */
  async planImport(walletId: string, text: string): Promise<LabelImportPlan> {
    const { noteRepository, scheduler } = this.dependencies;
    const lines: ParsedLine[] = [];
    await scheduler.forEach(splitLabelLines(text), line => lines.push(parseLabelLine(line)));
    const labels = combineParsedLines(lines);
    const matches = await noteRepository.matchLabels(walletId, labels.records);
    return planLabelImport(labels, matches, await noteRepository.listNotes(walletId));
  }

  async applyImport(plan: LabelImportPlan, options: LabelImportOptions): Promise<void> {
    const { noteRepository, events } = this.dependencies;
    await noteRepository.saveNotes(selectNotesToSave(plan, options));
    events.emit('dataChanged');
  }

  async exportLabels(walletId: string): Promise<string> {
    return formatLabels(await this.dependencies.noteRepository.listNotes(walletId));
  }
}
