import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { CertificateRepository } from '../../application/ports/certificateRepository';
import type { PeerCertificate } from '../../application/ports/socket';
import { createCertificateError } from '../../domain/source/certificateProblem';
import { decideCertificateTrust } from '../../domain/source/certificateTrust';
import type { Endpoint } from '../../domain/source/types';

/** Rejects with `certificate_untrusted` or `certificate_changed`, and never replaces a record. */
export async function verifyCertificate(
  endpoint: Endpoint,
  { certificateDer, systemTrusted }: PeerCertificate,
  certificateRepository: CertificateRepository,
): Promise<void> {
  const fingerprint = toHex(sha256(certificateDer));
  const record = await certificateRepository.getRecord(endpoint);
  const decision = decideCertificateTrust(record, { sha256: fingerprint, systemTrusted });
  if (decision !== 'trusted') {
    throw createCertificateError({
      endpoint,
      hasChanged: decision === 'changed',
      fingerprint,
      previousFingerprint: record?.kind === 'pinned' ? record.sha256 : null,
      systemTrusted,
    });
  }
  if (record === null) {
    await certificateRepository.addRecord(endpoint, { kind: 'system' });
  }
}
