import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../core/dates/calendarDate.js';
import { acceptQuotes } from '../../core/prices/acceptQuotes.js';
import { getMetalPrice, getQuoteStatus } from '../../core/prices/quotes.js';
import { NOW_MS, convertToQuotes } from '../support/builders.js';

test('the euro price per gram is usdPerOz ÷ 31.1035 ÷ eurUsd', () => {
  const quotes = convertToQuotes({ gold: 3110.35, eurUsd: 1.25 }, NOW_MS);

  expect(getMetalPrice(quotes, 'gold').eurPerGram).toBeCloseTo(80, 10);
});

test('a metal has no price without an exchange rate', () => {
  expect(getMetalPrice(convertToQuotes({ gold: 3110.35 }, NOW_MS), 'gold')).toBeNull();
});

test.each([
  ['live', 'at 15 minutes', { nowMs: NOW_MS + 15 * MINUTE_MS }],
  ['stale', 'after 15 minutes', { nowMs: NOW_MS + 15 * MINUTE_MS + 1 }],
  ['marketClosed', 'on Saturday', { nowMs: NOW_MS + DAY_MS }],
  ['offline', 'without a connection', { nowMs: NOW_MS, isOnline: false }],
])("Friday's quote is %s %s", (expectedStatus, description, overrides) => {
  expect(getQuoteStatus({ quotedAt: NOW_MS, isOnline: true, ...overrides })).toBe(expectedStatus);
});

describe('acceptQuotes', () => {
  /** Feeds gold `values` in order and returns the ones that are accepted. */
  function listAcceptedValues(values, quoteTimes = values.map((value, index) => index + 1)) {
    const acceptedValues = [];
    const state = { publishedQuotes: {}, unconfirmedQuotes: {}, nowMs: NOW_MS };
    values.forEach((value, index) => {
      const fetchedQuotes = { gold: { value, quotedAt: quoteTimes[index] } };
      const { acceptedQuotes, unconfirmedQuotes } = acceptQuotes({ ...state, fetchedQuotes });
      state.unconfirmedQuotes = unconfirmedQuotes;
      if (acceptedQuotes.gold) {
        state.publishedQuotes = acceptedQuotes;
        acceptedValues.push(value);
      }
    });
    return acceptedValues;
  }

  test.each([
    ['accepts a move of 20%', [100, 120], [100, 120]],
    ['drops a single spike', [100, 121, 101], [100, 101]],
    ['accepts a fall that the next quote confirms', [100, 70, 71], [100, 71]],
    ['drops two jumps that disagree', [100, 200, 50], [100]],
    ['forgets a spike after a normal quote', [100, 150, 100, 150], [100, 100]],
    ['drops values that are not positive numbers', [0, -1, NaN, Infinity], []],
  ])('%s', (description, values, expectedValues) => {
    expect(listAcceptedValues(values)).toEqual(expectedValues);
  });

  test('does not let a repeated quote confirm itself', () => {
    expect(listAcceptedValues([100, 150, 150], [1, 2, 2])).toEqual([100]);
  });

  test('drops a quote that is older than the published one', () => {
    expect(listAcceptedValues([100, 101], [2, 1])).toEqual([100]);
  });

  test("drops Friday's value when the source repeats it with a weekend time", () => {
    const quoteTimes = ['2027-01-01T21:59Z', '2027-01-02T10:00Z', '2027-01-03T10:00Z'];

    expect(listAcceptedValues([100, 100, 100], quoteTimes.map(Date.parse))).toEqual([100]);
  });

  test('accepts a new value on a weekend', () => {
    const quoteTimes = ['2027-01-01T21:59Z', '2027-01-03T23:01Z'];

    expect(listAcceptedValues([100, 101], quoteTimes.map(Date.parse))).toEqual([100, 101]);
  });

  test('always publishes a value that is quoted twice in a row', () => {
    const price = fc.integer({ min: 1, max: 1000 });

    fc.assert(
      fc.property(fc.array(price), price, (values, lastValue) => {
        expect(listAcceptedValues([...values, lastValue, lastValue]).at(-1)).toBe(lastValue);
      }),
    );
  });
});

test.each([
  [7, ['gold']],
  [8, []],
])('with an exchange rate %d days old, acceptQuotes accepts %j', (ageDays, expectedSeriesNames) => {
  const { acceptedQuotes } = acceptQuotes({
    fetchedQuotes: convertToQuotes({ gold: 4000 }, NOW_MS),
    publishedQuotes: convertToQuotes({ eurUsd: 1.25 }, NOW_MS - ageDays * DAY_MS),
    unconfirmedQuotes: {},
    nowMs: NOW_MS,
  });

  expect(Object.keys(acceptedQuotes)).toEqual(expectedSeriesNames);
});
