import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { parseConnectionString } from '../../../core/domain/source/connectionString';
import { isOnionHost } from '../../../core/domain/source/endpoint';
import type { SourceConfig } from '../../../core/domain/source/types';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';
import { useDraft } from '../../hooks/useDraft';
import { useSecretGuard } from '../../hooks/useSecretGuard';
import {
  toSourceConfig,
  validateFormValues,
  type SourceFormValues,
  type TextFieldName,
} from './sourceFormValues';

export interface SourceForm {
  readonly control: Control<SourceFormValues>;
  readonly values: SourceFormValues;
  readonly isSecretRejected: boolean;
  /** Why the last pasted or scanned text was not used. */
  readonly connectionStringError: ErrorText | null;
  readonly updateValues: (changes: Partial<SourceFormValues>) => void;
  readonly updateText: (name: TextFieldName, text: string) => void;
  /** Fills the fields from pasted or scanned text. Invalid text changes no field. */
  readonly applyConnectionString: (text: string) => void;
  /** Moves a port and a protocol that were typed into the host field to their own fields. */
  readonly splitHostField: () => void;
  /** Calls `onValid` when every field is valid, and otherwise shows the errors. */
  readonly submitConfig: (onValid: (config: SourceConfig) => Promise<unknown>) => void;
}

function readConnectionString(text: string): Partial<SourceFormValues> {
  const { host, port, useTls } = parseConnectionString(text);
  return {
    host,
    ...(port !== null && { port: String(port) }),
    ...(useTls !== null && { useTls }),
    ...(isOnionHost(host) && { isOwnServerProxied: true }),
  };
}

/** `onEdit` is called on every change of a value. */
export function useSourceForm(initialValues: SourceFormValues, onEdit: () => void): SourceForm {
  const [draft, setDraft] = useDraft('sourceSettings', initialValues);
  const { control, formState, getValues, handleSubmit, setValue, trigger, watch } =
    useForm<SourceFormValues>({ defaultValues: draft, resolver: validateFormValues });
  const { isSubmitted } = formState;
  const { isSecretRejected, filterText } = useSecretGuard('free_text');
  const [connectionStringError, setConnectionStringError] = useState<ErrorText | null>(null);

  function updateValues(changes: Partial<SourceFormValues>): void {
    const previousValues = getValues();
    const values = { ...previousValues, ...changes };
    const names = Object.keys(values) as (keyof SourceFormValues)[];
    const changedNames = names.filter(name => values[name] !== previousValues[name]);
    if (changedNames.length === 0) {
      return;
    }
    changedNames.forEach(name => setValue(name, values[name]));
    setDraft(values);
    setConnectionStringError(null);
    onEdit();
    if (isSubmitted) {
      // The host's rules depend on the mode and the proxy, so every field is checked again.
      void trigger();
    }
  }

  function splitHostField(): void {
    try {
      updateValues(readConnectionString(getValues('host')));
    } catch {
      // The text stays in the field, whose own validation names the problem.
    }
  }

  function updateText(name: TextFieldName, text: string): void {
    const isPasted = Math.abs(text.length - getValues(name).length) > 1;
    updateValues({ [name]: filterText(text) });
    if (name === 'host' && isPasted) {
      splitHostField();
    }
  }

  function applyConnectionString(text: string): void {
    setConnectionStringError(null);
    if (filterText(text) !== text) {
      return;
    }
    try {
      updateValues(readConnectionString(text));
    } catch (error) {
      setConnectionStringError(describeError(error));
    }
  }

  function submitConfig(onValid: (config: SourceConfig) => Promise<unknown>): void {
    splitHostField();
    void handleSubmit(values => {
      void onValid(toSourceConfig(values));
    })();
  }

  return {
    control,
    values: watch(),
    isSecretRejected,
    connectionStringError,
    updateValues,
    updateText,
    applyConnectionString,
    splitHostField,
    submitConfig,
  };
}
