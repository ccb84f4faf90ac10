import { classifyServerError } from '../../../../../src/core/infrastructure/electrum/electrumErrors';

// prettier-ignore
const DOCUMENTED_ERRORS = [
  ['ElectrumX', 10001, 'history too large', 'history_too_large'],
  ['ElectrumX', -32600, 'response too large (over 8,100,000 bytes', 'response_too_large'],
  ['ElectrumX', -102, 'server busy - request timed out', 'server_busy'],
  ['ElectrumX', -101, 'excessive resource usage', 'server_busy'],
  ['ElectrumX', 1, 'chaintip moved too many times', 'server_busy'],
  ['ElectrumX', 1, 'unsupported protocol version: 1.4', 'protocol_unsupported'],
  ['ElectrumX', 2, "daemon error: DaemonError({'code': -5})", 'transaction_not_found'],
  ['Fulcrum', 4, 'History too large (limit: 125000)', 'history_too_large'],
  ['Fulcrum', 4, 'Subscription limit reached', 'subscription_refused'],
  ['Fulcrum', -32603, 'Batch request timed out', 'server_busy'],
  ['romanz', 1, '>200 index entries, query may take too long', 'history_too_large'],
  ['romanz', -32603, 'unavailable index', 'server_indexing'],
  ['romanz', 2, 'No such mempool or blockchain transaction.', 'transaction_not_found'],
  ['Blockstream', 1, 'Too many history entries', 'history_too_large'],
  ['Blockstream', 1, 'Scripthash history too large to scan', 'history_too_large'],
  ['Blockstream', 1, 'Too many unspent outputs', 'history_too_large'],
  ['Blockstream', 1, 'response line exceeds max_response_bytes', 'response_too_large'],
  ['Blockstream', 2, 'response budget exhausted, retry later', 'server_busy'],
  ['Blockstream', 1, 'Too many subscriptions on this connection (limit: 10000)', 'subscription_refused'],
  ['Blockstream', -32603, 'missing transaction', 'transaction_not_found'],
  ['mempool', -32603, 'Too many history transactions (>500). Contact support to raise limits.', 'history_too_large'],
  ['mempool', -32603, 'Too many unspent transaction outputs (>500). Contact support to raise limits.', 'history_too_large'],
  ['mempool', -32603, 'subscription limit reached (100 max per client)', 'subscription_refused'],
];

it.each(DOCUMENTED_ERRORS)(
  'classifies %s error %i "%s" as %s',
  (_, code, message, expectedCode) => {
    const error = classifyServerError({ code, message }, 'blockchain.transaction.get');

    expect(error.code).toBe(expectedCode);
  },
);

it.each([[{ code: 2, message: 'daemon error' }], [42], [{ message: {} }], [[]]])(
  'classifies %j for a history request as server_error',
  error => {
    expect(classifyServerError(error, 'blockchain.scripthash.get_history').code).toBe(
      'server_error',
    );
  },
);

it.each([
  ['too many scripthashes', 'subscription_refused'],
  ['unknown method', 'subscription_refused'],
  ['history too large', 'history_too_large'],
])('classifies "%s" for a subscription as %s', (message, expectedCode) => {
  expect(classifyServerError(message, 'blockchain.scripthash.subscribe').code).toBe(expectedCode);
});

it('keeps the text of the server out of the details that users see', () => {
  const error = classifyServerError('Update your wallet at example.test', 'server.version');

  expect(error.details).toEqual({});
});
