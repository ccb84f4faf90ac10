import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { AddressMatch } from '../../../core/application/insights/AddressLookupService';
import { MAX_GAP_LIMIT } from '../../../core/domain/wallet/walletRules';
import { formatInteger } from '../../../shared/format/number';
import { Card } from '../../components/base/Card';
import { DetailRow } from '../../components/base/DetailRow';
import { GroupedAddress } from '../../components/base/GroupedAddress';
import { ListCard } from '../../components/base/ListCard';
import { Notice } from '../../components/base/Notice';
import { showErrorToast, showToast } from '../../components/base/toast';
import { ResultHeading } from '../../components/ResultHeading';
import { useServices } from '../../hooks/useServices';
import { useWallet } from '../../hooks/useWallet';
import { CHAIN_NAMES } from '../../text/addressTexts';

export function AddressMatchResult({ match }: { readonly match: AddressMatch }): ReactElement {
  const navigation = useNavigation();
  const { wallets } = useServices();
  const wallet = useWallet(match.wallet.id) ?? match.wallet;
  const { address, chain, index, isUsed, requiredGapLimit } = match;
  const isPastGapLimit = requiredGapLimit > wallet.gapLimit;

  const raiseGapLimitAction = {
    label: `Raise the gap limit to ${requiredGapLimit}`,
    onPress: (): void => {
      wallets
        .setGapLimit(wallet.id, requiredGapLimit)
        .then(() => showToast(`Gap limit set to ${requiredGapLimit}`), showErrorToast);
    },
  };

  return (
    <>
      <ResultHeading
        icon="check-decagram"
        tone="success"
        title="Yes, this address is yours"
        message={`It belongs to ${wallet.label}.`}
      />
      <Card>
        <GroupedAddress address={address} align="center" isLarge />
      </Card>
      {isPastGapLimit && (
        <Notice
          tone="warn"
          title="It is past the gap limit"
          message={`Satglass stops after ${wallet.gapLimit} unused addresses in a row, so payments to this one will not show. Your signing wallet may miss them too.`}
          actions={requiredGapLimit <= MAX_GAP_LIMIT ? [raiseGapLimitAction] : []}
        />
      )}
      {isUsed && (
        <Notice
          tone="warn"
          icon="repeat"
          title="It has been paid before"
          message="Another payment would be linked to the earlier ones. Give out a new address."
        />
      )}
      <ListCard>
        <DetailRow label="Wallet" value={wallet.label} />
        <DetailRow label="Chain" value={CHAIN_NAMES[chain]} />
        <DetailRow label="Index" value={`#${formatInteger(index)}`} />
        <DetailRow
          label="Address details"
          value={null}
          onPress={() => navigation.navigate('AddressDetail', { walletId: wallet.id, address })}
        />
      </ListCard>
    </>
  );
}
