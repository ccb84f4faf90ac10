import type { NoteTarget } from '../../../src/core/domain/notes/types';
import { BLOCK_INTERVAL_SECONDS } from '../../fakes/chain/BlockStore';
import { computeSha256 } from '../../fakes/chain/hashes';
import { sumValues } from '../../fakes/chain/transactions';
import { FakeChain } from '../../fakes/FakeChain';
import { SampleWallet } from '../../fakes/SampleWallet';
import { WalletSimulator } from './WalletSimulator';

const BLOCKS_PER_DAY = 144;
const HISTORY_DAY_COUNT = 730;
/** Mainnet's block 840,000 anchors the heights. */
const ANCHOR_BLOCK = { height: 840_000, time: 1_713_571_767 };
const TIP_AGE_SECONDS = 180;

export const SAMPLE_WALLETS = {
  savings: new SampleWallet('Savings'),
  spending: new SampleWallet('Spending', { scriptType: 'p2tr' }),
  coldStorage: new SampleWallet('Cold storage', { scriptType: 'multi' }),
};

type WalletName = keyof typeof SAMPLE_WALLETS;
type Simulators = Record<WalletName, WalletSimulator>;

/** The transactions that show a particular feature. */
type TransactionName =
  | 'coldStorageDeposit'
  | 'consolidation'
  | 'coinjoin'
  | 'batch'
  | 'roundPayment'
  | 'dust'
  | 'threeConfirmations'
  | 'pending';

export interface SampleNote extends Omit<NoteTarget, 'walletId'> {
  readonly wallet: SampleWallet;
  readonly text: string;
}

export interface SampleHistory {
  readonly chain: FakeChain;
  readonly simulators: Simulators;
  readonly notes: readonly SampleNote[];
  getTxid(name: TransactionName): string;
}

interface HistoryEvent {
  readonly daysAgo: number;
  readonly name?: TransactionName;
  /** Adds one transaction to the mempool and returns its txid. */
  readonly addTransaction: () => string;
}

/** Two years of activity in the three sample wallets, on a mainnet-style chain ending at `nowMs`. */
export function buildSampleHistory(nowMs: number): SampleHistory {
  const tipTime = Math.floor(nowMs / 1000) - TIP_AGE_SECONDS;
  const tipHeight =
    ANCHOR_BLOCK.height + Math.floor((tipTime - ANCHOR_BLOCK.time) / BLOCK_INTERVAL_SECONDS);
  const locateBlock = (daysAgo: number): { height: number; time: number } => {
    const depth = Math.round(daysAgo * BLOCKS_PER_DAY);
    return { height: tipHeight - depth, time: tipTime - depth * BLOCK_INTERVAL_SECONDS };
  };
  const firstBlock = locateBlock(HISTORY_DAY_COUNT + 1);
  const chain = new FakeChain({ tipHeight: firstBlock.height, tipTime: firstBlock.time });
  const simulators: Simulators = {
    savings: new WalletSimulator(chain, SAMPLE_WALLETS.savings),
    spending: new WalletSimulator(chain, SAMPLE_WALLETS.spending),
    coldStorage: new WalletSimulator(chain, SAMPLE_WALLETS.coldStorage),
  };

  const txids = new Map<TransactionName | undefined, string>();
  const events = [...listRoutineEvents(simulators), ...listNotableEvents(chain, simulators)];
  for (const { daysAgo, name, addTransaction } of events.sort((a, b) => b.daysAgo - a.daysAgo)) {
    txids.set(name, addTransaction());
    chain.mineBlock(locateBlock(daysAgo));
  }
  chain.mineToHeight(tipHeight, tipTime);
  txids.set('pending', simulators.savings.receivePayment(250_000));

  const getTxid = (name: TransactionName): string => txids.get(name) ?? '';
  return { chain, simulators, notes: listNotes(getTxid), getTxid };
}

/** A monthly purchase, a quarterly transfer to Spending, and everyday payments. */
function listRoutineEvents({ savings, spending }: Simulators): HistoryEvent[] {
  const repeatEvent = (
    firstDaysAgo: number,
    intervalDays: number,
    addTransaction: (index: number) => string,
  ): HistoryEvent[] =>
    Array.from({ length: Math.ceil(firstDaysAgo / intervalDays) }, (_, index) => ({
      daysAgo: firstDaysAgo - index * intervalDays,
      addTransaction: () => addTransaction(index),
    }));

  return [
    ...repeatEvent(HISTORY_DAY_COUNT, 30.1, index =>
      savings.receivePayment(pickInteger(`purchase ${index}`, 1_900_000, 3_400_000)),
    ),
    ...repeatEvent(661.3, 91.2, index => {
      const valueSats = pickInteger(`transfer ${index}`, 900_000, 1_500_000);
      return savings.sendPayment({ address: spending.takeAddress(), valueSats }, 4 + index);
    }),
    ...repeatEvent(648.6, 23.09, index => {
      const valueSats = pickInteger(`payment ${index}`, 18_000, 260_000);
      return spending.sendPayment({ valueSats }, pickInteger(`fee rate ${index}`, 2, 24));
    }),
    ...repeatEvent(590.2, 116.9, index =>
      spending.receivePayment(pickInteger(`repayment ${index}`, 40_000, 420_000)),
    ),
  ];
}

function listNotableEvents(chain: FakeChain, simulators: Simulators): HistoryEvent[] {
  const { savings, spending, coldStorage } = simulators;
  const moveToColdStorage = (valueSats: number): string =>
    savings.sendPayment({ address: coldStorage.takeAddress(), valueSats }, 3);

  return [
    { daysAgo: 702.4, addTransaction: () => coldStorage.receivePayment(25_000) },
    {
      daysAgo: 702.2,
      name: 'coldStorageDeposit',
      addTransaction: () =>
        chain.payAddress(coldStorage.wallet.getAddress('receive', 0), 62_450_000),
    },
    { daysAgo: 531.7, addTransaction: () => coldStorage.receivePayment(18_204_311) },
    { daysAgo: 444.4, name: 'consolidation', addTransaction: () => moveToColdStorage(11_873_520) },
    { daysAgo: 322.9, addTransaction: () => coldStorage.sendPayment({ valueSats: 9_318_442 }, 9) },
    { daysAgo: 201.5, name: 'coinjoin', addTransaction: () => addCoinjoin(chain, savings) },
    { daysAgo: 148.3, addTransaction: () => coldStorage.receivePayment(27_660_918) },
    { daysAgo: 96.1, addTransaction: () => moveToColdStorage(7_412_865) },
    {
      daysAgo: 51.8,
      addTransaction: () => chain.payAddress(savings.wallet.getAddress('receive', 20), 1_184_302),
    },
    { daysAgo: 19.4, name: 'batch', addTransaction: () => addBatchPayout(chain, savings) },
    {
      daysAgo: 11.3,
      name: 'roundPayment',
      addTransaction: () => spending.sendPayment({ valueSats: 500_000 }, 6),
    },
    {
      daysAgo: 4.2,
      name: 'dust',
      addTransaction: () => chain.payAddress(savings.wallet.getAddress('receive', 3), 546),
    },
    {
      daysAgo: 2 / BLOCKS_PER_DAY,
      name: 'threeConfirmations',
      addTransaction: () => spending.sendPayment({ valueSats: 84_317 }, 7),
    },
  ];
}

/** Five participants each get an output of 1,000,000 sats and their change. */
function addCoinjoin(chain: FakeChain, simulator: WalletSimulator): string {
  const denominationSats = 1_000_000;
  const feeShareSats = 902;
  const ownInputs = simulator.listSpendableUtxos().slice(0, 2);
  const foreignValues = [1, 2, 3, 4].map(n =>
    pickInteger(`participant ${n}`, 1_100_000, 6_000_000),
  );
  const computeChange = (inputSats: number): number => inputSats - denominationSats - feeShareSats;

  return chain.addTransaction(
    [...foreignValues.map(foreignSats => ({ foreignSats })), ...ownInputs],
    [
      ...foreignValues.map(() => ({ valueSats: denominationSats })),
      { address: simulator.takeAddress(), valueSats: denominationSats },
      { address: simulator.takeAddress('change'), valueSats: computeChange(sumValues(ownInputs)) },
      ...foreignValues.map(inputSats => ({ valueSats: computeChange(inputSats) })),
    ],
  );
}

/** An exchange pays 200 customers at once. Output 137 is the wallet's. */
function addBatchPayout(chain: FakeChain, simulator: WalletSimulator): string {
  const outputs = Array.from({ length: 200 }, (_, vout) => ({
    address: vout === 137 ? simulator.takeAddress() : undefined,
    valueSats: pickInteger(`customer ${vout}`, 60_000, 5_000_000),
  }));
  return chain.addTransaction([{ foreignSats: sumValues(outputs) + 50_232 }], outputs);
}

function listNotes(getTxid: SampleHistory['getTxid']): SampleNote[] {
  const { savings, spending, coldStorage } = SAMPLE_WALLETS;
  const createNote = (wallet: SampleWallet, refId: string, text: string): SampleNote => ({
    wallet,
    refType: refId.includes(':') ? 'utxo' : 'tx',
    refId,
    text,
  });
  return [
    createNote(savings, getTxid('consolidation'), 'Moved to cold storage'),
    createNote(savings, getTxid('coinjoin'), 'Coinjoin'),
    createNote(savings, getTxid('batch'), 'Exchange withdrawal'),
    createNote(savings, `${getTxid('batch')}:137`, 'From the exchange, tied to my ID'),
    createNote(savings, `${getTxid('dust')}:0`, 'Do not spend'),
    createNote(spending, getTxid('roundPayment'), 'Bicycle'),
    createNote(coldStorage, getTxid('coldStorageDeposit'), 'Moved from the old wallet'),
  ];
}

/** Returns an integer in `min..max` that depends only on `seed`. */
function pickInteger(seed: string, min: number, max: number): number {
  return min + (computeSha256(seed).readUInt32BE() % (max - min + 1));
}
