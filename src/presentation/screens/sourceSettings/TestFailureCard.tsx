import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ErrorCode, ErrorRecord } from '../../../core/domain/errors/AppError';
import type { SourceConfig } from '../../../core/domain/source/types';
import { SPACING } from '../../../shared/theme/layout';
import { Badge } from '../../components/base/Badge';
import { ErrorNotice } from '../../components/base/ErrorNotice';
import { WrapRow } from '../../components/base/WrapRow';
import { describeErrorRecord } from '../../errors/describeError';

type Step = 'Tor proxy' | 'Server' | 'TLS' | 'Electrum';

/** Every other error arises after the connection is open. */
const STEPS_BY_ERROR_CODE: Readonly<Partial<Record<ErrorCode, Step>>> = {
  proxy_unreachable: 'Tor proxy',
  proxy_login_required: 'Tor proxy',
  tunnel_failed: 'Server',
  server_unreachable: 'Server',
  tls_failed: 'TLS',
};

function listSteps({ proxy, useTls }: SourceConfig): Step[] {
  return [
    ...(proxy ? ['Tor proxy' as const] : []),
    'Server',
    ...(useTls ? ['TLS' as const] : []),
    'Electrum',
  ];
}

interface TestFailureCardProps {
  readonly config: SourceConfig;
  readonly error: ErrorRecord;
}

/** The error with its advice, and the step of the connection that failed. */
export function TestFailureCard({ config, error }: TestFailureCardProps): ReactElement {
  const failedStep = STEPS_BY_ERROR_CODE[error.code] ?? 'Electrum';
  const steps = listSteps(config);
  const failedIndex = steps.indexOf(failedStep);
  return (
    <ErrorNotice error={describeErrorRecord(error)}>
      <WrapRow accessible accessibilityLabel={`Failed step: ${failedStep}`} style={styles.steps}>
        {steps.slice(0, failedIndex).map(step => (
          <Badge key={step} label={step} icon="check" tone="primary" />
        ))}
        <Badge label={failedStep} icon="close" tone="high" />
        {steps.slice(failedIndex + 1).map(step => (
          <Badge key={step} label={step} icon="minus" tone="secondary" />
        ))}
      </WrapRow>
    </ErrorNotice>
  );
}

const styles = StyleSheet.create({
  steps: { marginTop: SPACING.sm },
});
