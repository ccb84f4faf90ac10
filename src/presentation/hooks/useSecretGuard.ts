import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { detectSecret, type SecretField } from '../../core/domain/import/detectSecret';

interface SecretGuard {
  /** True from a rejection until the next accepted text. Render `SecretNotice` while it is. */
  readonly isSecretRejected: boolean;
  /** Returns `text`, or "" when it holds a secret. Only the result may be kept in state. */
  readonly filterText: (text: string) => string;
  readonly resetRejection: () => void;
}

/**
 * Keeps secrets out of one text field: `onChangeText={text => setValue(filterText(text))}`.
 * The field must have no `maxLength`, which would truncate a secret before it is recognised.
 */
export function useSecretGuard(field: SecretField): SecretGuard {
  const [isSecretRejected, setIsSecretRejected] = useState(false);

  const filterText = useCallback(
    (text: string) => {
      const isSecret = detectSecret(text, field);
      setIsSecretRejected(isSecret);
      if (!isSecret) {
        return text;
      }
      // A typed phrase is recognised before its last word. Removing the focus keeps the remaining
      // words out of the cleared field.
      Keyboard.dismiss();
      return '';
    },
    [field],
  );
  const resetRejection = useCallback(() => setIsSecretRejected(false), []);

  return { isSecretRejected, filterText, resetRejection };
}
