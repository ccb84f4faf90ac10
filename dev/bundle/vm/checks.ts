/** Runs on the Hermes VM. Throws at the first result that differs from its sample's. */
import '../../../src/polyfills';
import { deriveAddressAtIndex } from '../../../src/core/domain/descriptor/deriveAddress';
import { detectSecret } from '../../../src/core/domain/import/detectSecret';
import { parseWalletExport } from '../../../src/core/domain/import/parseWalletExport';
import {
  decodeTransaction,
  verifyTransaction,
} from '../../../src/core/domain/transaction/decodeTransaction';
import { assembleFrames } from '../../cli/assembleFrames';
import * as samples from './samples';

const ENGLISH_PHRASE = `${'abandon '.repeat(11)}about`;
/** In NFC, as keyboards produce it. The BIP-39 list is in NFKD. */
const JAPANESE_PHRASE = `${'あいこくしん\u3000'.repeat(11)}あおぞら`.normalize('NFC');
/** The master key of BIP-32 test vector 1. */
const XPRV =
  'xprv9s21ZrQH143K3QTDL4LXw2F7HEK3wJUD2nW2nRk4stbPy6cq3jPPqjiChkVvvNKmPGJxWUtg6LnF5kejMRNNU3TGtRBeJgk33yuGBxrMPHi';

function assertEqual(name: string, actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (actualJson !== expectedJson) {
    throw new Error(`${name}: expected ${expectedJson}, received ${actualJson}`);
  }
  console.log(`ok: ${name}`);
}

function importWallets(text: string): { name: string | null; firstAddress: string }[] {
  return parseWalletExport(text).candidates.map(({ name, descriptor }) => ({
    name,
    firstAddress: deriveAddressAtIndex(descriptor, 'receive', 0).address,
  }));
}

assertEqual('imports a zpub', importWallets(samples.BIP84_ZPUB), [
  { name: null, firstAddress: samples.BIP84_FIRST_ADDRESS },
]);
assertEqual('imports a taproot descriptor', importWallets(samples.BIP86_DESCRIPTOR), [
  { name: null, firstAddress: samples.BIP86_FIRST_ADDRESS },
]);
assertEqual('imports UR frames', importWallets(assembleFrames(samples.UR_FRAMES) ?? ''), [
  { name: samples.WALLET_NAME, firstAddress: samples.BIP84_FIRST_ADDRESS },
]);
assertEqual('imports BBQr frames', importWallets(assembleFrames(samples.BBQR_FRAMES) ?? ''), [
  { name: samples.WALLET_NAME, firstAddress: samples.BIP84_FIRST_ADDRESS },
]);

assertEqual('detects an English phrase', detectSecret(ENGLISH_PHRASE, 'free_text'), true);
assertEqual('detects a Japanese phrase', detectSecret(JAPANESE_PHRASE, 'free_text'), true);
assertEqual('detects an xprv', detectSecret(XPRV, 'free_text'), true);
assertEqual('finds no secret in a label', detectSecret(samples.WALLET_NAME, 'free_text'), false);

const { txid, rawHex, vsize, outputValuesSats } = samples.TRANSACTION;
const transaction = verifyTransaction(txid, decodeTransaction(rawHex));
assertEqual(
  'decodes a transaction',
  [transaction.vsize, transaction.outputs.map(output => output.valueSats)],
  [vsize, outputValuesSats],
);
