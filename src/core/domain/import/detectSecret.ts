import { KEY_DATA_OFFSET } from '../descriptor/extendedKey';
import { AppError } from '../errors/AppError';
import { replaceExtendedKeys } from './extendedKeyText';
import { removeInvisibleCharacters } from './pastedText';
import { unwrapQrText } from './qr/unwrapQrText';
import { containsPrivateKey, isBarePrivateKey } from './secrets/privateKeys';
import { containsRecoveryPhrase, isOnlyWords } from './secrets/recoveryPhrases';
import { containsSeedQrDigits, isCompactSeedQr } from './secrets/seedQr';

/** "key_text" is the field for a wallet export. "free_text" is a label, a note or a host. */
export type SecretField = 'key_text' | 'free_text';

/** Too long to be a word, and no part of any secret's form. */
const PUBLIC_KEY_PLACEHOLDER = ' extendedpublickey ';

function decodeJsonEscapes(text: string): string {
  return text
    .replace(/\\u([0-9a-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\\[nrt]/g, '\n');
}

function detectPlainSecret(text: string, field: SecretField): boolean {
  // One line of a wrapped public key can look like a private key, so valid ones are masked.
  let hasPrivateKeyData = false;
  const maskedText = replaceExtendedKeys(
    removeInvisibleCharacters(decodeJsonEscapes(text)),
    (_, payload) => {
      hasPrivateKeyData ||= payload[KEY_DATA_OFFSET] === 0;
      return PUBLIC_KEY_PLACEHOLDER;
    },
  );
  return (
    hasPrivateKeyData ||
    containsPrivateKey(maskedText) ||
    containsSeedQrDigits(maskedText) ||
    containsRecoveryPhrase(maskedText) ||
    (field === 'key_text' &&
      (isBarePrivateKey(maskedText) || isOnlyWords(maskedText) || isCompactSeedQr(text)))
  );
}

/** Looks inside UR, BBQr and pMofN frames. Frames that cannot be decoded reveal nothing. */
function detectEncodedSecret(text: string, field: SecretField): boolean {
  try {
    const payload = unwrapQrText(text);
    return payload !== text && detectPlainSecret(payload, field);
  } catch (error) {
    if (error instanceof AppError) {
      return error.code === 'secret_rejected';
    }
    throw error;
  }
}

/** Recognizes secrets by form, so that a mistyped one is found too. Takes linear time. */
export function detectSecret(text: string, field: SecretField): boolean {
  return detectPlainSecret(text, field) || detectEncodedSecret(text, field);
}

export function assertNoSecret(text: string, field: SecretField): void {
  if (detectSecret(text, field)) {
    throw new AppError('secret_rejected', `${field} must not contain a secret`);
  }
}
