import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  readCertificateProblem,
  type CertificateProblem,
} from '../../../core/domain/source/certificateProblem';
import type { SourceConfig } from '../../../core/domain/source/types';
import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { useTheme } from '../../hooks/useTheme';
import { CertificateNotice } from './CertificateNotice';
import { TestFailureCard } from './TestFailureCard';
import { TestResultCard } from './TestResultCard';
import type { SourceTest } from './useSourceTest';

interface TestStatusProps {
  readonly test: SourceTest;
  readonly config: SourceConfig;
  readonly onReviewCertificate: (problem: CertificateProblem) => void;
}

export function TestStatus({
  test: { state, resetTest },
  config,
  onReviewCertificate,
}: TestStatusProps): ReactElement | null {
  const { colors } = useTheme();
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return (
        <ListCard aria-live="polite">
          <ListRow
            leading={<ActivityIndicator color={colors.accent} />}
            title="Connecting…"
            subtitle={
              config.proxy ? 'Tor can take up to a minute.' : 'This can take a few seconds.'
            }
            trailing={<Button variant="link" label="Stop" onPress={resetTest} />}
          />
        </ListCard>
      );
    case 'succeeded':
      return <TestResultCard result={state.result} />;
    case 'failed': {
      const problem = readCertificateProblem(state.error);
      return problem === null ? (
        <TestFailureCard config={config} error={state.error} />
      ) : (
        <CertificateNotice problem={problem} onReview={() => onReviewCertificate(problem)} />
      );
    }
  }
}
