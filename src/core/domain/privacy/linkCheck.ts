import { formatNoteKey } from '../notes/noteRules';
import type { Note } from '../notes/types';
import { sumValues } from '../transaction/walletTransaction';
import type { AddressClusters } from './AddressClusters';
import { isDust } from './walletFindings';

export interface LinkUtxo {
  /** `txid:vout`. */
  readonly outpoint: string;
  readonly address: string;
  readonly valueSats: number;
  readonly isReused: boolean;
  readonly note: string | null;
}

/** A note with one of the wallet's addresses that its address, output or transaction involves. */
export interface AddressNote extends Note {
  readonly address: string;
}

export interface UtxoCluster {
  /** Starts at 1. */
  readonly clusterNumber: number;
  readonly utxos: readonly LinkUtxo[];
  readonly notes: readonly Note[];
}

export interface SelectedCluster {
  readonly clusterNumber: number;
  readonly selectedUtxos: readonly LinkUtxo[];
  readonly otherUtxos: readonly LinkUtxo[];
  readonly notes: readonly Note[];
}

/** What spending a selection of UTXOs in one transaction would likely reveal. */
export interface LinkCheck {
  readonly verdict: 'single_utxo' | 'already_linked' | 'joins_clusters';
  readonly clusters: readonly SelectedCluster[];
  readonly selectedCount: number;
  readonly selectedSats: number;
  /** The UTXOs of `clusters` that are not selected. */
  readonly otherCount: number;
  readonly otherSats: number;
  /** Among the selected UTXOs. */
  readonly dustCount: number;
  readonly reusedCount: number;
}

/** Returns the clusters that hold a UTXO, in the order of their first entry in `utxos`. */
export function groupUtxosByCluster(
  addressClusters: AddressClusters,
  utxos: readonly LinkUtxo[],
  notes: readonly AddressNote[],
): UtxoCluster[] {
  const notesByRoot = groupByRoot(addressClusters, notes);
  return [...groupByRoot(addressClusters, utxos)].map(([root, clusterUtxos], index) => ({
    clusterNumber: index + 1,
    utxos: clusterUtxos,
    notes: removeDuplicateNotes(notesByRoot.get(root) ?? []),
  }));
}

/** Returns null when no UTXO of `clusters` is selected. */
export function checkLinks(
  clusters: readonly UtxoCluster[],
  selectedOutpoints: ReadonlySet<string>,
): LinkCheck | null {
  const isSelected = (utxo: LinkUtxo): boolean => selectedOutpoints.has(utxo.outpoint);
  const selectedClusters = clusters
    .filter(({ utxos }) => utxos.some(isSelected))
    .map(({ clusterNumber, utxos, notes }) => ({
      clusterNumber,
      selectedUtxos: utxos.filter(isSelected),
      otherUtxos: utxos.filter(utxo => !isSelected(utxo)),
      notes,
    }));
  if (selectedClusters.length === 0) {
    return null;
  }
  const selectedUtxos = selectedClusters.flatMap(cluster => cluster.selectedUtxos);
  const otherUtxos = selectedClusters.flatMap(cluster => cluster.otherUtxos);
  return {
    verdict: getVerdict(selectedUtxos.length, selectedClusters.length),
    clusters: selectedClusters,
    selectedCount: selectedUtxos.length,
    selectedSats: sumValues(selectedUtxos),
    otherCount: otherUtxos.length,
    otherSats: sumValues(otherUtxos),
    dustCount: selectedUtxos.filter(utxo => isDust(utxo.valueSats)).length,
    reusedCount: selectedUtxos.filter(utxo => utxo.isReused).length,
  };
}

function getVerdict(selectedCount: number, clusterCount: number): LinkCheck['verdict'] {
  if (clusterCount > 1) {
    return 'joins_clusters';
  }
  return selectedCount > 1 ? 'already_linked' : 'single_utxo';
}

function groupByRoot<Item extends { readonly address: string }>(
  addressClusters: AddressClusters,
  items: readonly Item[],
): Map<string, Item[]> {
  const itemsByRoot = new Map<string, Item[]>();
  for (const item of items) {
    const root = addressClusters.findRoot(item.address);
    const group = itemsByRoot.get(root) ?? [];
    group.push(item);
    itemsByRoot.set(root, group);
  }
  return itemsByRoot;
}

/** A transaction's note occurs once for each of the wallet's addresses in the transaction. */
function removeDuplicateNotes(notes: readonly Note[]): readonly Note[] {
  return notes.length < 2
    ? notes
    : [...new Map(notes.map(note => [formatNoteKey(note), note])).values()];
}
