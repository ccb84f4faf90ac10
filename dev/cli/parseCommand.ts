import { text as readText } from 'node:stream/consumers';
import { deriveAddressAtIndex, listChains } from '../../src/core/domain/descriptor/deriveAddress';
import type { AddressChain, Descriptor } from '../../src/core/domain/descriptor/types';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';
import { assembleFrames } from './assembleFrames';
import { parseOptions, parseScriptTypeOption, type CommandResult } from './command';

const PRINTED_INDEXES = [0, 1, 2];

const INCOMPLETE_SCAN: CommandResult = {
  exitCode: 1,
  output: { error: { code: 'qr_incomplete', message: 'The frames do not complete the QR code.' } },
};

export async function runParseCommand(args: string[]): Promise<CommandResult> {
  const options = parseOptions({
    args,
    options: { 'script-type': { type: 'string' }, qr: { type: 'boolean' } },
  });
  const scriptType = parseScriptTypeOption(options['script-type']);
  const input = await readText(process.stdin);
  const text = options.qr ? assembleFrames(listNonBlankLines(input)) : input;
  if (text === null) {
    return INCOMPLETE_SCAN;
  }
  const wallets = parseWalletExport(text, { scriptType }).candidates.map(({ descriptor }) => ({
    network: descriptor.network,
    scriptType: descriptor.scriptType,
    receiveAddresses: listFirstAddresses(descriptor, 'receive'),
    changeAddresses: listFirstAddresses(descriptor, 'change'),
  }));
  return { exitCode: 0, output: { wallets } };
}

function listNonBlankLines(text: string): string[] {
  return text.split(/\r?\n/).filter(line => line.trim() !== '');
}

function listFirstAddresses(descriptor: Descriptor, chain: AddressChain): string[] {
  return listChains(descriptor).includes(chain)
    ? PRINTED_INDEXES.map(index => deriveAddressAtIndex(descriptor, chain, index).address)
    : [];
}
