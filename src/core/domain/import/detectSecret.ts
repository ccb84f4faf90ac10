import { hasPrivateKeyData } from '../descriptor/extendedKey';
import { AppError } from '../errors/AppError';
import { replaceExtendedKeys } from './extendedKeyText';
import { removeInvisibleCharacters } from './pastedText';
import { unwrapQrText } from './qr/unwrapQrText';
import { containsPrivateKey, isBarePrivateKey } from './secrets/privateKeys';
import { containsRecoveryPhrase, containsUnlistedPhrase } from './secrets/recoveryPhrases';
import { containsSeedQrDigits, isCompactSeedQr } from './secrets/seedQr';

/** "key_text" is the field for a wallet export. "free_text" is a label, a note or a host. */
export type SecretField = 'key_text' | 'free_text';

/** Too long to be a word, and no part of any secret's form. */
const PUBLIC_KEY_PLACEHOLDER = ' extendedpublickey ';
/** The part of a public key in one frame can look like a private key. */
const SPECTER_FRAME_LINE = /^p\d{1,4}of\d{1,4} .*$/gim;

function decodeJsonEscapes(text: string): string {
  return text
    .replace(/\\u([0-9a-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\\[nrt]/g, '\n');
}

function detectPlainSecret(text: string, field: SecretField): boolean {
  // One line of a wrapped public key can look like a private key, so valid ones are masked.
  const keyPayloads: Uint8Array[] = [];
  const maskedText = replaceExtendedKeys(
    removeInvisibleCharacters(decodeJsonEscapes(text)).normalize('NFKC'),
    (_, payload) => {
      keyPayloads.push(payload);
      return PUBLIC_KEY_PLACEHOLDER;
    },
  );
  if (
    keyPayloads.some(hasPrivateKeyData) ||
    containsPrivateKey(maskedText) ||
    containsSeedQrDigits(maskedText) ||
    containsRecoveryPhrase(maskedText)
  ) {
    return true;
  }
  return (
    field === 'key_text' &&
    (containsUnlistedPhrase(maskedText) ||
      isCompactSeedQr(text) ||
      (keyPayloads.length === 0 && isBarePrivateKey(maskedText)))
  );
}

/**
 * Recognizes secrets by form, so that a mistyped one is found too. Looks inside UR, BBQr and pMofN
 * frames, unless they cannot be decoded. Takes linear time.
 */
export function detectSecret(text: string, field: SecretField): boolean {
  let payload: string;
  try {
    payload = unwrapQrText(text);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    return error.code === 'secret_rejected' || detectPlainSecret(text, field);
  }
  return (
    detectPlainSecret(payload, field) ||
    (payload !== text && detectPlainSecret(text.replace(SPECTER_FRAME_LINE, ''), field))
  );
}

export function assertNoSecret(text: string, field: SecretField): void {
  if (detectSecret(text, field)) {
    throw new AppError('secret_rejected', `${field} must not contain a secret`);
  }
}
