import { parseAddress } from '../descriptor/addressEncoding';
import { hasErrorCode } from '../errors/AppError';

/** `parseAddress` for text that may be something else: returns null when it is not an address. */
export function tryParseAddress(text: string): ReturnType<typeof parseAddress> | null {
  try {
    return parseAddress(text);
  } catch (error) {
    if (hasErrorCode(error, 'address_invalid')) {
      return null;
    }
    throw error;
  }
}
