import { useNavigation } from '@react-navigation/native';
import type { FindingRefType } from '../../core/domain/privacy/types';
import { parseOutpoint } from '../../core/domain/transaction/outpoint';

interface Ref {
  /** Null for the source. */
  readonly walletId: string | null;
  readonly refType: FindingRefType;
  readonly refId: string;
}

/** Returns a function that opens the screen of what a note or a finding refers to. */
export function useOpenRef(): (ref: Ref) => void {
  const navigation = useNavigation();
  return ({ walletId, refType, refId }) => {
    if (walletId === null) {
      navigation.navigate('SourceSettings');
    } else if (refType === 'address') {
      navigation.navigate('AddressDetail', { walletId, address: refId });
    } else if (refType === 'utxo') {
      navigation.navigate('UtxoDetail', { walletId, ...parseOutpoint(refId) });
    } else {
      navigation.navigate('TransactionDetail', { walletId, txid: refId });
    }
  };
}
