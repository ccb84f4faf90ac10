import { version } from '../../../../package.json';
import { APP_VERSION } from '../../../../src/shared/appVersion';
import {
  describeConfirmations,
  formatConfirmations,
} from '../../../../src/shared/format/confirmations';
import { formatRelativeTime, formatTimeAndDay } from '../../../../src/shared/format/date';
import {
  elideAddress,
  elideMiddle,
  splitIntoGroups,
} from '../../../../src/shared/format/identifier';
import { formatCount } from '../../../../src/shared/format/number';

/** A date-time without an offset is local, so the tests pass in every time zone. */
const NOW_MS = Date.parse('2023-07-24T12:00:00');

describe('dates', () => {
  it.each([
    ['2023-07-24T11:59:30', 'just now'],
    ['2023-07-24T13:30:00', 'just now'],
    ['2023-07-24T11:56:00', '4 min ago'],
    ['2023-07-24T09:41:00', '09:41'],
    ['2023-07-21T09:41:00', '21 Jul'],
    ['2022-12-31T09:41:00', '31 Dec 2022'],
    ['2023-08-01T09:41:00', '1 Aug'],
  ])('formats the relative time of %s as %s', (time, expectedText) => {
    expect(formatRelativeTime(Date.parse(time), NOW_MS)).toBe(expectedText);
  });

  it.each([
    ['2023-07-24T09:41:00', '09:41 today'],
    ['2023-07-23T23:59:00', '23:59 yesterday'],
    ['2023-07-22T09:41:00', '09:41 on 22 Jul'],
  ])('formats the time and day of %s as %s', (time, expectedText) => {
    expect(formatTimeAndDay(Date.parse(time), NOW_MS)).toBe(expectedText);
  });
});

describe('confirmations', () => {
  it.each([
    [0, 'Pending', 'Pending'],
    [1, '1 of 6', '1 of 6 confirmations'],
    [5, '5 of 6', '5 of 6 confirmations'],
    [6, 'Confirmed · 6', 'Confirmed · 6 confirmations'],
    [2160, 'Confirmed · 2,160', 'Confirmed · 2,160 confirmations'],
  ])('formats %d as %s', (confirmationCount, expectedShortText, expectedLongText) => {
    expect(formatConfirmations(confirmationCount)).toBe(expectedShortText);
    expect(describeConfirmations(confirmationCount)).toBe(expectedLongText);
  });
});

describe('identifiers', () => {
  it('elides the middle of an address', () => {
    expect(elideAddress('bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu')).toBe('bc1qcr8t…306fyu');
  });

  it('keeps a text that elision would not shorten', () => {
    expect(elideMiddle('abcde', 2, 2)).toBe('abcde');
  });

  it('splits an address into groups of four and a remainder', () => {
    expect(splitIntoGroups('bc1qcr8te4')).toEqual(['bc1q', 'cr8t', 'e4']);
  });
});

it.each([
  [0, '0 addresses'],
  [1, '1 address'],
  [1200, '1,200 addresses'],
])('formats a count of %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'address', 'addresses')).toBe(expectedText);
});

it('has the version of package.json in APP_VERSION', () => {
  expect(APP_VERSION).toBe(version);
});
