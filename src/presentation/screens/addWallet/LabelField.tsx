import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { parseLabel } from '../../../core/domain/wallet/walletRules';
import { TextField } from '../../components/base/TextField';
import { SecretNotice } from '../../components/SecretNotice';
import { describeError } from '../../errors/describeError';
import { useSecretGuard } from '../../hooks/useSecretGuard';
import type { WalletForm } from './useWalletForm';

function validateLabel(text: string): string | true {
  try {
    parseLabel(text);
    return true;
  } catch (error) {
    return describeError(error).message;
  }
}

export function LabelField({ form }: { readonly form: WalletForm }): ReactElement {
  const { isSecretRejected, filterText } = useSecretGuard('free_text');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'label',
    rules: { validate: validateLabel },
  });

  function changeText(text: string): void {
    field.onChange(filterText(text));
    form.clearErrors('label');
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label="Label"
        placeholder="Only you see it"
        value={field.value}
        error={isSecretRejected ? null : fieldState.error?.message}
        isInvalid={isSecretRejected}
        returnKeyType="done"
        onChangeText={changeText}
      />
      {isSecretRejected && <SecretNotice />}
    </>
  );
}
