import type { SourceConfig } from '../../../src/core/domain/source/types';
import { CHANGED_CERTIFICATE } from '../../fakes/certificates';
import { TEST_VECTOR_PHRASE } from '../../fakes/secretVectors';
import {
  OWN_SOURCE,
  PROXY_ENDPOINT,
  PUBLIC_SERVER_HOST,
  TLS_PORT,
} from '../../preview/sampleEndpoints';
import type { PhoneDriver } from '../harness/PhoneDriver';
import type { Scene, SetupContext } from '../harness/Scene';

const ONION_HOST = 'k3v7mq2xw5rj6tzp4ynb2hdc7fgl5sua3eoi6xq2wm7rv4kj5tznpyad.onion';
const OWN_TLS_SOURCE: SourceConfig = { ...OWN_SOURCE, port: TLS_PORT, useTls: true };
const TOR_SOURCE: SourceConfig = {
  ...OWN_SOURCE,
  mode: 'tor_public',
  host: ONION_HOST,
  proxy: PROXY_ENDPOINT,
};

function saveSource(config: SourceConfig): (context: SetupContext) => Promise<void> {
  return ({ services }) => services.source.saveSource(config);
}

function openSettings(phone: PhoneDriver): Promise<void> {
  return phone.tap(/^(Your own server|Public server (through Tor|directly))$/);
}

async function testSource(phone: PhoneDriver, expectedText: string | RegExp): Promise<void> {
  await openSettings(phone);
  await phone.tap('Test');
  await phone.waitForText(expectedText);
}

export const scenes: Scene[] = [
  {
    name: 'source-onboarding',
    startingState: 'fresh_install',
    isMain: true,
    async runSteps(phone) {
      await phone.tap('Continue');
      await phone.saveScreenshots('empty');
      await phone.tap('Save');
    },
  },
  {
    name: 'source-missing',
    startingState: 'fresh_install',
    runSteps: phone => phone.tap('Continue', 'Set up later'),
  },
  {
    name: 'source-own',
    startingState: 'no_wallets',
    async runSteps(phone) {
      await testSource(phone, 'Tip height');
      await phone.saveScreenshots('tested');
      await phone.tap('How to connect your node');
      await phone.saveScreenshots('help');
      await phone.tap('Got it', 'TLS', 'Back');
    },
  },
  {
    name: 'source-tor',
    startingState: 'no_wallets',
    isMain: true,
    setUp: saveSource(TOR_SOURCE),
    async runSteps(phone) {
      await phone.saveScreenshots('home');
      await openSettings(phone);
      await phone.saveScreenshots('form');
      await phone.tap('Public servers');
      await phone.saveScreenshots('suggestions');
      await phone.tap('Cancel', 'Test');
      await phone.waitForText('Connected through Tor');
    },
  },
  {
    name: 'source-direct-offline',
    startingState: 'no_wallets',
    switches: { isOnline: false },
    setUp: saveSource({ ...OWN_SOURCE, mode: 'direct_public', host: PUBLIC_SERVER_HOST }),
    runSteps: openSettings,
  },
  {
    name: 'source-proxy-stopped',
    startingState: 'no_wallets',
    async setUp({ services, session }) {
      await services.source.saveSource(TOR_SOURCE);
      await session.network.setProxyRunning(false);
    },
    runSteps: phone => testSource(phone, 'Tor proxy unreachable'),
  },
  {
    name: 'source-server-closed',
    startingState: 'no_wallets',
    async setUp({ services, session }) {
      await services.source.saveSource(TOR_SOURCE);
      session.network.server.interceptRequest = () => ({ action: 'disconnect' });
    },
    runSteps: phone => testSource(phone, 'The server closed the connection.'),
  },
  {
    name: 'source-connecting',
    startingState: 'no_wallets',
    async setUp({ session }) {
      session.network.server.interceptRequest = () => ({ action: 'stall' });
    },
    runSteps: phone => testSource(phone, 'Connecting…'),
  },
  {
    name: 'source-stale-tip',
    async setUp({ chain }) {
      chain.mineBlock({ time: Math.floor(Date.now() / 1000) - 9 * 3600 });
    },
    async runSteps(phone) {
      await phone.saveScreenshots('home');
      await testSource(phone, /Its latest block/);
    },
  },
  {
    name: 'source-paste',
    startingState: 'no_wallets',
    async runSteps(phone) {
      await openSettings(phone);
      await phone.setClipboardText('https://umbrel.local/apps');
      await phone.tap('Paste');
      await phone.saveScreenshots('invalid');
      await phone.fillField(/^Host$/, TEST_VECTOR_PHRASE);
      await phone.saveScreenshots('secret');
      await phone.fillField(/^Host$/, `${ONION_HOST}:50001:t`);
    },
  },
  {
    name: 'source-certificate',
    startingState: 'no_wallets',
    isMain: true,
    setUp: saveSource(OWN_TLS_SOURCE),
    runSteps: phone => testSource(phone, 'Trust this certificate?'),
  },
  {
    name: 'source-changed-certificate',
    async setUp({ services }) {
      await services.source.approveCertificate(OWN_TLS_SOURCE, CHANGED_CERTIFICATE.sha256);
      await services.source.saveSource(OWN_TLS_SOURCE);
    },
    async runSteps(phone) {
      await phone.saveScreenshots('home');
      await openSettings(phone);
      await phone.saveScreenshots('notice');
      await phone.tap('Review certificate');
    },
  },
];
