import type { ReactElement } from 'react';
import type { LabelImportPlan } from '../../../core/domain/notes/labelImportPlan';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { useDraft } from '../../hooks/useDraft';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { ExportLabelsCard } from './ExportLabelsCard';
import { ImportLabelsCard } from './ImportLabelsCard';
import { ImportPreview } from './ImportPreview';

export function LabelTransferScreen({ route }: ScreenProps<'LabelTransfer'>): ReactElement {
  const { walletId } = route.params;
  const wallet = useWallet(walletId);
  const [plan, setPlan] = useDraft<LabelImportPlan | null>(`labelImport/${walletId}`, null);

  if (wallet === null) {
    return <Screen title="Labels" />;
  }
  if (plan !== null) {
    return <ImportPreview wallet={wallet} plan={plan} onClose={() => setPlan(null)} />;
  }
  return (
    <Screen title="Labels">
      <Text tone="secondary">
        {`Move the notes of ${wallet.label} between Satglass and wallets that support BIP-329 labels, such as Sparrow.`}
      </Text>
      <ImportLabelsCard wallet={wallet} onPlanned={setPlan} />
      <ExportLabelsCard walletId={walletId} />
    </Screen>
  );
}
