import { readFile } from 'node:fs/promises';
import { selectGapLimit } from '../../src/core/domain/import/selectGapLimit';
import type { Services } from '../../src/core/application/services';
import { deriveAddressAtIndex } from '../../src/core/domain/descriptor/deriveAddress';
import { parseDescriptor } from '../../src/core/domain/descriptor/parseDescriptor';
import type { Descriptor, ScriptType } from '../../src/core/domain/descriptor/types';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';
import type { WalletCandidate } from '../../src/core/domain/import/types';
import { parseConnectionString } from '../../src/core/domain/source/connectionString';
import type { Endpoint, SourceConfig } from '../../src/core/domain/source/types';
import { createSqlCipherFile } from '../node/createSqlCipherFile';
import { openNodeServices } from '../node/openNodeServices';
import {
  parseChoice,
  parseOptions,
  parseScriptTypeOption,
  requireOption,
  UsageError,
  type CommandResult,
} from './command';
import { readWalletState } from './readWalletState';

const OPTIONS = {
  database: { type: 'string' },
  'key-file': { type: 'string' },
  server: { type: 'string' },
  mode: { type: 'string', default: 'own' },
  proxy: { type: 'string' },
  tls: { type: 'boolean', default: false },
  'trust-certificate': { type: 'string' },
  'script-type': { type: 'string' },
  'gap-limit': { type: 'string' },
} as const;

export async function runSyncCommand(args: string[]): Promise<CommandResult> {
  const options = parseOptions({ args, options: OPTIONS });
  const databasePath = requireOption('database', options.database);
  const config: SourceConfig = {
    ...parseEndpoint('server', requireOption('server', options.server)),
    mode: parseChoice('mode', options.mode, ['own', 'tor_public', 'direct_public']),
    useTls: options.tls,
    proxy: options.proxy === undefined ? null : parseEndpoint('proxy', options.proxy),
  };
  const keyText = await readFile(requireOption('key-file', options['key-file']), 'utf8');
  const candidate = selectCandidate(keyText, parseScriptTypeOption(options['script-type']));
  const gapLimit = options['gap-limit'] === undefined ? null : Number(options['gap-limit']);

  const services = await openNodeServices(createSqlCipherFile(databasePath));
  try {
    await services.source.saveSource(config);
    if (options['trust-certificate'] !== undefined) {
      await services.source.approveCertificate(config, options['trust-certificate']);
    }
    return await syncOnce(services, await findOrAddWallet(services, candidate, gapLimit));
  } finally {
    await services.close();
  }
}

function parseEndpoint(optionName: string, text: string): Endpoint {
  const { host, port } = parseConnectionString(text);
  if (port === null) {
    throw new UsageError(`--${optionName} must be HOST:PORT`);
  }
  return { host, port };
}

function selectCandidate(keyText: string, scriptType: ScriptType | undefined): WalletCandidate {
  const [candidate, ...others] = parseWalletExport(keyText, { scriptType }).candidates;
  if (candidate === undefined || others.length > 0) {
    throw new UsageError(
      `--key-file matches ${others.length + 1} wallets; pass --script-type or a single descriptor`,
    );
  }
  return candidate;
}

async function findOrAddWallet(
  { wallets }: Services,
  candidate: WalletCandidate,
  gapLimit: number | null,
): Promise<string> {
  const firstAddress = deriveFirstAddress(candidate.descriptor);
  const storedWallets = await wallets.listWallets();
  const storedWallet = storedWallets.find(
    wallet => deriveFirstAddress(parseDescriptor(wallet.descriptorText)) === firstAddress,
  );
  if (storedWallet === undefined) {
    const wallet = await wallets.addWallet({
      label: candidate.name ?? `Wallet ${storedWallets.length + 1}`,
      candidate,
      gapLimit: selectGapLimit(candidate, gapLimit),
    });
    return wallet.id;
  }
  if (gapLimit !== null) {
    await wallets.setGapLimit(storedWallet.id, gapLimit);
  }
  return storedWallet.id;
}

function deriveFirstAddress(descriptor: Descriptor): string {
  return deriveAddressAtIndex(descriptor, 'receive', 0).address;
}

async function syncOnce(services: Services, walletId: string): Promise<CommandResult> {
  services.sync.allowConnections();
  const startMs = performance.now();
  await services.sync.syncWallet(walletId);
  const syncDurationMs = Math.round(performance.now() - startMs);
  await services.sync.suspend();
  const { syncState, syncError, ...state } = await readWalletState(services, walletId);
  return {
    exitCode: syncState === 'ok' ? 0 : 1,
    output: { syncState, syncError, syncDurationMs, ...state },
  };
}
