import { isOwn } from '../transaction/walletTransaction';

/** A side with more entries than this is folded. */
const MAXIMUM_BAND_COUNT = 5;
const SEPARATE_ENTRY_COUNT = 3;

const MINIMUM_BAND_THICKNESS = 1.5;
/** The part of the drawing's height that the bands fill where they meet. */
const JUNCTION_HEIGHT_RATIO = 0.46;

/** An input or an output. */
export interface FlowEntry {
  readonly index: number;
  /** Null for an input whose previous output is unknown. */
  readonly valueSats: number | null;
  readonly ownAddress: string | null;
  /** The label of another watched wallet that owns the entry. */
  readonly peerLabel: string | null;
}

/** One entry, or several that are all the wallet's or all someone else's. */
export interface FlowGroup<Entry> {
  /** Null when `entryCount` is above 1. */
  readonly entry: Entry | null;
  readonly entryCount: number;
  readonly isMine: boolean;
  /** Null when the value of any entry is unknown. */
  readonly valueSats: number | null;
}

export interface FlowBand {
  readonly kind: 'mine' | 'peer' | 'foreign' | 'unknown' | 'mined' | 'fee';
  readonly thickness: number;
  /** The top of the band at the drawing's edge, and where inputs meet outputs. */
  readonly edgeY: number;
  readonly junctionY: number;
}

export interface FlowLayout {
  readonly inputs: readonly FlowBand[];
  readonly outputs: readonly FlowBand[];
}

/** Keeps the wallet's own entries separate, then other watched wallets', then the largest. */
export function foldFlowEntries<Entry extends FlowEntry>(
  entries: readonly Entry[],
): FlowGroup<Entry>[] {
  if (entries.length <= MAXIMUM_BAND_COUNT) {
    return entries.map(entry => toFlowGroup([entry]));
  }
  const ranked = [...entries].sort(
    (a, b) => rankOwner(b) - rankOwner(a) || (b.valueSats ?? 0) - (a.valueSats ?? 0),
  );
  const separate = ranked.slice(0, SEPARATE_ENTRY_COUNT).sort((a, b) => a.index - b.index);
  const folded = ranked.slice(SEPARATE_ENTRY_COUNT);
  return [...separate.map(entry => [entry]), folded.filter(isOwn), folded.filter(isForeign)]
    .filter(group => group.length > 0)
    .map(toFlowGroup);
}

/**
 * Inputs of unknown value share equally what the outputs need beyond the known inputs. A fee
 * above 0 is the last output band. A coinbase has no inputs, and gets one band of new coins.
 */
export function layOutFlow(
  inputs: readonly FlowGroup<FlowEntry>[],
  outputs: readonly FlowGroup<FlowEntry>[],
  feeSats: number | null,
  height: number,
): FlowLayout {
  const fee: WeightedBand[] = feeSats ? [{ kind: 'fee', weight: feeSats }] : [];
  const weightedOutputs = [...weighGroups(outputs, 0), ...fee];
  const totalSats = sumWeights(weightedOutputs);
  const weightedInputs: WeightedBand[] =
    inputs.length === 0 ? [{ kind: 'mined', weight: totalSats }] : weighGroups(inputs, totalSats);
  return {
    inputs: stackBands(weightedInputs, height),
    outputs: stackBands(weightedOutputs, height),
  };
}

interface WeightedBand {
  readonly kind: FlowBand['kind'];
  readonly weight: number;
}

function rankOwner(entry: FlowEntry): number {
  return isOwn(entry) ? 2 : Number(entry.peerLabel !== null);
}

function getOwnerKind(group: FlowGroup<FlowEntry>): FlowBand['kind'] {
  if (group.isMine) {
    return 'mine';
  }
  return group.entry?.peerLabel ? 'peer' : 'foreign';
}

function isForeign(entry: FlowEntry): boolean {
  return !isOwn(entry);
}

function toFlowGroup<Entry extends FlowEntry>(entries: readonly Entry[]): FlowGroup<Entry> {
  return {
    entry: entries.length === 1 ? (entries[0] ?? null) : null,
    entryCount: entries.length,
    isMine: entries.every(isOwn),
    valueSats: entries.some(entry => entry.valueSats === null)
      ? null
      : entries.reduce((total, entry) => total + (entry.valueSats ?? 0), 0),
  };
}

function weighGroups(groups: readonly FlowGroup<FlowEntry>[], totalSats: number): WeightedBand[] {
  const knownSats = groups.reduce((total, group) => total + (group.valueSats ?? 0), 0);
  const unknownCount = groups.filter(group => group.valueSats === null).length;
  return groups.map(group =>
    group.valueSats === null
      ? { kind: 'unknown', weight: Math.max(0, totalSats - knownSats) / unknownCount }
      : { kind: getOwnerKind(group), weight: group.valueSats },
  );
}

function sumWeights(bands: readonly WeightedBand[]): number {
  return bands.reduce((total, band) => total + band.weight, 0);
}

/** Both sides fill the same junction. At the edge the bands spread over the whole `height`. */
function stackBands(bands: readonly WeightedBand[], height: number): FlowBand[] {
  const junctionHeight = height * JUNCTION_HEIGHT_RATIO;
  const scalableHeight = junctionHeight - bands.length * MINIMUM_BAND_THICKNESS;
  const totalWeight = sumWeights(bands);
  const spareHeight = height - junctionHeight;

  let offset = 0;
  return bands.map(({ kind, weight }, index) => {
    const share = totalWeight === 0 ? 1 / bands.length : weight / totalWeight;
    const thickness = MINIMUM_BAND_THICKNESS + share * scalableHeight;
    const spreadRatio = bands.length === 1 ? 0.5 : index / (bands.length - 1);
    const band = {
      kind,
      thickness,
      edgeY: offset + spareHeight * spreadRatio,
      junctionY: offset + spareHeight / 2,
    };
    offset += thickness;
    return band;
  });
}
