import type { Services } from '../../../src/core/application/services';
import type { Wallet } from '../../../src/core/domain/wallet/types';
import type { FakeChain } from '../../fakes/FakeChain';
import type { SampleWallet } from '../../fakes/SampleWallet';
import type { DeviceSwitches } from '../../preview/phone/phoneControls';
import type { PreviewSession } from '../../preview/session/PreviewSession';
import type { PhoneDriver } from './PhoneDriver';

/** "no_wallets" has finished onboarding and saved the own-server source. */
export type StartingState = 'fresh_install' | 'no_wallets' | 'sample_wallets';

export interface SetupContext {
  /** The app's own services, running on Node against the scene's database and server. */
  readonly services: Services;
  readonly chain: FakeChain;
  /** For `session.network.server.interceptRequest`, `session.history.getTxid` and the like. */
  readonly session: PreviewSession;
  /** Adds the wallet under its label and waits for its first sync. */
  addWallet(sampleWallet: SampleWallet): Promise<Wallet>;
}

/** Every file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene {
  /** The start of the screenshot's file name, such as "wallet-utxos-empty". */
  readonly name: string;
  /** Defaults to "sample_wallets". */
  readonly startingState?: StartingState;
  /** A main scene is also captured at 320 x 568 and at 200% font scale. */
  readonly isMain?: boolean;
  /** Replaces 844, to show the whole of a long screen. */
  readonly height?: number;
  /** The fake device's switches at launch. */
  readonly switches?: Partial<DeviceSwitches>;
  /** Runs before the app launches. Faults set on the server remain for the launch. */
  readonly setUp?: (context: SetupContext) => Promise<unknown>;
  /** Runs once the app is idle. The screenshot is taken when it is idle again. */
  readonly runSteps?: (phone: PhoneDriver) => Promise<unknown>;
}
