import { assertServerNotBehind } from '../../../../../src/core/domain/wallet/serverTip';
import { getErrorCode } from '../../../../support/importOutcomes';

const WALLET = { genesisHash: 'testnet3', tipHeight: 4_000_000 };

it.each([
  ['testnet3', 'server_behind'],
  ['signet', null],
])('for a lower tip on the chain %s gives error %s', (genesisHash, expectedCode) => {
  expect(getErrorCode(() => assertServerNotBehind(WALLET, genesisHash, 200_000))).toBe(
    expectedCode,
  );
});
