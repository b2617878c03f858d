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
  ['-1', 'negative'],
])('%j is refused as %s', (typed, refusal) => {
  expect(parseTypedNumber(typed)).toEqual({ ok: false, refusal });
});

test('any stored amount reads back from its field unchanged', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 10000, noNaN: true }), (value) => {
      expect(parseTypedNumber(formatNumber(value))).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});
