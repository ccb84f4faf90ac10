import { UR, UREncoder } from '@ngraveio/bc-ur';
import { SAMPLE_EXPORTS } from '../../fakes/sampleExports';
import { BIP84_XPUB, BIP84_ZPUB } from '../../fakes/sampleKeys';
import type { Sample } from '../bridge/protocol';
import { SAMPLE_WALLETS } from './sampleHistory';

/** Approximate, so that a scan takes about two seconds. */
const FRAME_COUNT = 8;
const MIN_FRAGMENT_BYTE_COUNT = 20;

/** The sample wallets come first, because only they have history on the preview's chain. */
export function listSamples(): Sample[] {
  const { savings, spending, coldStorage } = SAMPLE_WALLETS;
  return [
    createSample('Savings (zpub)', savings.extendedKey),
    createSample('Savings (bare xpub)', savings.bareKey),
    createSample('Spending (taproot descriptor)', spending.descriptor),
    createSample('Cold storage (2-of-3 descriptor)', coldStorage.descriptor),
    createSample('An address of Savings', savings.getAddress('receive', 3)),
    createSample('BIP-84 test vector (zpub)', BIP84_ZPUB),
    createSample('BIP-84 test vector (bare xpub)', BIP84_XPUB),
    ...Object.entries(SAMPLE_EXPORTS).map(([name, { text }]) =>
      createSample(`Export: ${name}`, text),
    ),
  ];
}

function createSample(name: string, text: string): Sample {
  const bytes = Buffer.from(text);
  const fragmentByteCount = Math.max(
    MIN_FRAGMENT_BYTE_COUNT,
    Math.ceil(bytes.length / FRAME_COUNT),
  );
  const encoder = new UREncoder(UR.fromBuffer(bytes), fragmentByteCount);
  return { name, text, animatedFrames: encoder.encodeWhole() };
}
