import type { ErrorCode, ErrorDetails } from '../../core/domain/errors/AppError';

export interface ErrorText {
  /** What happened, in one or two short sentences. */
  readonly message: string;
  /** What to do next. */
  readonly advice?: string;
}

export type ErrorTexts<Code extends ErrorCode> = Readonly<
  Record<Code, ErrorText | ((details: ErrorDetails) => ErrorText)>
>;
