import { useState, type ReactElement } from 'react';
import type { SingleKeyScriptType } from '../../../core/domain/descriptor/types';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { Screen } from '../../components/base/Screen';
import { SkeletonRows } from '../../components/base/SkeletonRows';
import { showErrorToast, showToast } from '../../components/base/toast';
import { Introduction } from '../../components/Introduction';
import { WalletChooser } from '../../components/WalletChooser';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../navigation/routes';
import { SCRIPT_TYPE_NAMES } from '../../text/walletTexts';

export function ScriptTypeCheckScreen({
  navigation,
  route,
}: ScreenProps<'ScriptTypeCheck'>): ReactElement {
  const { walletId } = route.params;
  const { wallets, walletImport } = useServices();
  const wallet = useWallet(walletId);
  const {
    data: previews,
    error,
    isLoading,
    reload,
  } = useDatabaseQuery(['scriptTypePreviews', walletId], () =>
    walletImport.previewScriptTypes(walletId),
  );
  const [newScriptType, setNewScriptType] = useState<SingleKeyScriptType | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const canSave = newScriptType !== null && newScriptType !== wallet?.scriptType;

  async function saveScriptType(scriptType: SingleKeyScriptType): Promise<void> {
    setIsSaving(true);
    try {
      await wallets.changeScriptType(walletId, scriptType);
      showToast(`Now watching ${SCRIPT_TYPE_NAMES[scriptType]} addresses`);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (saveError) {
      setIsSaving(false);
      showErrorToast(saveError);
    }
  }

  return (
    <Screen
      title="Script type"
      actionBar={
        <BottomActionBar>
          <Button
            label="Change script type"
            isDisabled={!canSave}
            isLoading={isSaving}
            onPress={() => canSave && saveScriptType(newScriptType)}
          />
        </BottomActionBar>
      }
    >
      <Introduction
        title="Which type of address do you use?"
        message="One key has four types. Pick the one whose first receive address matches your signing wallet."
      />
      {isLoading && <SkeletonRows rowCount={4} />}
      {error !== null && <ErrorNotice error={error} onRetry={reload} />}
      {wallet !== null && previews !== undefined && (
        <WalletChooser
          options={previews.map(preview => ({
            ...preview,
            title: SCRIPT_TYPE_NAMES[preview.scriptType],
            description: preview.scriptType === wallet.scriptType ? 'Watched now' : undefined,
            gapLimit: wallet.gapLimit,
            isSelected: preview.scriptType === (newScriptType ?? wallet.scriptType),
            onSelect: () => setNewScriptType(preview.scriptType),
          }))}
        />
      )}
    </Screen>
  );
}
