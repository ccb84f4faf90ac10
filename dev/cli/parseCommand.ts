import { text as readText } from 'node:stream/consumers';
import { deriveAddressAtIndex, listChains } from '../../src/core/domain/descriptor/deriveAddress';
import type { AddressChain, Descriptor } from '../../src/core/domain/descriptor/types';
import { parseWalletExport } from '../../src/core/domain/import/parseWalletExport';
import { QrFrameAssembler } from '../../src/core/domain/import/qr/QrFrameAssembler';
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
  const text = options.qr ? assembleFrames(input) : input;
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

/** Returns null when the frames, one per line, end before the code is complete. */
function assembleFrames(input: string): string | null {
  const assembler = new QrFrameAssembler();
  for (const frame of input.split(/\r?\n/).filter(line => line.trim() !== '')) {
    const result = assembler.addFrame(frame);
    if (result.status === 'complete') {
      return result.text;
    }
  }
  return null;
}

function listFirstAddresses(descriptor: Descriptor, chain: AddressChain): string[] {
  return listChains(descriptor).includes(chain)
    ? PRINTED_INDEXES.map(index => deriveAddressAtIndex(descriptor, chain, index).address)
    : [];
}
