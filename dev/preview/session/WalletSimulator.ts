import { sumValues } from '../../fakes/chain/transactions';
import type { FakeUtxo, OutputTemplate } from '../../fakes/chain/types';
import { computeWalletState } from '../../fakes/computeWalletState';
import type { FakeChain } from '../../fakes/FakeChain';
import type { SampleWallet } from '../../fakes/SampleWallet';

const INPUT_VSIZES = { p2pkh: 148, 'p2sh-p2wpkh': 91, p2wpkh: 68, p2tr: 58, multi: 105 };
const OVERHEAD_AND_OUTPUTS_VSIZE = 80;
/** Coin selection skips smaller UTXOs, and change is never smaller. */
const MIN_SPENDABLE_SATS = 1_000;

/** Receives and spends as a signing wallet would: new addresses in order, oldest coins first. */
export class WalletSimulator {
  private readonly nextIndexes = { receive: 0, change: 0 };

  constructor(
    private readonly chain: FakeChain,
    readonly wallet: SampleWallet,
  ) {}

  takeAddress(addressChain: 'receive' | 'change' = 'receive'): string {
    return this.wallet.getAddress(addressChain, this.nextIndexes[addressChain]++);
  }

  receivePayment(valueSats: number): string {
    return this.chain.payAddress(this.takeAddress(), valueSats);
  }

  /** Output 0 is `payment` and output 1 is the change. */
  sendPayment(payment: OutputTemplate, feeRate: number): string {
    const computeFee = (inputCount: number): number =>
      feeRate * (inputCount * INPUT_VSIZES[this.wallet.scriptType] + OVERHEAD_AND_OUTPUTS_VSIZE);
    const inputs: FakeUtxo[] = [];
    const computeChange = (): number =>
      sumValues(inputs) - payment.valueSats - computeFee(inputs.length);

    for (const utxo of this.listSpendableUtxos()) {
      if (computeChange() < MIN_SPENDABLE_SATS) {
        inputs.push(utxo);
      }
    }
    if (computeChange() < MIN_SPENDABLE_SATS) {
      throw new RangeError(`wallet ${this.wallet.label} cannot pay ${payment.valueSats} sats`);
    }
    const change = { address: this.takeAddress('change'), valueSats: computeChange() };
    return this.chain.addTransaction(inputs, [payment, change]);
  }

  /** Confirmed UTXOs, oldest first. */
  listSpendableUtxos(): FakeUtxo[] {
    return computeWalletState(this.chain, this.wallet.derivedAddresses)
      .utxos.filter(utxo => utxo.blockHeight !== null && utxo.valueSats >= MIN_SPENDABLE_SATS)
      .sort((a, b) => Number(a.blockHeight) - Number(b.blockHeight));
  }
}
