import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { CertificateRepository } from '../../application/ports/certificateRepository';
import type { PeerCertificate } from '../../application/ports/socket';
import { AppError } from '../../domain/errors/AppError';
import { decideCertificateTrust } from '../../domain/source/certificateTrust';
import type { Endpoint } from '../../domain/source/types';

/** Rejects with `certificate_untrusted` or `certificate_changed`, and never replaces a record. */
export async function verifyCertificate(
  endpoint: Endpoint,
  { certificateDer, systemTrusted }: PeerCertificate,
  certificateRepository: CertificateRepository,
): Promise<void> {
  const fingerprint = bytesToHex(sha256(certificateDer));
  const record = await certificateRepository.getRecord(endpoint);
  const decision = decideCertificateTrust(record, { sha256: fingerprint, systemTrusted });
  if (decision !== 'trusted') {
    throw new AppError(`certificate_${decision}`, `certificate ${fingerprint} is ${decision}`, {
      host: endpoint.host,
      port: endpoint.port,
      fingerprint,
      systemTrusted: Number(systemTrusted),
      ...(record?.kind === 'pinned' && { previousFingerprint: record.sha256 }),
    });
  }
  if (record === null) {
    await certificateRepository.addRecord(endpoint, { kind: 'system' });
  }
}
