import * as fc from 'fast-check';

import { formatNumber, parseTypedNumber } from './numbers';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['१४', 14],
  ['२.५', 2.5],
  [' 10 ', 10],
  ['5.', 5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1-1/2', 1.5],
  ['1 - ½', 1.5],
  ['१ / ४', 0.25],
  ['⅓', 0.3333],
  ['0', 0],
  ['', null],
])('%j reads as %j', (typed, value) => {
  expect(parseTypedNumber(typed)).toEqual({ ok: true, value });
});

test.each([
  ['1,000', 'ambiguousComma'],
  ['१,५००', 'ambiguousComma'],
  ['1e3', 'notANumber'],
  ['10ml', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['.', 'notANumber'],
  ['1/0', 'notANumber'],
  ['½5', 'notANumber'],
  ['1 2', 'notANumber'],
  ['5-15', 'range'],
  ['2.5 – 5', 'range'],
  ['1/2-1', 'range'],
  ['5 to 15', 'range'],
  ['-1', 'negative'],
])('%j is refused as %s', (typed, refusal) => {
  expect(parseTypedNumber(typed)).toEqual({ ok: false, refusal });
});

test.each([
  ['1/3', '⅓'],
  ['2/3', '⅔'],
  ['1 1/3', '1⅓'],
  ['0.33', '0.33'],
])('%j reads back as %j', (typed, shown) => {
  expect(formatNumber(parseTypedNumber(typed).value)).toBe(shown);
});

test('any stored amount reads back from its field unchanged', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 10000, noNaN: true }), (value) => {
      expect(parseTypedNumber(formatNumber(value))).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});

test('a million digits that end in a letter are refused, which a backtracking pattern would never finish', () => {
  expect(parseTypedNumber(`${'1'.repeat(1_000_000)}x`)).toEqual({ ok: false, refusal: 'notANumber' });
});
