import type { CertificateRecord } from '../../domain/source/certificateTrust';
import type { Endpoint } from '../../domain/source/types';

export interface CertificateRepository {
  getRecord(endpoint: Endpoint): Promise<CertificateRecord | null>;
  /** Does nothing when `endpoint` has a record. */
  addRecord(endpoint: Endpoint, record: CertificateRecord): Promise<void>;
  /** Call it only for an approval by the user. */
  replaceRecord(endpoint: Endpoint, record: CertificateRecord): Promise<void>;
}
