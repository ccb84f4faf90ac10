import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FindingKind } from '../../core/domain/privacy/types';
import type { SourceMode } from '../../core/domain/source/types';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  /** `onboardingMode` is the choice made in onboarding, which ends when this screen is left for Home. */
  SourceSettings: { onboardingMode: SourceMode } | undefined;
  AddWallet: { opensScanner: boolean } | undefined;
  ExportGuide: undefined;
  WalletDetail: { walletId: string };
  WalletInfo: { walletId: string };
  ScriptTypeCheck: { walletId: string };
  TransactionDetail: { walletId: string; txid: string };
  /** Every input or every output of a transaction. */
  TransactionIo: { walletId: string; txid: string; side: 'in' | 'out' };
  AddressDetail: { walletId: string; address: string };
  UtxoDetail: { walletId: string; txid: string; vout: number };
  PrivacyReview: undefined;
  FindingGroup: { walletId: string; kind: FindingKind; isReviewed: boolean };
  /** `outpoint` is `txid:vout` of a UTXO that starts selected. */
  LinkCheck: { walletId: string; outpoint?: string };
  LinkCheckResult: { walletId: string; outpoints: string[] };
  /** `address` is checked as the screen opens. */
  AddressLookup: { address: string } | undefined;
  Search: undefined;
  LabelTransfer: { walletId: string };
  Settings: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
