import {
  EXPORTED_WALLETS,
  listAccountKeys,
  SAMPLE_EXPORTS,
  type SampleExport,
} from '../../../../../dev/fakes/sampleExports';
import { parseWalletExport } from '../../../../../src/core/domain/import/parseWalletExport';
import { replaceKeyVersion } from '../../../../support/referenceDerivation';

export const { segwit, taproot, multisig } = EXPORTED_WALLETS;
export const [A, B, C] = listAccountKeys(multisig).map(key => key.xpub);
export const SAMPLES = Object.entries<SampleExport>(SAMPLE_EXPORTS);

export const SEGWIT_ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';
export const NESTED_ADDRESS = '3GtVZYzsKF6Feikdjd4bDyPdAiyeHANY9b';
export const LEGACY_ADDRESS = '1JaUQDVNRdhfNsVncGkXedaPSM5Gc54Hso';
/** The master public key of BIP-32 test vector 1. */
export const MASTER_XPUB =
  'xpub661MyMwAqRbcFtXgS5sYJABqqG9YLmC4Q1Rdap9gSE8NqtwybGhePY2gZ29ESFjqJoCu1Rupje8YtGqsefD265TMg7usUDFdp6W1EGMcet8';
const VERSIONS = {
  ypub: 0x049d7cb2,
  Ypub: 0x0295b43f,
  Zpub: 0x02aa7ed3,
  tpub: 0x043587cf,
  upub: 0x044a5262,
  vpub: 0x045f1cf6,
  Upub: 0x024289ef,
  Vpub: 0x02575483,
};

export function replaceKeyPrefix(key, prefix) {
  return replaceKeyVersion(key, VERSIONS[prefix]);
}

export function getOnlyCandidate(text, options?) {
  const { candidates } = parseWalletExport(text, options);
  expect(candidates).toHaveLength(1);
  return candidates[0];
}

export function listScriptTypes(text, options?) {
  return parseWalletExport(text, options).candidates.map(({ descriptor }) => descriptor.scriptType);
}
