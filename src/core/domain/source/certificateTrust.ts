import { AppError } from '../errors/AppError';

/** What an endpoint's certificate must satisfy. `sha256` is in lower-case hexadecimal. */
export type CertificateRecord =
  { readonly kind: 'system' } | { readonly kind: 'pinned'; readonly sha256: string };

export interface PresentedCertificate {
  readonly sha256: string;
  readonly systemTrusted: boolean;
}

export type CertificateDecision = 'trusted' | 'untrusted' | 'changed';

/** `record` is null for an endpoint that has not been connected to before. */
export function decideCertificateTrust(
  record: CertificateRecord | null,
  certificate: PresentedCertificate,
): CertificateDecision {
  if (record === null) {
    return certificate.systemTrusted ? 'trusted' : 'untrusted';
  }
  const satisfiesRecord =
    record.kind === 'system' ? certificate.systemTrusted : certificate.sha256 === record.sha256;
  return satisfiesRecord ? 'trusted' : 'changed';
}

/** Accepts hexadecimal in either case, with colons or white space, and returns it in lower case. */
export function parseFingerprint(text: string): string {
  const sha256 = text.replace(/[:\s]/g, '').toLowerCase();
  if (!/^[0-9a-f]{64}$/.test(sha256)) {
    throw new AppError('fingerprint_invalid', 'sha256 must be 64 hexadecimal digits');
  }
  return sha256;
}
