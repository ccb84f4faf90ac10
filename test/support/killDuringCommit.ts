/** Syncs a wallet, and kills its own process after the sync's last write and before its COMMIT. */
import { createSqlCipherFile } from '../../dev/node/createSqlCipherFile';
import { openNodeServices } from '../../dev/node/openNodeServices';

async function syncUntilCommit(databasePath: string, walletId: string) {
  const file = createSqlCipherFile(databasePath);
  const services = await openNodeServices({
    ...file,
    async open(key) {
      const connection = await file.open(key);
      return {
        close: () => connection.close(),
        async execute(sql, parameters) {
          // With almost no page cache, uncommitted pages reach the file and need the journal.
          const statement = sql.startsWith('PRAGMA cache_size') ? 'PRAGMA cache_size = 1' : sql;
          const rows = await connection.execute(statement, parameters);
          if (sql.includes("sync_state = 'ok'")) {
            process.kill(process.pid, 'SIGKILL');
          }
          return rows;
        },
      };
    },
  });
  services.sync.allowConnections();
  await services.sync.syncWallet(walletId);
  await services.close();
}

void syncUntilCommit(process.argv[2], process.argv[3]);
