import type { WalletErrorCode } from '../../core/domain/errors/walletErrorCodes';
import {
  MAX_GAP_LIMIT,
  MAX_LABEL_LENGTH,
  MIN_GAP_LIMIT,
} from '../../core/domain/wallet/walletRules';
import type { ErrorTexts } from './errorText';

export const WALLET_ERROR_TEXTS: ErrorTexts<WalletErrorCode> = {
  wallet_duplicate: ({ label }) => ({
    message: 'Already added.',
    advice: `You watch this wallet as “${label}”.`,
  }),
  wallet_not_found: { message: 'This wallet is no longer on this phone.' },
  label_invalid: { message: `Enter a label of 1 to ${MAX_LABEL_LENGTH} characters.` },
  gap_limit_invalid: { message: `Enter a whole number from ${MIN_GAP_LIMIT} to ${MAX_GAP_LIMIT}.` },
  script_type_fixed: {
    message: 'The script type of this wallet cannot be changed.',
    advice: 'Only a single-key wallet with no activity can change. Add it as a new wallet instead.',
  },
};
