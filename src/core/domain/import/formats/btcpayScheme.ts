import { buildMultisigDescriptor } from '../../descriptor/buildDescriptor';
import type { MultisigWrapper, SingleKeyScriptType } from '../../descriptor/types';
import { AppError } from '../../errors/AppError';
import { buildSingleKeyWallets, parseAccountKey } from '../accountKey';
import type { ExportedWallet } from '../exportedWallet';

const MULTISIG_SCHEME = /(?:^|[ "])(\d{1,3})-of((?:-[xt]pub\w+)+)(-[^\s"]*)?/m;
/** A key with no option is left out: that it means P2WPKH to BTCPay cannot be seen in the text. */
const SINGLE_KEY_SCHEME = /(?:^|[ "])([xt]pub\w+)-\[(\w+)\]/m;
const KEEP_ORDER_OPTION = '-[keeporder]';

const SCRIPT_TYPES_BY_OPTION = new Map<string, SingleKeyScriptType>([
  ['legacy', 'p2pkh'],
  ['p2sh', 'p2sh-p2wpkh'],
  ['taproot', 'p2tr'],
]);
const WRAPPERS_BY_OPTIONS = new Map<string, MultisigWrapper>([
  ['', 'wsh'],
  ['-[p2sh]', 'sh-wsh'],
  ['-[legacy]', 'sh'],
]);

function parseMultisigScheme(text: string): ExportedWallet[] {
  const [, threshold, keysText, options = ''] = MULTISIG_SCHEME.exec(text) ?? [];
  if (keysText === undefined) {
    return [];
  }
  const wrapper = WRAPPERS_BY_OPTIONS.get(options.replace(KEEP_ORDER_OPTION, ''));
  if (wrapper === undefined) {
    throw new AppError('export_incomplete', 'multisig option must be p2sh, legacy or keeporder');
  }
  const descriptor = buildMultisigDescriptor(
    { wrapper, threshold: Number(threshold), isSorted: !options.includes(KEEP_ORDER_OPTION) },
    keysText
      .split('-')
      .slice(1)
      .map(key => parseAccountKey({ key })),
  );
  return [{ descriptor }];
}

/** Reads BTCPay Server's derivation scheme, such as `xpub…-[p2sh]` or `2-of-xpub…-xpub…`. */
export function parseBtcpayScheme(text: string): ExportedWallet[] {
  const [, key = '', option = ''] = SINGLE_KEY_SCHEME.exec(text) ?? [];
  const scriptType = SCRIPT_TYPES_BY_OPTION.get(option);
  return scriptType
    ? buildSingleKeyWallets(parseAccountKey({ key }), [scriptType])
    : parseMultisigScheme(text);
}
