import { screen } from '@testing-library/react-native';
import { listRenderedTexts } from './renderedTexts';
import { HISTORY_AMOUNTS_SATS, visitEveryScreen } from './visitEveryScreen';

const DECIMAL_NUMBER = /(?<![\d.])\d+\.\d+(?![\d.])/;
const NUMBER_WITH_UNIT = /\d\s*t?(BTC|sats?)\b/;
const HISTORY_AMOUNT = new RegExp(`\\b(${HISTORY_AMOUNTS_SATS.join('|')})\\b`);

function containsAmount(text) {
  const ungroupedText = text.replace(/[,\u202F]/g, '');
  return [DECIMAL_NUMBER, NUMBER_WITH_UNIT, HISTORY_AMOUNT].some(pattern =>
    pattern.test(ungroupedText),
  );
}

async function findAmountsByRoute(preferences) {
  const amountsByRoute = {};
  await visitEveryScreen(preferences, routeName => {
    for (const text of listRenderedTexts(screen.UNSAFE_root).filter(containsAmount)) {
      (amountsByRoute[routeName] ??= new Set()).add(text);
    }
  });
  return amountsByRoute;
}

it('has no amount in any text or accessibility label while balances are hidden', async () => {
  expect(await findAmountsByRoute({ hideBalances: true })).toEqual({});
});

it('finds amounts with the same search while balances are shown', async () => {
  const amountsByRoute = await findAmountsByRoute({ hideBalances: false });

  expect(Object.keys(amountsByRoute)).toEqual(
    expect.arrayContaining([
      'Home',
      'WalletDetail',
      'TransactionDetail',
      'TransactionIo',
      'AddressDetail',
      'UtxoDetail',
      'LinkCheck',
      'LinkCheckResult',
      'Search',
    ]),
  );
});
