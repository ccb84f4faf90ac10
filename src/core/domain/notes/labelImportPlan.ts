import type { LabelRecord, ParsedLabels } from './bip329';
import { formatNoteKey, truncateNote } from './noteRules';
import type { Note, NoteTarget } from './types';

export interface MatchedLabel {
  readonly record: LabelRecord;
  /** The target of an input record is the output that the input spends. */
  readonly target: NoteTarget;
}

export interface PlannedNote extends Note {
  readonly isTruncated: boolean;
  readonly previousText: string | null;
}

/** Each line that is not blank is counted in exactly one field. */
export interface LabelImportPlan {
  readonly additions: readonly PlannedNote[];
  readonly replacements: readonly PlannedNote[];
  readonly unchangedCount: number;
  readonly unmatchedCount: number;
  /** Records without a label, of other types, or superseded by a record with the same target. */
  readonly skippedCount: number;
  readonly malformedLineNumbers: readonly number[];
}

export interface LabelImportOptions {
  readonly replacesNotes: boolean;
}

export function planLabelImport(
  labels: ParsedLabels,
  matches: readonly MatchedLabel[],
  storedNotes: readonly Note[],
): LabelImportPlan {
  const storedTextByKey = new Map(storedNotes.map(note => [formatNoteKey(note), note.text]));
  const notes = selectOnePerTarget(matches).map(({ record, target }): PlannedNote => {
    const text = truncateNote(record.label);
    const previousText = storedTextByKey.get(formatNoteKey(target)) ?? null;
    return { ...target, text, isTruncated: text !== record.label, previousText };
  });
  const changedNotes = notes.filter(note => note.text !== note.previousText);
  return {
    additions: changedNotes.filter(note => note.previousText === null),
    replacements: changedNotes.filter(note => note.previousText !== null),
    unchangedCount: notes.length - changedNotes.length,
    unmatchedCount: labels.records.length - matches.length,
    skippedCount: labels.skippedCount + matches.length - notes.length,
    malformedLineNumbers: labels.malformedLineNumbers,
  };
}

export function selectNotesToSave(
  { additions, replacements }: LabelImportPlan,
  { replacesNotes }: LabelImportOptions,
): readonly PlannedNote[] {
  return replacesNotes ? [...additions, ...replacements] : additions;
}

/** The last record wins, but an input record never supersedes the label of the output itself. */
function selectOnePerTarget(matches: readonly MatchedLabel[]): MatchedLabel[] {
  const inputsFirst = [
    ...matches.filter(match => match.record.type === 'input'),
    ...matches.filter(match => match.record.type !== 'input'),
  ];
  return [...new Map(inputsFirst.map(match => [formatNoteKey(match.target), match])).values()];
}
