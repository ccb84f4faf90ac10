import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  SINGLE_KEY_SCRIPT_TYPES,
  type SingleKeyScriptType,
} from '../../../core/domain/descriptor/types';
import { DEFAULT_GAP_LIMIT } from '../../../core/domain/wallet/walletRules';
import { ActionSheet, type SheetAction } from '../../components/base/ActionSheet';
import { DetailRow } from '../../components/base/DetailRow';
import { ListCard } from '../../components/base/ListCard';
import { GapLimitDialog } from '../../components/GapLimitDialog';
import { SCRIPT_TYPE_NAMES } from '../../text/walletTexts';
import type { WalletForm } from './useWalletForm';

const SCRIPT_TYPE_DESCRIPTIONS: Readonly<Record<SingleKeyScriptType, string>> = {
  p2wpkh: 'Addresses start with bc1q',
  p2tr: 'Addresses start with bc1p',
  'p2sh-p2wpkh': 'Addresses start with 3',
  p2pkh: 'Addresses start with 1',
};

function formatScriptType(scriptType: SingleKeyScriptType | null): string {
  return scriptType === null ? 'Automatic' : SCRIPT_TYPE_NAMES[scriptType];
}

interface ImportOptionsProps {
  readonly form: WalletForm;
  readonly onScriptTypeChange: () => void;
}

export function ImportOptions({ form, onScriptTypeChange }: ImportOptionsProps): ReactElement {
  const [openModal, setOpenModal] = useState<'script_type' | 'gap_limit' | null>(null);
  const scriptType = useWatch({ control: form.control, name: 'scriptType' });
  const gapLimit = useWatch({ control: form.control, name: 'gapLimit' }) ?? DEFAULT_GAP_LIMIT;

  const scriptTypeActions = [null, ...SINGLE_KEY_SCRIPT_TYPES].map((option): SheetAction => ({
    label: formatScriptType(option),
    description:
      option === null ? 'Read from the export, or ask me' : SCRIPT_TYPE_DESCRIPTIONS[option],
    isSelected: option === scriptType,
    onPress: () => {
      form.setValue('scriptType', option);
      onScriptTypeChange();
    },
  }));

  return (
    <>
      <ListCard>
        <DetailRow
          label="Script type"
          value={formatScriptType(scriptType)}
          onPress={() => setOpenModal('script_type')}
        />
        <DetailRow
          label="Gap limit"
          value={String(gapLimit)}
          onPress={() => setOpenModal('gap_limit')}
        />
      </ListCard>
      <ActionSheet
        isVisible={openModal === 'script_type'}
        title="Script type"
        actions={scriptTypeActions}
        onClose={() => setOpenModal(null)}
      />
      <GapLimitDialog
        isVisible={openModal === 'gap_limit'}
        gapLimit={gapLimit}
        onSave={nextGapLimit => form.setValue('gapLimit', nextGapLimit)}
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
