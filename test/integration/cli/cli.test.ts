import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeChain } from '../../../dev/fakes/FakeChain';
import { BIP84_RECEIVE_ADDRESSES, BIP84_XPUB, BIP84_ZPUB } from '../../../dev/fakes/sampleKeys';
import { TEST_VECTOR_PHRASE } from '../../../dev/fakes/secretVectors';
import { startServer } from '../../support/startServer';
import { createTemporaryDirectory } from '../../support/temporaryFiles';

const CLI_FILE = join(__dirname, '../../../dev/cli/main.ts');

function runCli(args: string[], input = '') {
  return new Promise<{ exitCode: unknown; output: any }>(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', CLI_FILE, ...args],
      (error, stdout) => resolve({ exitCode: error?.code ?? 0, output: JSON.parse(stdout) }),
    );
    child.stdin.end(input);
  });
}

describe('parse', () => {
  it('prints the first addresses of the chosen script type', async () => {
    expect(await runCli(['parse', '--script-type', 'p2wpkh'], BIP84_XPUB)).toEqual({
      exitCode: 0,
      output: {
        wallets: [
          {
            network: 'mainnet',
            scriptType: 'p2wpkh',
            receiveAddresses: BIP84_RECEIVE_ADDRESSES,
            changeAddresses: [
              'bc1q8c6fshw2dlwun7ekn9qwf37cu2rn755upcp6el',
              expect.any(String),
              expect.any(String),
            ],
          },
        ],
      },
    });
  });

  it('joins one frame per line with --qr', async () => {
    const frames = `p2of2 ${BIP84_ZPUB.slice(50)}\r\np1of2 ${BIP84_ZPUB.slice(0, 50)}\r\n`;

    const { output } = await runCli(['parse', '--qr'], frames);

    expect(output.wallets[0].receiveAddresses).toEqual(BIP84_RECEIVE_ADDRESSES);
  });

  it('exits 1 with secret_rejected for a recovery phrase', async () => {
    expect(await runCli(['parse'], TEST_VECTOR_PHRASE)).toEqual({
      exitCode: 1,
      output: {
        error: {
          code: 'secret_rejected',
          message: 'This looks like a secret key or recovery phrase. The app never accepts these.',
        },
      },
    });
  });
});

describe('sync', () => {
  async function setUpSync() {
    const chain = new FakeChain();
    const txid = chain.payAddress(BIP84_RECEIVE_ADDRESSES[0], 50_000);
    const block = chain.mineBlock({ height: 800_005 });
    chain.mineToHeight(800_010);
    const server = await startServer({ chain });
    const directory = createTemporaryDirectory();
    writeFileSync(join(directory, 'key.txt'), `${BIP84_ZPUB}\n`);
    const runSync = (...args: string[]) =>
      runCli([
        'sync',
        ...['--database', join(directory, 'satglass.db'), '--key-file', join(directory, 'key.txt')],
        ...['--server', `127.0.0.1:${server.endpoint.port}`, ...args],
      ]);
    return { txid, block, server, runSync };
  }

  it('prints the stored state with the findings of the source', async () => {
    const { txid, block, runSync } = await setUpSync();

    expect(await runSync('--mode', 'direct_public')).toEqual({
      exitCode: 0,
      output: {
        syncState: 'ok',
        syncError: null,
        syncDurationMs: expect.any(Number),
        tipHeight: 800_010,
        confirmedTotalSats: 50_000,
        pendingTotalSats: 0,
        addresses: expect.arrayContaining([
          {
            chain: 'receive',
            index: 0,
            address: BIP84_RECEIVE_ADDRESSES[0],
            used: true,
            receiveCount: 1,
            balanceSats: 50_000,
          },
        ]),
        transactions: [
          {
            txid,
            blockHeight: 800_005,
            blockHash: block.hash,
            blockTime: block.time,
            confirmations: 6,
            netSats: 50_000,
            feeSats: null,
            vsize: 141,
          },
        ],
        utxos: [{ txid, vout: 0, valueSats: 50_000, blockHeight: 800_005 }],
        findings: [
          { kind: 'direct_public_source', severity: 'high', refType: 'source', refId: 'source' },
          { kind: 'plain_connection', severity: 'warn', refType: 'source', refId: 'source' },
        ],
        balanceHistory: [{ blockHeight: 800_005, blockTime: block.time, balanceSats: 50_000 }],
        utxoClusters: [[`${txid}:0`]],
      },
    });
  });

  it('exits 1 and prints the previous state when the server fails', async () => {
    const { server, runSync } = await setUpSync();
    await runSync();
    server.interceptRequest = () => ({ action: 'disconnect' });

    expect(await runSync()).toMatchObject({
      exitCode: 1,
      output: { syncState: 'error', syncError: expect.any(String), confirmedTotalSats: 50_000 },
    });
  });
});
