import type { ReactElement, ReactNode } from 'react';
import { BottomActionBar } from '../../components/base/BottomActionBar';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import type { IconName } from '../../components/base/Icon';
import { Screen } from '../../components/base/Screen';
import type { ErrorText } from '../../errors/errorText';

interface FailureScreenProps {
  readonly icon: IconName;
  readonly text: ErrorText;
  readonly onRetry: () => void;
  /** A plain `Button` before "Try again". */
  readonly secondaryAction?: ReactNode;
}

/** A whole-screen error. It needs neither a session nor the navigator. */
export function FailureScreen({
  icon,
  text,
  onRetry,
  secondaryAction,
}: FailureScreenProps): ReactElement {
  return (
    <Screen
      actionBar={
        <BottomActionBar>
          {secondaryAction}
          <Button label="Try again" onPress={onRetry} />
        </BottomActionBar>
      }
    >
      <EmptyState icon={icon} tone="high" title={text.message} message={text.advice} />
    </Screen>
  );
}
