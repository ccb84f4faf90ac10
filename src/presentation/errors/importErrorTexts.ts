import type { ImportErrorCode } from '../../core/domain/errors/importErrorCodes';
import type { ErrorTexts } from './errorText';

export const IMPORT_ERROR_TEXTS: ErrorTexts<ImportErrorCode> = {
  secret_rejected: {
    message: 'This looks like a secret key or recovery phrase. The app never accepts these.',
    advice:
      'It was cleared and nothing was saved. Export the public key from your signing wallet instead.',
  },
};
