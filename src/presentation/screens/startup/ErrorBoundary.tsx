import { Component, type ReactNode } from 'react';
import type { ErrorText } from '../../errors/errorText';
import { FailureScreen } from './FailureScreen';

const RENDER_FAILURE_TEXT: ErrorText = {
  message: 'This screen could not be shown.',
  advice: 'Your saved data is untouched. Try again to start from the home screen.',
};

interface ErrorBoundaryState {
  readonly hasFailed: boolean;
}

/** Keeps nothing of the error, whose message may contain wallet data. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        icon="alert-circle-outline"
        text={RENDER_FAILURE_TEXT}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
