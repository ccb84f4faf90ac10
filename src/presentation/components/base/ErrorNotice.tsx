import type { ReactElement, ReactNode } from 'react';
import type { ErrorText } from '../../errors/errorText';
import { Notice, type NoticeAction } from './Notice';

interface ErrorNoticeProps {
  readonly error: ErrorText;
  /** Adds a "Try again" action. */
  readonly onRetry?: () => void;
  readonly actions?: readonly NoticeAction[];
  readonly children?: ReactNode;
}

export function ErrorNotice({
  error,
  onRetry,
  actions = [],
  children,
}: ErrorNoticeProps): ReactElement {
  const retryActions = onRetry === undefined ? [] : [{ label: 'Try again', onPress: onRetry }];
  return (
    <Notice
      tone="high"
      title={error.message}
      message={error.advice}
      actions={[...retryActions, ...actions]}
    >
      {children}
    </Notice>
  );
}
