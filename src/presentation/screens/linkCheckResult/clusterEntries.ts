import { formatNoteKey } from '../../../core/domain/notes/noteRules';
import type { Note } from '../../../core/domain/notes/types';
import type { LinkUtxo, SelectedCluster } from '../../../core/domain/privacy/linkCheck';

/** The number of notes, and of unselected UTXOs, that a folded cluster shows. */
const PREVIEW_COUNT = 3;

export type ClusterEntry = { readonly key: string } & (
  | { readonly type: 'utxo'; readonly utxo: LinkUtxo; readonly isSelected: boolean }
  | { readonly type: 'note'; readonly note: Note }
  | { readonly type: 'more'; readonly clusterNumber: number; readonly hiddenCount: number }
);

/** Returns the rows of a cluster's card: selected UTXOs, the others, then notes. */
export function listClusterEntries(cluster: SelectedCluster, isExpanded: boolean): ClusterEntry[] {
  const { clusterNumber, selectedUtxos, otherUtxos } = cluster;
  // The row of a UTXO shows its own note.
  const outpoints = new Set([...selectedUtxos, ...otherUtxos].map(utxo => utxo.outpoint));
  const notes = cluster.notes.filter(note => !outpoints.has(note.refId));
  const limit = isExpanded ? Infinity : PREVIEW_COUNT;
  const hiddenCount = Math.max(0, otherUtxos.length - limit) + Math.max(0, notes.length - limit);

  const entries: ClusterEntry[] = [
    ...selectedUtxos.map(utxo => createUtxoEntry(utxo, true)),
    ...otherUtxos.slice(0, limit).map(utxo => createUtxoEntry(utxo, false)),
    ...notes.slice(0, limit).map(createNoteEntry),
  ];
  return hiddenCount === 0
    ? entries
    : [...entries, { key: 'more', type: 'more', clusterNumber, hiddenCount }];
}

function createUtxoEntry(utxo: LinkUtxo, isSelected: boolean): ClusterEntry {
  return { key: utxo.outpoint, type: 'utxo', utxo, isSelected };
}

function createNoteEntry(note: Note): ClusterEntry {
  return { key: formatNoteKey(note), type: 'note', note };
}
