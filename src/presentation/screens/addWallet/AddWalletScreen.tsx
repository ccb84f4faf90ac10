import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type {
  CandidatePreview,
  ImportPreview,
} from '../../../core/application/import/ImportService';
import { ScannerModal } from '../../components/ScannerModal';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/routes';
import { ChoiceStep } from './ChoiceStep';
import { EntryStep } from './EntryStep';
import { PreviewStep } from './PreviewStep';
import { useKeyInput } from './useKeyInput';
import { useWalletForm } from './useWalletForm';

/** An export that was read without error, so it holds public keys only. */
interface Review {
  readonly keyText: string;
  readonly preview: ImportPreview;
  /** Null while the user chooses. */
  readonly candidate: CandidatePreview | null;
}

export function AddWalletScreen({ navigation, route }: ScreenProps<'AddWallet'>): ReactElement {
  // A draft, because comparing addresses in another app on the same phone locks this one.
  const [review, setReview] = useDraft<Review | null>('addWallet.review', null);
  const [isScannerOpen, setIsScannerOpen] = useState(route.params?.opensScanner ?? false);
  const form = useWalletForm(review?.keyText ?? '');
  const keyInput = useKeyInput(form);
  const hasText = form.watch(['label', 'keyText']).some(text => text.trim() !== '');
  const { discardDialog, allowLeaving } = useDiscardGuard(hasText && review === null);

  // Going back undoes one step. Only the replacement after a save leaves the screen.
  usePreventRemove(review !== null, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      const canChooseAgain = review?.candidate && review.preview.choice !== 'none';
      setReview(canChooseAgain ? { ...review, candidate: null } : null);
    }
  });

  // Otherwise the scanner would open again each time that the screen is restored after the lock.
  useEffect(() => navigation.setParams({ opensScanner: false }), [navigation]);

  function isLabelEmpty(): boolean {
    return form.getValues('label').trim() === '';
  }

  function showReview(nextReview: Review): void {
    const name = nextReview.candidate?.name;
    if (name && isLabelEmpty()) {
      form.setValue('label', name, { shouldValidate: true });
    }
    setReview(nextReview);
  }

  function startReview(keyText: string, preview: ImportPreview): void {
    const candidate = preview.choice === 'none' ? (preview.candidates[0] ?? null) : null;
    showReview({ keyText, preview, candidate });
  }

  async function submitEntry(): Promise<void> {
    // On a small screen the keyboard would cover the key's error.
    Keyboard.dismiss();
    const keyText = form.getValues('keyText');
    const preview = await keyInput.readWallets(keyText);
    const usesExportName = isLabelEmpty() && preview?.candidates.every(({ name }) => name !== null);
    const isLabelValid = usesExportName || (await form.trigger('label'));
    if (preview !== null && isLabelValid) {
      startReview(keyText, preview);
    }
  }

  async function submitScan(keyText: string): Promise<void> {
    const preview = await keyInput.readWallets(keyText);
    if (preview !== null) {
      startReview(keyText, preview);
    }
  }

  function openWallet(walletId: string): void {
    allowLeaving();
    navigation.replace('WalletDetail', { walletId });
  }

  function renderStep(): ReactElement {
    if (review === null) {
      return (
        <EntryStep
          form={form}
          keyInput={keyInput}
          onScan={() => setIsScannerOpen(true)}
          onSubmit={submitEntry}
        />
      );
    }
    if (review.candidate === null) {
      return (
        <ChoiceStep
          preview={review.preview}
          chosenGapLimit={form.getValues('gapLimit')}
          onChoose={candidate => showReview({ ...review, candidate })}
          onEdit={() => setReview(null)}
        />
      );
    }
    return (
      <PreviewStep
        form={form}
        candidate={review.candidate}
        onEdit={() => setReview(null)}
        onSaved={wallet => openWallet(wallet.id)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <ScannerModal
        isVisible={isScannerOpen}
        title="Scan QR code"
        hint="Point the camera at your wallet’s descriptor or public key. Animated codes work too."
        onScanned={submitScan}
        onClose={() => setIsScannerOpen(false)}
      />
      {discardDialog}
    </>
  );
}
