import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { ButtonRow } from '../../components/base/ButtonRow';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { Screen } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { SecretNotice } from '../../components/SecretNotice';
import { ImportOptions } from './ImportOptions';
import { LabelField } from './LabelField';
import type { KeyInput } from './useKeyInput';
import type { WalletForm } from './useWalletForm';

interface EntryStepProps {
  readonly form: WalletForm;
  readonly keyInput: KeyInput;
  readonly onScan: () => void;
  readonly onSubmit: () => void;
}

export function EntryStep({ form, keyInput, onScan, onSubmit }: EntryStepProps): ReactElement {
  const navigation = useNavigation();
  const keyText = useWatch({ control: form.control, name: 'keyText' });
  const { error, isSecretRejected, isReading } = keyInput;

  return (
    <Screen
      title="Add wallet"
      actionBar={
        <BottomActionBar>
          <Button label="Show addresses" isLoading={isReading} onPress={onSubmit} />
        </BottomActionBar>
      }
    >
      <LabelField form={form} />
      <TextField
        label="Descriptor or extended public key"
        placeholder="xpub, ypub, zpub or wpkh(…)"
        value={keyText}
        isInvalid={isSecretRejected || error !== null}
        isMono={keyText !== ''}
        isVerbatim
        multiline
        onChangeText={keyInput.changeText}
      />
      {isSecretRejected && <SecretNotice expectsPublicKey />}
      {error !== null && <ErrorNotice error={error} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label="Paste"
          onPress={keyInput.pasteText}
        />
        <Button variant="secondary" icon="qrcode-scan" label="Scan QR" onPress={onScan} />
      </ButtonRow>
      <ImportOptions form={form} onScriptTypeChange={keyInput.clearError} />
      <Button
        variant="link"
        label="Where do I find my public key?"
        onPress={() => navigation.navigate('ExportGuide')}
      />
    </Screen>
  );
}
