import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { SELF_SIGNED_CERTIFICATE } from '../../../dev/fakes/certificates';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { FakeConnector } from '../../../dev/fakes/FakeConnector';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createSqlCipherFile } from '../../../dev/node/createSqlCipherFile';
import { DEVELOPMENT_KEY, openNodeServices } from '../../../dev/node/openNodeServices';
import { version as currentVersion } from '../../../package.json';
import { openDatabase } from '../../../src/core/infrastructure/database/openDatabase';
import { SqlCertificateRepository } from '../../../src/core/infrastructure/database/repositories/SqlCertificateRepository';
import { loadExpectedState, loadSnapshot } from '../../fixtures/regtest';
import { addCleanup } from '../../support/cleanup';
import { readUserData, RELEASE_DATABASE_DIRECTORY } from '../../support/releaseDatabase';
import { createDatabasePath } from '../../support/temporaryFiles';

const VERSIONS = readdirSync(RELEASE_DATABASE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.db'))
  .map(fileName => parse(fileName).name);

function copyReleaseFile(version: string) {
  const path = createDatabasePath();
  copyFileSync(join(RELEASE_DATABASE_DIRECTORY, `${version}.db`), path);
  return createSqlCipherFile(path);
}

async function openServices(version: string, connector?: FakeConnector) {
  const services = await openNodeServices(copyReleaseFile(version), connector?.connect);
  addCleanup(() => services.close());
  return services;
}

async function openWithDevelopmentKey(databaseFile) {
  const device = createFakeDeviceServices({ databaseFile });
  device.keyStore.key = DEVELOPMENT_KEY;
  const database = await openDatabase(device);
  addCleanup(() => database.close());
  return database;
}

it('has a database of the current version', () => {
  expect(VERSIONS).toContain(currentVersion);
});

describe.each(VERSIONS)('the database of version %s', version => {
  it('opens with everything that the user stored', async () => {
    const expected = JSON.parse(
      readFileSync(join(RELEASE_DATABASE_DIRECTORY, `${version}.json`), 'utf8'),
    );

    expect(await readUserData(await openServices(version))).toMatchObject(expected);
  });

  it('keeps the pinned certificate', async () => {
    const certificates = new SqlCertificateRepository(
      await openWithDevelopmentKey(copyReleaseFile(version)),
    );

    expect(await certificates.getRecord({ host: 'localhost', port: 50002 })).toEqual({
      kind: 'pinned',
      sha256: SELF_SIGNED_CERTIFICATE.sha256,
    });
  });

  it('migrates to the schema of a new database', async () => {
    const newFile = createSqlCipherFile(createDatabasePath());
    const readSchema = async file =>
      (await openWithDevelopmentKey(file)).query(
        'SELECT name, sql FROM sqlite_master ORDER BY name',
      );

    expect(await readSchema(copyReleaseFile(version))).toEqual(await readSchema(newFile));
  });

  it("syncs on to Bitcoin Core's totals after a reorg", async () => {
    const services = await openServices(
      version,
      new FakeConnector(FakeChain.fromSnapshot(loadSnapshot('reorg'))),
    );

    services.sync.allowConnections();
    await services.sync.syncAll();

    const { wallets: coreWallets } = loadExpectedState('reorg');
    expect(await services.wallets.listWallets()).toMatchObject(
      ['sh-wpkh', 'tr'].map(label => ({
        label,
        confirmedSats: coreWallets[label].confirmedTotalSats,
        pendingSats: coreWallets[label].pendingTotalSats,
      })),
    );
  });
});
