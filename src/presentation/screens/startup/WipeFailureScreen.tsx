import type { ReactElement } from 'react';
import type { ErrorText } from '../../errors/errorText';
import { useWipe } from '../../hooks/useWipe';
import { FailureScreen } from './FailureScreen';

const WIPE_FAILURE_TEXT: ErrorText = {
  message: 'The wipe did not finish.',
  advice: 'Some data may still be on this phone. Try again, or uninstall Satglass to remove it.',
};

export function WipeFailureScreen(): ReactElement {
  const wipeData = useWipe();
  return <FailureScreen icon="delete-alert-outline" text={WIPE_FAILURE_TEXT} onRetry={wipeData} />;
}
