import type { Descriptor } from '../../descriptor/types';
import { AppError } from '../../errors/AppError';
import { differInOneStep, replaceChainPaths } from '../chainPaths';
import type { ExportedWallet } from '../exportedWallet';
import { selectByFirstAddress } from '../firstAddress';
import { removeMarkup } from '../pastedText';
import { findDescriptorTexts, listPathReadings, parsePastedDescriptor } from './descriptorText';

const VERSION_LINE = /\bBSMS \d\.\d\b/i;
const SIGNER_RECORD = /\bBSMS \d\.\d\s[0-9a-f]{2,32}\s\[/i;
/** What follows the descriptor: its checksum, the path restrictions and the first address. */
const RECORD_END =
  /^\)(?:#\w{8})?(?:nopathrestrictions|(\/[\d/*,]{0,200}\*))?([0-9a-z]{26,90})["'`]*$/i;

/** Replaces the `/**` of each key with the record's own paths, such as `/0/*,/1/*`. */
function applyRestrictions(descriptor: Descriptor, restrictions: string): Descriptor {
  const [receiveSteps = [], changeSteps, extraSteps] = restrictions
    .split(',')
    .map(path => (path.match(/\d{1,9}/g) ?? []).map(Number));
  if (extraSteps || (changeSteps && !differInOneStep(receiveSteps, changeSteps))) {
    throw new AppError('multipath_unsupported', 'path restrictions must be 2 paths of one form');
  }
  return replaceChainPaths(descriptor, ({ receivePath }) => {
    const commonSteps = receivePath.slice(0, -1);
    // A lone "/0/*" implies its change chain, as it does in a descriptor.
    const impliedSteps = receiveSteps.join() === '0' ? [1] : null;
    const steps = changeSteps ?? impliedSteps;
    return {
      receivePath: [...commonSteps, ...receiveSteps],
      changePath: steps && [...commonSteps, ...steps],
    };
  });
}

/** Reads a BIP-129 descriptor record. Its first address selects the reading of a bare `/*`. */
export function parseBsms(text: string): ExportedWallet[] {
  if (!VERSION_LINE.test(text)) {
    return [];
  }
  const record = removeMarkup(text);
  if (SIGNER_RECORD.test(record)) {
    throw new AppError('cosigner_only', "BSMS record is a signer's key record");
  }
  const [descriptorText] = findDescriptorTexts(record);
  if (descriptorText === undefined) {
    return [];
  }
  const descriptor = parsePastedDescriptor(descriptorText);
  const recordEnd = record.slice(record.lastIndexOf(')')).replace(/\s/g, '');
  const [, restrictions, firstAddress] = RECORD_END.exec(recordEnd) ?? [];
  if (firstAddress === undefined) {
    throw new AppError('export_incomplete', 'BSMS record must end in its first address');
  }
  const readings =
    restrictions !== undefined && descriptorText.includes('/**')
      ? [{ descriptor: applyRestrictions(descriptor, restrictions) }]
      : listPathReadings(descriptor);
  return selectByFirstAddress(readings, firstAddress);
}
