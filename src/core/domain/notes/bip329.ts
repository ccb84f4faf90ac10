import * as v from 'valibot';
import { decodeAddress } from '../descriptor/addressEncoding';
import { AppError } from '../errors/AppError';
import { assertNoSecret } from '../import/detectSecret';
import { normalizeNote } from './noteRules';
import type { Note, NoteRefType } from './types';

const MAX_LABELS_TEXT_LENGTH = 8 * 1024 * 1024;

export const LABEL_TYPES = ['tx', 'addr', 'output', 'input'] as const;
export type LabelType = (typeof LABEL_TYPES)[number];

export interface LabelRecord {
  readonly type: LabelType;
  /** Canonical. For an input, BIP-329 uses the spending txid and the input's index. */
  readonly ref: string;
  readonly label: string;
}

export interface SourceLine {
  /** Starts at 1 and counts blank lines. */
  readonly lineNumber: number;
  readonly text: string;
}

export type ParsedLine =
  | { readonly status: 'label'; readonly record: LabelRecord }
  /** A valid record without a label, or of a type that has no note. */
  | { readonly status: 'skipped' }
  | ({ readonly status: 'malformed' } & SourceLine);

export interface ParsedLabels {
  readonly records: readonly LabelRecord[];
  readonly skippedCount: number;
  readonly malformedLineNumbers: readonly number[];
}

const LABEL_TYPE_SCHEMA = v.picklist(LABEL_TYPES);
const RECORD_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.string(), ref: v.string(), label: v.nullish(v.string(), '') }),
);

const LABEL_TYPE_BY_REF_TYPE: Readonly<Record<NoteRefType, LabelType>> = {
  tx: 'tx',
  address: 'addr',
  utxo: 'output',
};

const TXID_PATTERN = /^[0-9a-f]{64}$/i;
const OUTPOINT_PATTERN = /^[0-9a-f]{64}:(0|[1-9]\d{0,9})$/i;

/** Returns the lines that are not blank. `trim` also removes a byte order mark. */
export function splitLabelLines(text: string): SourceLine[] {
  if (text.length > MAX_LABELS_TEXT_LENGTH) {
    throw new AppError(
      'labels_too_large',
      `text length must be at most ${MAX_LABELS_TEXT_LENGTH}, received ${text.length}`,
    );
  }
  return text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }))
    .filter(line => line.text !== '');
}

/** Throws `secret_rejected` when the label, or the ref of an xpub record, is a secret. */
export function parseLabelLine(line: SourceLine): ParsedLine {
  const result = v.safeParse(RECORD_SCHEMA, line.text);
  if (!result.success) {
    return { status: 'malformed', ...line };
  }
  const { type, ref, label } = result.output;
  assertNoSecret(type === 'xpub' ? `${ref} ${label}` : label, 'free_text');
  const normalizedLabel = normalizeNote(label);
  if (!v.is(LABEL_TYPE_SCHEMA, type) || normalizedLabel === '') {
    return { status: 'skipped' };
  }
  const canonicalRef = parseRef(type, ref.trim());
  return canonicalRef === null
    ? { status: 'malformed', ...line }
    : { status: 'label', record: { type, ref: canonicalRef, label: normalizedLabel } };
}

/** Throws unless at least one line is a record and the malformed lines hold no secret. */
export function combineParsedLines(lines: readonly ParsedLine[]): ParsedLabels {
  const malformedLines = lines.filter(line => line.status === 'malformed');
  // Joined, because a recovery phrase can have one word per line.
  assertNoSecret(malformedLines.map(line => line.text).join('\n'), 'free_text');
  if (lines.length === 0) {
    throw new AppError('labels_empty', 'the text has no lines');
  }
  const [firstMalformedLine] = malformedLines;
  if (firstMalformedLine && malformedLines.length === lines.length) {
    const { lineNumber } = firstMalformedLine;
    throw new AppError('labels_malformed', `no BIP-329 record from line ${lineNumber} on`, {
      lineNumber,
    });
  }
  return {
    records: lines.flatMap(line => (line.status === 'label' ? [line.record] : [])),
    skippedCount: lines.filter(line => line.status === 'skipped').length,
    malformedLineNumbers: malformedLines.map(line => line.lineNumber),
  };
}

/** Returns JSON Lines with one record per note. */
export function formatLabels(notes: readonly Note[]): string {
  return notes
    .map(({ refType, refId, text }) => {
      const record: LabelRecord = {
        type: LABEL_TYPE_BY_REF_TYPE[refType],
        ref: refId,
        label: text,
      };
      return `${JSON.stringify(record)}\n`;
    })
    .join('');
}

function parseRef(type: LabelType, ref: string): string | null {
  if (type === 'addr') {
    return decodeAddress(ref)?.address ?? null;
  }
  const pattern = type === 'tx' ? TXID_PATTERN : OUTPOINT_PATTERN;
  return pattern.test(ref) ? ref.toLowerCase() : null;
}
