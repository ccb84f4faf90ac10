import type { Network } from '../descriptor/types';
import { isOnionHost, normalizeHost } from './endpoint';
import type { Endpoint, SourceMode } from './types';

export interface SuggestedServer extends Endpoint {
  readonly name: string;
  readonly useTls: boolean;
  readonly network: Network;
}

const SUGGESTED_SERVERS: readonly SuggestedServer[] = [
  {
    name: 'Blockstream',
    host: 'electrum.blockstream.info',
    port: 50002,
    useTls: true,
    network: 'mainnet',
  },
  { name: 'ACINQ', host: 'electrum.acinq.co', port: 50002, useTls: true, network: 'mainnet' },
  {
    name: 'DIY Nodes',
    host: 'electrum.diynodes.com',
    port: 50022,
    useTls: true,
    network: 'mainnet',
  },
  {
    name: 'Onion service',
    host: 'explorerzydxu5ecjrkwceayqybizmpjjznk5izmitf2modhcusuqlid.onion',
    port: 110,
    useTls: false,
    network: 'mainnet',
  },
  { name: 'Testnet4', host: 'mempool.space', port: 40002, useTls: true, network: 'testnet' },
];

/** The servers that Electrum, Sparrow and BlueWallet list. Each entry includes its subdomains. */
const PUBLIC_DOMAINS: readonly string[] = [
  '2140.dev',
  'acinq.co',
  'aranguren.org',
  'bitaroo.net',
  'bitcoin.lu.ke',
  'blockstream.info',
  'bluewallet.io',
  'c3-soft.com',
  'diynodes.com',
  'emzy.de',
  'foundation.xyz',
  'mempool.space',
  'qtornado.com',
  'sethforprivacy.com',
  '22mgr2fndslabzvx4sj7ialugn2jv3cfqjb3dnj67a6vnrkp7g4l37ad.onion',
  'bejqtnc64qttdempkczylydg7l3ordwugbdar7yqbndck53ukx7wnwad.onion',
  'explorerzydxu5ecjrkwceayqybizmpjjznk5izmitf2modhcusuqlid.onion',
  'kittycp2gatrqhlwpmbczk5rblw62enrpo2rzwtkfrrr27hq435d4vid.onion',
  'wsw6tua3xl24gsmi264zaep6seppjyrkyucpsmuxnjzyt3f3j6swshad.onion',
];

export function listSuggestedServers(mode: SourceMode): SuggestedServer[] {
  if (mode === 'own') {
    return [];
  }
  return SUGGESTED_SERVERS.filter(server => mode === 'tor_public' || !isOnionHost(server.host));
}

export function isWellKnownPublicHost(host: string): boolean {
  const dottedHost = `.${normalizeHost(host)}`;
  return PUBLIC_DOMAINS.some(domain => dottedHost.endsWith(`.${domain}`));
}
