import { compareNames, isBlankName, nameKey, searchByName } from './names';

test.each([
  ['Roses', ' roses '],
  ['Érable', 'érable'],
  ['Érable', 'E\u0301rable'],
  ['गु\u095Cहल', 'गु\u0921\u093Cहल'],
  ['Rose bed', 'Rose \u00A0 bed'],
  ['Roses', 'Ro\u200Bses'],
  ['NPK', 'ＮＰＫ'],
])('%j and %j are duplicates', (first, second) => {
  expect(nameKey(first)).toBe(nameKey(second));
});

test('बेल and बैल stay distinct', () => {
  expect(nameKey('बेल')).not.toBe(nameKey('बैल'));
});

test('a name is blank exactly when its key is empty', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const blanks = characters.filter((character) => nameKey(character) === '');
  expect(characters.filter(isBlankName)).toEqual(blanks);
  expect([isBlankName(blanks.join('')), isBlankName('\u200B a')]).toEqual([true, false]);
});

test('search ignores case and spacing, and % and _ are plain text', () => {
  const items = ['Érable mix', 'Urea 46%', 'NPK_19', 'Bone meal'].map((name) => ({ name }));
  const found = (search) => searchByName(items, search).map(({ name }) => name);
  expect(found(' éRABLE')).toEqual(['Érable mix']);
  expect(found('%')).toEqual(['Urea 46%']);
  expect(found('_')).toEqual(['NPK_19']);
  expect(found('')).toHaveLength(4);
});

test.each([
  ['seche', 'Sang séché', true],
  ["d'ortie", 'Purin d’ortie', true],
  ['जिंक', 'ज़िंक सल्फ़ेट', true],
  ['बेल', 'बैल', false],
])('searching %j for %j finds it: %j', (search, name, found) => {
  expect(searchByName([{ name }], search).length > 0).toBe(found);
});

test('names sort as people expect', () => {
  const sorted = ['aloe', 'Bed 1', 'Bed 2', 'Bed 10', 'Érable', 'Zinnia', 'क्यारी 2', 'क्यारी 10', 'गुलाब'];
  expect([...sorted].reverse().sort(compareNames)).toEqual(sorted);
});
