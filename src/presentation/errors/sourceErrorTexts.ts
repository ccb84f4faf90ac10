import type { ErrorDetails } from '../../core/domain/errors/AppError';
import type { SourceErrorCode } from '../../core/domain/errors/sourceErrorCodes';
import type { ErrorTexts } from './errorText';

const TRY_AGAIN = 'Try again, or choose another server.';
const CHECK_PROTOCOL =
  'Check the port, and whether it expects TLS or plain TCP. It must be an Electrum server’s port.';
const CHECK_ONION = 'Check the onion address, and that the node and its Tor service are running.';
const CLIENT_KEY_NEEDED = 'This onion service needs a client key. Add the key in your Tor app.';

/** By SOCKS5 reply code. Those from 0xf0 are Tor's extensions. */
const TUNNEL_ADVICE: Readonly<Record<string, string>> = {
  [0x02]: 'The proxy does not allow this address or port. Tor cannot reach a home network address.',
  [0x05]: 'The server refused the connection. Check the port.',
  [0xf0]: CHECK_ONION,
  [0xf2]: CHECK_ONION,
  [0xf4]: CLIENT_KEY_NEEDED,
  [0xf5]: CLIENT_KEY_NEEDED,
  [0xf6]: 'The onion address is not valid. Copy it again from the node.',
};

function selectAdvice({ step }: ErrorDetails): string {
  return step === 'handshake' ? CHECK_PROTOCOL : TRY_AGAIN;
}

export const SOURCE_ERROR_TEXTS: ErrorTexts<SourceErrorCode> = {
  source_missing: {
    message: 'No blockchain source is set.',
    advice: 'Choose a server to see balances and activity.',
  },
  host_missing: { message: 'Enter a host name or IP address.' },
  host_invalid: {
    message: 'This is not a host name or IP address. Check it for typos and spaces.',
  },
  onion_invalid: {
    message: 'This onion address is not valid. It needs 56 letters and digits before “.onion”.',
  },
  port_invalid: { message: 'Enter a port from 1 to 65535.' },
  host_not_own: {
    message: 'This is a public server, not your own. Choose one of the public modes to use it.',
  },
  proxy_required: ({ mode }) => ({
    message:
      mode === 'tor_public'
        ? 'Tor mode needs a proxy host and port.'
        : 'An onion address can only be reached through Tor.',
    advice: 'Set a Tor proxy. Nothing was sent.',
  }),
  proxy_is_onion: {
    message: 'The proxy cannot be an onion address. Enter that as the server’s host.',
  },
  connection_string_invalid: {
    message: 'This is not an Electrum server address.',
    advice: 'It should look like umbrel.local:50001:t or ssl://node.local:50002.',
  },
  fingerprint_invalid: { message: 'A SHA-256 fingerprint has 64 characters, 0–9 and A–F.' },
  proxy_unreachable: {
    message: 'Tor proxy unreachable',
    advice: 'Start Tor, and check the proxy’s host and port. Nothing was sent without Tor.',
  },
  proxy_login_required: {
    message: 'The proxy asks for a login.',
    advice: 'Use a Tor SOCKS5 proxy, which needs none.',
  },
  tunnel_failed: ({ replyCode }) => ({
    message: 'The proxy is running, but could not reach the server.',
    advice:
      TUNNEL_ADVICE[String(replyCode)] ??
      'Check the host and port, and that Tor has finished connecting. Tor cannot reach a home network address.',
  }),
  server_unreachable: {
    message: 'The server could not be reached.',
    advice: 'Check the host and port. For a node at home, be on its network or use Tor.',
  },
  tls_failed: {
    message: 'An encrypted connection could not be set up.',
    advice: 'This port may expect plain TCP. Check the protocol that the server lists for it.',
  },
  certificate_untrusted: {
    message: 'The server’s certificate needs your approval.',
    advice: 'Review it in the source settings. Nothing was sent.',
  },
  certificate_changed: {
    message: 'The server’s certificate has changed.',
    advice: 'Review it in the source settings. Nothing was sent.',
  },
  connection_closed: details => ({
    message: 'The server closed the connection.',
    advice: selectAdvice(details),
  }),
  request_timeout: details => ({
    message: 'The server did not answer in 15 seconds.',
    advice: selectAdvice(details),
  }),
  protocol_unsupported: {
    message: 'The server does not support Electrum protocol 1.4.',
    advice: 'Choose another server.',
  },
  server_busy: {
    message: 'The server is too busy, or is limiting requests.',
    advice: 'Wait a few minutes and sync again, or choose another server.',
  },
  server_indexing: {
    message: 'The server is still building its index.',
    advice: 'A new node can take a day or more. Try again when it has finished.',
  },
  server_error: { message: 'The server refused a request.', advice: TRY_AGAIN },
  response_malformed: details => ({
    message: 'The server sent an answer that could not be read.',
    advice: selectAdvice(details),
  }),
  response_too_large: {
    message: 'An answer is too large for the server to send or for Satglass to read.',
    advice: 'Choose another server. One message can be at most 16 MiB.',
  },
  history_too_large: {
    message: 'An address has more history than this server allows.',
    advice: 'Choose another server. Fulcrum and ElectrumX allow the most.',
  },
  subscription_refused: {
    message: 'The server will not watch any more addresses.',
    advice: TRY_AGAIN,
  },
  transaction_not_found: {
    message: 'The server could not find a transaction.',
    advice: 'It may have just been replaced. Sync again, or choose another server.',
  },
  cancelled: { message: 'The connection was stopped.', advice: 'Try again.' },
};
