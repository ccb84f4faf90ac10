import type { ReactElement } from 'react';
import type { CertificateProblem } from '../../../core/domain/source/certificateProblem';
import { formatEndpoint } from '../../../core/domain/source/endpoint';
import { ConfirmDialog } from '../../components/base/ConfirmDialog';
import { Text } from '../../components/base/Text';
import { Fingerprint } from './Fingerprint';

interface CertificateDialogProps {
  readonly problem: CertificateProblem;
  readonly isVisible: boolean;
  readonly onApprove: () => void;
  readonly onClose: () => void;
}

function explainProblem({
  hasChanged,
  previousFingerprint,
  systemTrusted,
}: CertificateProblem): string {
  if (!hasChanged) {
    return 'Your phone does not recognise it, which is usual for home nodes and some public servers. Compare the fingerprint with the server’s own.';
  }
  if (systemTrusted) {
    return 'It is not the one you approved, but your phone trusts its issuer. If you trust it, renewals will be accepted too.';
  }
  return previousFingerprint === null
    ? 'Your phone trusted the previous one, but not this one. It may have expired, or someone may be intercepting the connection.'
    : 'It is not the one you approved. The server may have been reinstalled, or someone may be intercepting the connection.';
}

export function CertificateDialog({
  problem,
  isVisible,
  onApprove,
  onClose,
}: CertificateDialogProps): ReactElement {
  const { endpoint, hasChanged, fingerprint, previousFingerprint } = problem;
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon={hasChanged ? 'shield-alert-outline' : 'certificate-outline'}
      title={hasChanged ? 'Certificate changed' : 'Trust this certificate?'}
      message={explainProblem(problem)}
      confirmLabel={hasChanged ? 'Trust new' : 'Trust'}
      isDestructive={hasChanged}
      onConfirm={onApprove}
      onClose={onClose}
    >
      <Text variant="mono">{formatEndpoint(endpoint)}</Text>
      <Fingerprint
        label={hasChanged ? 'New SHA-256' : 'SHA-256 fingerprint'}
        sha256={fingerprint}
      />
      {previousFingerprint !== null && (
        <Fingerprint label="Approved earlier" sha256={previousFingerprint} isMuted />
      )}
    </ConfirmDialog>
  );
}
