import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { UtxoDetail } from '../../../core/application/ports/utxoQueries';
import { Notice } from '../../components/base/Notice';
import { ImmatureNotice } from '../../components/ImmatureStatus';
import { FINDING_KIND_TEXTS } from '../../text/findingTexts';

export function UtxoNotices({ utxo }: { readonly utxo: UtxoDetail }): ReactElement {
  const navigation = useNavigation();
  const { walletId, spenderTxid } = utxo;

  if (spenderTxid !== null) {
    const openSpender = (): void =>
      navigation.navigate('TransactionDetail', { walletId, txid: spenderTxid });
    return (
      <Notice
        tone="secondary"
        icon="arrow-top-right"
        title="This output has been spent"
        message="It no longer counts in the balance. Its note is kept."
        actions={[{ label: 'Show the transaction that spent it', onPress: openSpender }]}
      />
    );
  }
  return (
    <>
      {utxo.isImmature && <ImmatureNotice confirmationCount={utxo.confirmationCount} />}
      {utxo.isReused && (
        <Notice
          tone="warn"
          icon={FINDING_KIND_TEXTS.address_reuse.icon}
          title="On a reused address"
          message="Anyone can link this UTXO to the other payments that its address received."
        />
      )}
    </>
  );
}
