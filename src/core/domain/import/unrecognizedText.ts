import { decodeAddress } from '../descriptor/addressEncoding';
import { isHexPublicKey } from '../descriptor/keyExpression';
import { AppError } from '../errors/AppError';

/** The magic bytes "psbt\xff" in Base64, in hexadecimal, and as the start of a binary file. */
const PSBT = /cHNidP8|\b70736274ff|^psbt[^\x20-\x7e]/i;
const RAW_TRANSACTION = /^0[1-3]000000[0-9a-f]{110,}$/i;
/** "BIE1" and "BIE2" in Base64. */
const ENCRYPTED_ELECTRUM_FILE = /^QklFM/;
/** The start of a key that a wallet shortened for display, as in "xpub6CatW…7PW6V". */
const SHORTENED_KEY = /\b[xyztuv]pub[5-9D-F]\w/i;
const ADDRESS_LIKE_WORD = /\b[0-9a-z]{26,90}\b/gi;

/** Returns the error that names what `text` is, once no parser has found a wallet in it. */
export function createUnrecognizedTextError(text: string): AppError {
  const compactText = text.replace(/[\s"']/g, '');
  const words = text.match(ADDRESS_LIKE_WORD) ?? [];
  if (compactText === '') {
    return new AppError('import_empty', 'text must not be empty');
  }
  if (PSBT.test(text)) {
    return new AppError('psbt_unsupported', 'text is a PSBT');
  }
  if (RAW_TRANSACTION.test(compactText)) {
    return new AppError('transaction_unsupported', 'text is a raw transaction');
  }
  if (ENCRYPTED_ELECTRUM_FILE.test(compactText)) {
    return new AppError('export_encrypted', 'text is an encrypted Electrum wallet file');
  }
  if (SHORTENED_KEY.test(text)) {
    return new AppError('key_invalid', 'extended public key is shortened');
  }
  if ([compactText, ...words].some(word => decodeAddress(word) !== null)) {
    return new AppError('address_unsupported', 'text has an address and no key');
  }
  if (isHexPublicKey(compactText.replace(/^\[[^\]]*\]/, ''))) {
    return new AppError('single_key_unsupported', 'text is a public key with no chain code');
  }
  return new AppError('import_unrecognized', 'text has no descriptor or extended public key');
}
