import type { SourceRepository } from '../../../application/ports/sourceRepository';
import type { Finding } from '../../../domain/privacy/types';
import type { SavedSource, SourceMode } from '../../../domain/source/types';
import type { Database } from '../Database';
import { replaceSourceFindings } from '../statements/findingWrites';

interface SourceRow {
  readonly mode: SourceMode;
  readonly host: string;
  readonly port: number;
  readonly use_tls: number;
  readonly proxy_host: string | null;
  readonly proxy_port: number | null;
  readonly last_tip_height: number | null;
  readonly last_test_at: number | null;
}

function toSavedSource(row: SourceRow): SavedSource {
  return {
    mode: row.mode,
    host: row.host,
    port: row.port,
    useTls: row.use_tls === 1,
    proxy:
      row.proxy_host === null || row.proxy_port === null
        ? null
        : { host: row.proxy_host, port: row.proxy_port },
    lastTipHeight: row.last_tip_height,
    lastTestAt: row.last_test_at,
  };
}

export class SqlSourceRepository implements SourceRepository {
  constructor(private readonly database: Database) {}

  async getSource(): Promise<SavedSource | null> {
    const [row] = await this.database.query<SourceRow>('SELECT * FROM source_config');
    return row === undefined ? null : toSavedSource(row);
  }

  saveSource(source: SavedSource, findings: readonly Finding[], savedAt: number): Promise<void> {
    return this.database.runTransaction(async executor => {
      await executor.execute(
        `INSERT OR REPLACE INTO source_config
          (id, mode, host, port, use_tls, proxy_host, proxy_port, last_tip_height, last_test_at)
          VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          source.mode,
          source.host,
          source.port,
          Number(source.useTls),
          source.proxy?.host ?? null,
          source.proxy?.port ?? null,
          source.lastTipHeight,
          source.lastTestAt,
        ],
      );
      await replaceSourceFindings(executor, findings, savedAt);
    });
  }

  saveTestResult(tipHeight: number, testedAt: number): Promise<void> {
    return this.database.execute('UPDATE source_config SET last_tip_height = ?, last_test_at = ?', [
      tipHeight,
      testedAt,
    ]);
  }
}
