import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Wallet } from '../../core/domain/wallet/types';
import { MAX_LABEL_LENGTH } from '../../core/domain/wallet/walletRules';
import { useServices } from '../hooks/useServices';
import { ActionSheet, type SheetAction } from './base/ActionSheet';
import { ConfirmDialog } from './base/ConfirmDialog';
import { IconButton } from './base/IconButton';
import { showErrorToast, showToast } from './base/toast';
import { TextPromptDialog } from './TextPromptDialog';
import { WalletGapLimitDialog } from './WalletGapLimitDialog';

type MenuModal = 'menu' | 'rename' | 'gap_limit' | 'delete';

/** The header button of Wallet Detail, with its menu and dialogs. */
export function WalletMenu({ wallet }: { readonly wallet: Wallet }): ReactElement {
  const navigation = useNavigation();
  const { wallets } = useServices();
  const [openModal, setOpenModal] = useState<MenuModal | null>(null);
  const walletId = wallet.id;

  function closeModal(): void {
    setOpenModal(null);
  }

  async function renameWallet(label: string): Promise<void> {
    await wallets.renameWallet(walletId, label);
    showToast('Wallet renamed');
  }

  function deleteWallet(): void {
    closeModal();
    // Leaving first keeps the wallet's screens from showing their "not found" state.
    navigation.dispatch(StackActions.popToTop());
    wallets.deleteWallet(walletId).then(() => showToast('Wallet deleted'), showErrorToast);
  }

  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenModal('rename') },
    {
      label: 'Edit gap limit',
      description: `Now ${wallet.gapLimit} unused addresses`,
      icon: 'arrow-expand-horizontal',
      onPress: () => setOpenModal('gap_limit'),
    },
    {
      label: 'Wallet info',
      description: 'Descriptor and key origins',
      icon: 'information-outline',
      onPress: () => navigation.navigate('WalletInfo', { walletId }),
    },
    {
      label: 'Labels',
      description: 'Import or export your notes',
      icon: 'tag-outline',
      onPress: () => navigation.navigate('LabelTransfer', { walletId }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOpenModal('delete'),
    },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label="Wallet menu" onPress={() => setOpenModal('menu')} />
      <ActionSheet
        isVisible={openModal === 'menu'}
        title={wallet.label}
        actions={actions}
        onClose={closeModal}
      />
      <TextPromptDialog
        isVisible={openModal === 'rename'}
        title="Rename wallet"
        label="Label"
        hint={`Up to ${MAX_LABEL_LENGTH} characters.`}
        initialText={wallet.label}
        onSave={renameWallet}
        onClose={closeModal}
      />
      <WalletGapLimitDialog
        wallet={wallet}
        isVisible={openModal === 'gap_limit'}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={openModal === 'delete'}
        icon="trash-can-outline"
        title={`Delete “${wallet.label}”?`}
        message="Its history and your notes are removed from this phone. Your coins are not affected. You can add the wallet again, but the notes are gone unless you export them under Labels first."
        confirmLabel="Delete wallet"
        isDestructive
        onConfirm={deleteWallet}
        onClose={closeModal}
      />
    </>
  );
}
