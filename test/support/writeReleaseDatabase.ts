/** Writes the database fixture of the version in package.json. Run it once, at each release. */
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SELF_SIGNED_CERTIFICATE } from '../../dev/fakes/certificates';
import { FakeChain } from '../../dev/fakes/FakeChain';
import { FakeConnector } from '../../dev/fakes/FakeConnector';
import { createSqlCipherFile } from '../../dev/node/createSqlCipherFile';
import { openNodeServices } from '../../dev/node/openNodeServices';
import { version } from '../../package.json';
import type { Services } from '../../src/core/application/services';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';
import { loadSnapshot, loadWallets } from '../fixtures/regtest';
import { readUserData, RELEASE_DATABASE_DIRECTORY } from './releaseDatabase';

const WALLET_NAMES = ['sh-wpkh', 'tr'];
const SOURCE = {
  mode: 'direct_public',
  host: 'localhost',
  port: 50002,
  useTls: true,
  proxy: null,
} as const;

async function addWalletWithNotes(services: Services, { name, descriptors }) {
  const [candidate] = parseWalletExport(descriptors.multipath).candidates;
  const { id: walletId } = await services.wallets.addWallet({
    label: name,
    candidate,
    gapLimit: 25,
  });
  await services.sync.syncWallet(walletId);
  const [utxo] = await services.utxos.listUtxos(
    walletId,
    { filter: 'all', order: 'oldest' },
    { offset: 0, limit: 1 },
  );
  const refIds = { tx: utxo.txid, address: utxo.address, utxo: `${utxo.txid}:${utxo.vout}` };
  for (const refType of ['tx', 'address', 'utxo'] as const) {
    await services.notes.saveNote(
      { walletId, refType, refId: refIds[refType] },
      `A ${refType} note: café ☕`,
    );
  }
  await services.privacyReview.setReviewed({ walletId, kind: 'address_reuse', refId: null }, true);
}

async function writeReleaseDatabase() {
  const databasePath = join(RELEASE_DATABASE_DIRECTORY, `${version}.db`);
  if (existsSync(databasePath)) {
    throw new Error(`the database of version ${version} exists, and a released one never changes`);
  }
  mkdirSync(RELEASE_DATABASE_DIRECTORY, { recursive: true });
  const connector = new FakeConnector(FakeChain.fromSnapshot(loadSnapshot('mempool')));
  const services = await openNodeServices(createSqlCipherFile(databasePath), connector.connect);
  await services.source.saveSource(SOURCE);
  await services.source.approveCertificate(SOURCE, SELF_SIGNED_CERTIFICATE.sha256);
  await services.preferences.updatePreferences({
    unit: 'sats',
    biometricLock: true,
    hideBalances: true,
    onboarded: true,
  });
  services.sync.allowConnections();
  for (const wallet of loadWallets().filter(({ name }) => WALLET_NAMES.includes(name))) {
    await addWalletWithNotes(services, wallet);
  }
  await services.sync.suspend();
  writeFileSync(
    join(RELEASE_DATABASE_DIRECTORY, `${version}.json`),
    `${JSON.stringify(await readUserData(services))}\n`,
  );
  await services.close();
}

void writeReleaseDatabase();
