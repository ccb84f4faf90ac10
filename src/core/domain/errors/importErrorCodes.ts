export type ImportErrorCode = 'secret_rejected';
