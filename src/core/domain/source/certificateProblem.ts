import { AppError, type ErrorRecord } from '../errors/AppError';
import type { Endpoint } from './types';

/** A certificate that stopped a connection, with what the user needs to review it. */
export interface CertificateProblem {
  readonly endpoint: Endpoint;
  readonly hasChanged: boolean;
  readonly fingerprint: string;
  /** Null unless a certificate was pinned. */
  readonly previousFingerprint: string | null;
  readonly systemTrusted: boolean;
}

export function createCertificateError(problem: CertificateProblem): AppError {
  const { endpoint, hasChanged, fingerprint, previousFingerprint, systemTrusted } = problem;
  return new AppError(
    hasChanged ? 'certificate_changed' : 'certificate_untrusted',
    `the certificate with SHA-256 ${fingerprint} is not approved`,
    {
      host: endpoint.host,
      port: endpoint.port,
      fingerprint,
      systemTrusted: Number(systemTrusted),
      ...(previousFingerprint !== null && { previousFingerprint }),
    },
  );
}

/** The inverse of `createCertificateError`. Returns null for any other error. */
export function readCertificateProblem({ code, details }: ErrorRecord): CertificateProblem | null {
  if (code !== 'certificate_changed' && code !== 'certificate_untrusted') {
    return null;
  }
  return {
    endpoint: { host: String(details.host), port: Number(details.port) },
    hasChanged: code === 'certificate_changed',
    fingerprint: String(details.fingerprint),
    previousFingerprint: details.previousFingerprint?.toString() ?? null,
    systemTrusted: details.systemTrusted === 1,
  };
}
