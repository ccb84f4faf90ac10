import type { ReactElement } from 'react';
import type { CertificateProblem } from '../../../core/domain/source/certificateProblem';
import { Notice } from '../../components/base/Notice';

interface CertificateNoticeProps {
  readonly problem: CertificateProblem;
  readonly onReview: () => void;
}

export function CertificateNotice({ problem, onReview }: CertificateNoticeProps): ReactElement {
  return (
    <Notice
      tone={problem.hasChanged ? 'high' : 'warn'}
      icon="certificate-outline"
      title={problem.hasChanged ? 'The certificate has changed' : 'The certificate needs approval'}
      message="Nothing is sent to this server until you have reviewed it."
      actions={[{ label: 'Review certificate', onPress: onReview }]}
    />
  );
}
