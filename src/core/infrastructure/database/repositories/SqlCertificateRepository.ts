import type { CertificateRepository } from '../../../application/ports/certificateRepository';
import type { CertificateRecord } from '../../../domain/source/certificateTrust';
import { formatEndpoint } from '../../../domain/source/endpoint';
import type { Endpoint } from '../../../domain/source/types';
import type { Database } from '../Database';

function toParameters(endpoint: Endpoint, record: CertificateRecord): [string, string | null] {
  return [formatEndpoint(endpoint), record.kind === 'pinned' ? record.sha256 : null];
}

export class SqlCertificateRepository implements CertificateRepository {
  constructor(private readonly database: Database) {}

  async getRecord(endpoint: Endpoint): Promise<CertificateRecord | null> {
    const [row] = await this.database.query<{ sha256: string | null }>(
      'SELECT pinned_sha256 AS sha256 FROM certificates WHERE endpoint = ?',
      [formatEndpoint(endpoint)],
    );
    if (row === undefined) {
      return null;
    }
    return row.sha256 === null ? { kind: 'system' } : { kind: 'pinned', sha256: row.sha256 };
  }

  addRecord(endpoint: Endpoint, record: CertificateRecord): Promise<void> {
    return this.database.execute(
      'INSERT OR IGNORE INTO certificates (endpoint, pinned_sha256) VALUES (?, ?)',
      toParameters(endpoint, record),
    );
  }

  replaceRecord(endpoint: Endpoint, record: CertificateRecord): Promise<void> {
    return this.database.execute(
      'INSERT OR REPLACE INTO certificates (endpoint, pinned_sha256) VALUES (?, ?)',
      toParameters(endpoint, record),
    );
  }
}
