import type { ImportErrorCode } from '../../core/domain/errors/importErrorCodes';
import type { ErrorTexts } from './errorText';

const COPY_AGAIN = 'Copy the whole export from your wallet again, without editing it.';
const EXPORT_PUBLIC_KEY = 'Export your wallet’s descriptor or extended public key (xpub) instead.';
const EXPORT_WHOLE_MULTISIG =
  'Export the whole wallet’s descriptor or setup file from the app that coordinates it.';
const SUPPORTED_WALLETS =
  'Satglass watches single-signature wallets and standard multisig. Use the app that made this wallet to watch it.';

export const IMPORT_ERROR_TEXTS: ErrorTexts<ImportErrorCode> = {
  secret_rejected: {
    message: 'This looks like a secret key or recovery phrase. The app never accepts these.',
    advice:
      'It was cleared and nothing was saved. Export the public key from your signing wallet instead.',
  },
  import_empty: { message: 'Paste or scan a descriptor or an extended public key.' },
  import_too_large: {
    message: 'This is too large for a wallet export. The limit is 256 KiB.',
    advice: EXPORT_PUBLIC_KEY,
  },
  import_too_nested: {
    message: 'This text is nested too deeply to be a wallet export.',
    advice: EXPORT_PUBLIC_KEY,
  },
  import_unrecognized: {
    message: 'No descriptor or extended public key was found in this.',
    advice: 'Look for text that starts with xpub, ypub, zpub, wpkh( or wsh( in your wallet.',
  },
  export_incomplete: {
    message: 'This export is cut off, or a part of it is missing or damaged.',
    advice: COPY_AGAIN,
  },
  export_encrypted: {
    message: 'This is an encrypted wallet file. Satglass never asks for its password.',
    advice: EXPORT_PUBLIC_KEY,
  },
  key_invalid: {
    message: 'A public key here is mistyped or incomplete.',
    advice: 'Copy it again. It has 111 characters, and upper and lower case matter.',
  },
  key_path_invalid: {
    message: 'A key’s fingerprint or derivation path is not valid.',
    advice: COPY_AGAIN,
  },
  descriptor_invalid: {
    message: 'This descriptor is cut off or not written correctly.',
    advice: COPY_AGAIN,
  },
  checksum_mismatch: {
    message: 'The checksum after the # does not match this descriptor.',
    advice: `A character was changed or lost. ${COPY_AGAIN}`,
  },
  threshold_invalid: ({ keyCount }) => ({
    message: `The number of required signatures must be from 1 to the number of keys, ${keyCount}.`,
    advice: COPY_AGAIN,
  }),
  key_count_mismatch: ({ expectedCount, keyCount }) => ({
    message: `This multisig should have ${expectedCount} keys, but the export has ${keyCount}.`,
    advice: COPY_AGAIN,
  }),
  too_many_keys: ({ keyCount, maxKeyCount }) => ({
    message: `This multisig has ${keyCount} keys. The limit for its script type is ${maxKeyCount}.`,
    advice: COPY_AGAIN,
  }),
  mixed_networks: {
    message: 'This export mixes mainnet and testnet.',
    advice: 'Check that every signer is set to the same network, then export it again.',
  },
  first_address_mismatch: {
    message: 'The first address in this export does not match its keys.',
    advice: 'The export may have been altered. Export it again, and do not use its addresses.',
  },
  script_type_mismatch: {
    message: 'This export has no wallet of the script type that you chose.',
    advice: 'It states its own script type. Let Satglass detect it.',
  },
  cosigner_only: {
    message: 'This is one cosigner’s key of a multisig, not a whole wallet.',
    advice: EXPORT_WHOLE_MULTISIG,
  },
  multisig_policy_missing: {
    message: 'This has several keys, but does not say how they form a wallet.',
    advice:
      'For a multisig, export its descriptor or setup file. For separate wallets, add one key at a time.',
  },
  address_unsupported: {
    message: 'This is a single address, not a wallet.',
    advice: EXPORT_PUBLIC_KEY,
  },
  single_key_unsupported: {
    message: 'This has a single public key, which gives one address and not a whole wallet.',
    advice: EXPORT_PUBLIC_KEY,
  },
  hardened_step_unsupported: {
    message:
      'This path has a hardened step after the public key, so its addresses cannot be found.',
    advice: 'Export the account’s own extended public key or descriptor instead.',
  },
  multipath_unsupported: {
    message: 'This wallet’s paths are not one receive chain and one change chain.',
    advice: 'Export a descriptor with at most two paths, such as /<0;1>/*.',
  },
  miniscript_unsupported: {
    message: 'This is a miniscript wallet, which Satglass cannot watch.',
    advice: SUPPORTED_WALLETS,
  },
  script_tree_unsupported: {
    message: 'This is a taproot wallet with a script tree, which Satglass cannot watch.',
    advice: SUPPORTED_WALLETS,
  },
  musig_unsupported: {
    message: 'This is a MuSig2 wallet, which Satglass cannot watch.',
    advice: SUPPORTED_WALLETS,
  },
  script_unsupported: ({ script }) => ({
    message: `Satglass cannot watch ${script} descriptors.`,
    advice: 'Export a wpkh(), tr(), sh(wpkh()), pkh() or wsh(sortedmulti()) descriptor instead.',
  }),
  coin_unsupported: {
    message: 'This key belongs to an account of another coin.',
    advice: 'Choose a Bitcoin account in your wallet and export that.',
  },
  psbt_unsupported: {
    message: 'This is a transaction to sign (a PSBT). Satglass never signs or sends.',
    advice: EXPORT_PUBLIC_KEY,
  },
  transaction_unsupported: {
    message: 'This is a transaction, not a wallet.',
    advice: EXPORT_PUBLIC_KEY,
  },
  qr_invalid: {
    message: 'This QR code’s content is damaged.',
    advice: 'Show the code again and scan it from the start, or paste the export as text.',
  },
  qr_incomplete: {
    message: 'This is only part of an animated QR code.',
    advice: 'Scan it with the camera, and hold still until every part is read.',
  },
  qr_too_many_parts: ({ maxPartCount }) => ({
    message: `This animated QR code has more than the limit of ${maxPartCount} parts.`,
    advice: 'Choose a higher QR density on your device, or paste the export as text.',
  }),
  qr_unsupported: {
    message: 'This kind of QR code holds no wallet that Satglass can read.',
    advice: 'Choose the export for Sparrow or for a generic wallet on your device.',
  },
  address_invalid: {
    message: 'This is not a valid Bitcoin address.',
    advice: 'Check it for a missing or mistyped character.',
  },
};
