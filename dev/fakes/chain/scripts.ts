import { address as addressCodec, opcodes, payments, script as scriptCodec } from 'bitcoinjs-lib';
import { computeSha256 } from './hashes';

const P2SH_VERSIONS = [0x05, 0xc4];

/** Returns the scriptPubKey, in hexadecimal, of an address of any network. */
export function decodeAddress(address: string): string {
  return Buffer.from(
    /^(bc|tb|bcrt)1/i.test(address) ? decodeBech32(address) : decodeBase58(address),
  ).toString('hex');
}

/** Returns a P2WPKH script that depends only on `seed` and has no known key. */
export function createForeignScript(seed: string): string {
  return `0014${computeSha256(seed).toString('hex', 0, 20)}`;
}

function decodeBech32(address: string): Uint8Array {
  const { version, data } = addressCodec.fromBech32(address);
  return scriptCodec.compile([version === 0 ? opcodes.OP_0 : opcodes.OP_1 + version - 1, data]);
}

function decodeBase58(address: string): Uint8Array {
  const { version, hash } = addressCodec.fromBase58Check(address);
  const { output } = (P2SH_VERSIONS.includes(version) ? payments.p2sh : payments.p2pkh)({ hash });
  if (output === undefined) {
    throw new Error(`address ${address} has no scriptPubKey`);
  }
  return output;
}
