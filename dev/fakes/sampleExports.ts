import { computeChecksum } from '../../src/core/domain/descriptor/checksum';
import { SampleWallet } from './SampleWallet';

export interface SampleExport {
  readonly text: string;
  /** The wallets that the export holds, in the order in which the app offers them. */
  readonly wallets: readonly SampleWallet[];
  /** The name that the export gives its wallet. */
  readonly name?: string;
}

export const EXPORTED_WALLETS = {
  segwit: new SampleWallet('Exported', { scriptType: 'p2wpkh' }),
  taproot: new SampleWallet('Exported', { scriptType: 'p2tr' }),
  nested: new SampleWallet('Exported', { scriptType: 'p2sh-p2wpkh' }),
  legacy: new SampleWallet('Exported', { scriptType: 'p2pkh' }),
  multisig: new SampleWallet('Exported', { scriptType: 'multi' }),
} as const;
const { segwit, taproot, nested, legacy, multisig } = EXPORTED_WALLETS;

interface AccountKey {
  readonly fingerprint: string;
  /** Such as `m/84'/0'/0'`. */
  readonly path: string;
  readonly xpub: string;
}

export function listAccountKeys(wallet: SampleWallet): AccountKey[] {
  return Array.from(
    wallet.descriptor.matchAll(/\[(\w{8})([^\]]*)\](\w+)/g),
    ([, fingerprint = '', path = '', xpub = '']) => ({
      fingerprint,
      path: `m${path.replaceAll('h', "'")}`,
      xpub,
    }),
  );
}

export function appendChecksum(descriptor: string): string {
  return `${descriptor}#${computeChecksum(descriptor)}`;
}

/** Returns the wallet's descriptor with `suffix` after each key, and a checksum. */
export function formatWithSuffix(wallet: SampleWallet, suffix: string): string {
  return appendChecksum(wallet.descriptor.replaceAll('/<0;1>/*', suffix));
}

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

function buildCoreEntries(wallet: SampleWallet): object[] {
  return [0, 1].map(chain => ({
    desc: formatWithSuffix(wallet, `/${chain}/*`),
    timestamp: 1700000000,
    active: true,
    internal: chain === 1,
    range: [0, 999],
    next: 3,
    next_index: 3,
  }));
}

function buildColdcardSection(wallet: SampleWallet): object {
  const [key] = listAccountKeys(wallet);
  const isMultisig = wallet.scriptType === 'multi';
  return {
    name: isMultisig ? 'p2wsh' : wallet.scriptType,
    xfp: '0A1B2C3D',
    deriv: key?.path,
    xpub: key?.xpub,
    desc: isMultisig
      ? `wsh(sortedmulti(M,${key?.xpub}/0/*,...))`
      : appendChecksum(wallet.descriptor),
    first: isMultisig ? undefined : wallet.getAddress('receive', 0),
  };
}

function listSummaryLines(wallet: SampleWallet): string[] {
  const path = listAccountKeys(wallet)[0]?.path;
  return [
    `${path} => ${wallet.bareKey}`,
    `${path} => ${wallet.extendedKey}   ##SLIP-132##`,
    ...[0, 1].map(index => `${path}/0/${index} => ${wallet.getAddress('receive', index)}`),
  ];
}

const FINGERPRINT = '5E1F00D5';
const MULTISIG_NAME = 'Family vault';
const multisigKeys = listAccountKeys(multisig);
const multisigSetupText = [
  `# Coldcard Multisig setup file (created on ${FINGERPRINT})`,
  '#',
  `Name: ${MULTISIG_NAME}`,
  'Policy: 2 of 3',
  "Derivation: m/48'/0'/0'/2'",
  'Format: P2WSH',
  '',
  ...multisigKeys.map(({ fingerprint, xpub }) => `${fingerprint.toUpperCase()}: ${xpub}`),
].join('\n');

/** Exports in each wallet's own layout, of keys whose private keys nobody has. */
export const SAMPLE_EXPORTS = {
  zpub: { text: segwit.extendedKey, wallets: [segwit] },
  ypub: { text: nested.extendedKey, wallets: [nested] },
  keyWithOrigin: { text: `[${FINGERPRINT}/86h/0h/0h]${taproot.bareKey}`, wallets: [taproot] },
  trezorSuite: { text: appendChecksum(taproot.descriptor), wallets: [taproot] },
  descriptorPair: {
    text: `Receive: ${formatWithSuffix(nested, '/0/*')}\nChange: ${formatWithSuffix(nested, '/1/*')}`,
    wallets: [nested],
  },
  sparrow: {
    text: [
      '# Receive and change descriptor:',
      appendChecksum(multisig.descriptor),
      '',
      '# Receive descriptor:',
      formatWithSuffix(multisig, '/0/*'),
      '',
      '# Change descriptor:',
      formatWithSuffix(multisig, '/1/*'),
    ].join('\n'),
    wallets: [multisig],
  },
  bitcoinCore: {
    text: formatJson({
      wallet_name: 'Node wallet',
      descriptors: [legacy, nested, taproot, segwit].flatMap(buildCoreEntries),
    }),
    wallets: [segwit, taproot, nested, legacy],
    name: 'Node wallet',
  },
  importDescriptorsCommand: {
    text: `# Bitcoin Core Wallet Import File\n\nimportdescriptors '${JSON.stringify(buildCoreEntries(segwit))}'`,
    wallets: [segwit],
  },
  coldcardJson: {
    text: formatJson({
      chain: 'BTC',
      xfp: FINGERPRINT,
      account: 0,
      xpub: new SampleWallet('Master').bareKey,
      bip44: buildColdcardSection(legacy),
      bip49: buildColdcardSection(nested),
      bip84: buildColdcardSection(segwit),
      bip48_2: buildColdcardSection(multisig),
    }),
    wallets: [segwit, nested, legacy],
  },
  coldcardMultisig: {
    text: multisigSetupText,
    wallets: [multisig],
    name: MULTISIG_NAME,
  },
  coldcardSummary: {
    text: [
      '# Coldcard Wallet Summary File',
      `## For wallet with master key fingerprint: ${FINGERPRINT}`,
      new SampleWallet('Master').bareKey,
      ...[nested, segwit].flatMap(listSummaryLines),
      '# Your Multisig Wallets',
      multisigSetupText,
      '---',
    ].join('\n'),
    wallets: [segwit, nested, multisig],
  },
  passportForEnvoy: {
    text: formatJson({
      acct_name: 'Primary',
      acct_num: 0,
      bip84: { derivation: "m/84'/0'/0'", xfp: 1234, xpub: segwit.bareKey },
      bip86: { derivation: "m/86'/0'/0'", xfp: 1234, xpub: taproot.bareKey },
    }),
    wallets: [segwit, taproot],
    name: 'Primary',
  },
  walletPolicy: {
    text: formatJson({
      name: MULTISIG_NAME,
      descriptor_template: 'wsh(sortedmulti(2,@0/**,@1/**,@2/**))',
      keys_info: multisigKeys.map(
        ({ fingerprint, path, xpub }) => `[${fingerprint}${path.slice(1)}]${xpub}`,
      ),
    }),
    wallets: [multisig],
    name: MULTISIG_NAME,
  },
  btcpay: {
    text: ['2-of', ...multisigKeys.map(({ xpub }) => xpub)].join('-'),
    wallets: [multisig],
  },
  coldcardDescriptor: {
    text: formatWithSuffix(multisig, '/0/*')
      .replace('sortedmulti(', 'sortedmulti(\n\t# 2 of 3 (any 2 from 3)\n\t')
      .replaceAll(',', ',\n\t')
      .replace('))', '\n))'),
    wallets: [multisig],
  },
  ledgerLive: {
    text: formatJson({
      xpub: segwit.bareKey,
      index: 0,
      freshAddressPath: "84'/0'/0'/0/5",
      id: `js:2:bitcoin:${segwit.bareKey}:native_segwit`,
      blockHeight: 800000,
    }),
    wallets: [segwit],
  },
  electrum: {
    text: formatJson({
      keystore: {
        type: 'hardware',
        label: 'Signer',
        derivation: "m/49'/0'/0'",
        root_fingerprint: FINGERPRINT.toLowerCase(),
        xpub: nested.extendedKey,
        xprv: null,
      },
      seed_version: 17,
      use_encryption: false,
      wallet_type: 'standard',
    }),
    wallets: [nested],
    name: 'Signer',
  },
  wasabi: {
    text: formatJson({
      ColdCardFirmwareVersion: '5.4.0',
      MasterFingerprint: FINGERPRINT,
      ExtPubKey: segwit.bareKey,
    }),
    wallets: [segwit],
  },
  specterDesktop: {
    text: formatJson({
      label: MULTISIG_NAME,
      blockheight: 800000,
      descriptor: formatWithSuffix(multisig, '/0/*'),
      devices: [{ type: 'other', label: 'Signer' }],
    }),
    wallets: [multisig],
    name: MULTISIG_NAME,
  },
  specterDiy: {
    text: `addwallet ${MULTISIG_NAME}&${multisig.descriptor.replaceAll('/<0;1>/*', '')}`,
    wallets: [multisig],
    name: MULTISIG_NAME,
  },
  caravan: {
    text: formatJson({
      name: MULTISIG_NAME,
      addressType: 'P2WSH',
      network: 'mainnet',
      quorum: { requiredSigners: 2, totalSigners: 3 },
      extendedPublicKeys: multisigKeys.map(({ fingerprint, path, xpub }, keyIndex) => ({
        name: `Key ${keyIndex + 1}`,
        bip32Path: path,
        xpub,
        xfp: fingerprint,
      })),
      startingAddressIndex: 0,
    }),
    wallets: [multisig],
    name: MULTISIG_NAME,
  },
  bsms: {
    text: [
      'BSMS 1.0',
      formatWithSuffix(multisig, '/**'),
      '/0/*,/1/*',
      multisig.getAddress('receive', 0),
    ].join('\n'),
    wallets: [multisig],
  },
  nunchukBsms: {
    text: [
      'BSMS 1.0',
      formatWithSuffix(multisig, '/*'),
      'No path restrictions',
      multisig.getAddress('receive', 0),
    ].join('\n'),
    wallets: [multisig],
  },
} as const satisfies Record<string, SampleExport>;
