import { CBORTag, encodeCBOR } from '@levischuck/tiny-cbor';
import { assembleFrames } from '../../../../../../dev/cli/assembleFrames';
import { encodeCborAsUrFrames } from '../../../../../../dev/fakes/qrFrames';
import { EXPORTED_WALLETS } from '../../../../../../dev/fakes/sampleExports';
import { getErrorCode } from '../../../../../support/importOutcomes';

export const { segwit, nested, multisig } = EXPORTED_WALLETS;
const TAGS = {
  hdkey: 303,
  path: 304,
  coin: 305,
  output: 308,
  sh: 400,
  wsh: 401,
  wpkh: 404,
  sortedmulti: 407,
};

export function wrapInTags(names, value) {
  return names.reduceRight((item, name) => new CBORTag(TAGS[name], item), value);
}

export function encodeItem(type, item) {
  return encodeCborAsUrFrames(type, encodeCBOR(item));
}

export function getScanErrorCode(frames) {
  return getErrorCode(() => assembleFrames(frames));
}
