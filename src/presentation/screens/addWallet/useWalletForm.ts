import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { SingleKeyScriptType } from '../../../core/domain/descriptor/types';
import { useDraft } from '../../hooks/useDraft';

export interface WalletFormValues {
  label: string;
  keyText: string;
  /** Null detects it from the key text. */
  scriptType: SingleKeyScriptType | null;
  /** Null until the user sets one. */
  gapLimit: number | null;
}

export type WalletForm = UseFormReturn<WalletFormValues>;

/** The form's values, except `keyText`, survive the app lock. */
export function useWalletForm(initialKeyText: string): WalletForm {
  const [draft, setDraft] = useDraft<Omit<WalletFormValues, 'keyText'>>('addWallet.fields', {
    label: '',
    scriptType: null,
    gapLimit: null,
  });
  const form = useForm<WalletFormValues>({ defaultValues: { ...draft, keyText: initialKeyText } });
  const [label, scriptType, gapLimit] = form.watch(['label', 'scriptType', 'gapLimit']);

  useEffect(() => {
    setDraft({ label, scriptType, gapLimit });
  }, [setDraft, label, scriptType, gapLimit]);

  return form;
}
