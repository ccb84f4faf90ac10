import { withName, type ExportedWallet } from '../exportedWallet';
import { parseDescriptorText } from './descriptorText';

/** Reads Specter DIY's `addwallet <name>&<descriptor>`. */
export function parseSpecterCommand(text: string): ExportedWallet[] {
  const [, name, descriptorText] = /\baddwallet ([^&\n]{0,200})&([^]*)/i.exec(text) ?? [];
  return descriptorText === undefined ? [] : withName(parseDescriptorText(descriptorText), name);
}
