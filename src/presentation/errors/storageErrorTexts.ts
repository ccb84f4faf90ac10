import type { StorageErrorCode } from '../../core/domain/errors/storageErrorCodes';
import type { ErrorTexts } from './errorText';

export const STORAGE_ERROR_TEXTS: ErrorTexts<StorageErrorCode> = {
  key_store_failed: {
    message: 'The phone’s secure storage could not be read.',
    advice: 'Your data is untouched. Unlock or restart the phone, then try again.',
  },
  encryption_unavailable: {
    message: 'This copy of Satglass cannot encrypt your data.',
    advice: 'It will not run without encryption. Install Satglass again from where you got it.',
  },
  database_unreadable: {
    message: 'The data on this phone could not be unlocked.',
    advice:
      'This can happen after a restore from a backup. Try again, or wipe the data and add your wallets again. Your coins are not affected.',
  },
  database_too_new: {
    message: 'Your data was saved by a newer version of Satglass.',
    advice: 'It is untouched. Update the app to open it.',
  },
  database_closed: {
    message: 'Satglass was closing its data.',
    advice: 'Open the app again.',
  },
};
