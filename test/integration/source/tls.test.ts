import {
  CHANGED_CERTIFICATE,
  EXPIRED_CERTIFICATE,
  PRIVATE_AUTHORITY_CERTIFICATE,
  RENEWED_CERTIFICATE,
  SELF_SIGNED_CERTIFICATE,
  TRUSTED_CERTIFICATE,
  WRONG_NAME_CERTIFICATE,
} from '../../../dev/fakes/certificates';
import { BALANCE_SATS, PLAIN_SOURCE, startSourceHarness } from './sourceHarness';

const TLS_SOURCE = { ...PLAIN_SOURCE, port: 51234, useTls: true };
const CONNECTED = { tipHeight: 800_000 };

it('continues without a review when a trusted certificate is renewed', async () => {
  const harness = await startSourceHarness(TRUSTED_CERTIFICATE);
  expect(await harness.testSource(TLS_SOURCE)).toMatchObject(CONNECTED);

  await harness.replaceCertificate(RENEWED_CERTIFICATE);

  expect(await harness.testSource(TLS_SOURCE)).toMatchObject(CONNECTED);
});

describe.each([
  ['self-signed', SELF_SIGNED_CERTIFICATE],
  ['from a private authority', PRIVATE_AUTHORITY_CERTIFICATE],
  ['for another name', WRONG_NAME_CERTIFICATE],
  ['expired', EXPIRED_CERTIFICATE],
])('a certificate that is %s', (_, certificate) => {
  it('is reported with its fingerprint before any request', async () => {
    const harness = await startSourceHarness(certificate);

    expect(await harness.testSource(TLS_SOURCE)).toMatchObject({
      code: 'certificate_untrusted',
      details: { fingerprint: certificate.sha256 },
    });
    expect(harness.server.requests).toEqual([]);
  });

  it('is accepted after approval', async () => {
    const harness = await startSourceHarness(certificate);

    await harness.services.source.approveCertificate(TLS_SOURCE, certificate.sha256.toUpperCase());

    expect(await harness.testSource(TLS_SOURCE)).toMatchObject(CONNECTED);
  });
});

it('does not extend an approval to another port', async () => {
  const harness = await startSourceHarness(SELF_SIGNED_CERTIFICATE);

  await harness.services.source.approveCertificate(TLS_SOURCE, SELF_SIGNED_CERTIFICATE.sha256);

  expect(await harness.testSource({ ...TLS_SOURCE, port: 50002 })).toMatchObject({
    code: 'certificate_untrusted',
  });
});

it('stops every sync before any request, and keeps the balance, when a pinned certificate changes', async () => {
  const harness = await startSourceHarness(SELF_SIGNED_CERTIFICATE);
  await harness.services.source.saveSource(TLS_SOURCE);
  await harness.services.source.approveCertificate(TLS_SOURCE, SELF_SIGNED_CERTIFICATE.sha256);
  await harness.addWallet();
  await harness.syncWallets();

  await harness.replaceCertificate(CHANGED_CERTIFICATE);
  await harness.syncWallets();
  const [wallet] = await harness.syncWallets();

  expect(wallet.syncError).toMatchObject({
    code: 'certificate_changed',
    details: {
      fingerprint: CHANGED_CERTIFICATE.sha256,
      previousFingerprint: SELF_SIGNED_CERTIFICATE.sha256,
    },
  });
  expect(wallet.pendingSats).toBe(BALANCE_SATS);
  expect(harness.server.requests).toEqual([]);
});

it('reports a change when a trusted certificate is replaced by a self-signed one', async () => {
  const harness = await startSourceHarness(TRUSTED_CERTIFICATE);
  await harness.testSource(TLS_SOURCE);

  await harness.replaceCertificate(SELF_SIGNED_CERTIFICATE);

  expect(await harness.testSource(TLS_SOURCE)).toMatchObject({ code: 'certificate_changed' });
});

it('accepts renewals once the user replaces a pin with the trust of the system', async () => {
  const harness = await startSourceHarness(TRUSTED_CERTIFICATE);
  await harness.services.source.approveCertificate(TLS_SOURCE, SELF_SIGNED_CERTIFICATE.sha256);
  expect(await harness.testSource(TLS_SOURCE)).toMatchObject({
    code: 'certificate_changed',
    details: { systemTrusted: 1 },
  });

  await harness.services.source.approveSystemTrust(TLS_SOURCE);
  await harness.replaceCertificate(RENEWED_CERTIFICATE);

  expect(await harness.testSource(TLS_SOURCE)).toMatchObject(CONNECTED);
});

it.each([
  ['electrum.test', CONNECTED],
  ['other.test', { code: 'certificate_untrusted' }],
])(
  'inside a tunnel, checks the certificate against the target %s',
  async (host, expectedOutcome) => {
    const harness = await startSourceHarness(TRUSTED_CERTIFICATE);
    const proxy = await harness.startProxy();

    const outcome = await harness.testSource({ ...TLS_SOURCE, host, proxy: proxy.endpoint });

    expect(outcome).toMatchObject(expectedOutcome);
  },
);

it('fails with tls_failed, and does not retry in plain text, on a plain port', async () => {
  const harness = await startSourceHarness();

  expect(await harness.testSource(TLS_SOURCE)).toMatchObject({ code: 'tls_failed' });
  expect(harness.dialledEndpoints).toHaveLength(1);
});

it('fails at the handshake step when plain TCP is sent to a TLS port', async () => {
  const harness = await startSourceHarness(TRUSTED_CERTIFICATE);

  expect(await harness.testSource(PLAIN_SOURCE)).toMatchObject({ details: { step: 'handshake' } });
});
