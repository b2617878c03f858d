import { isBlankName, nameKey, searchByName } from './names';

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

test('search uses the same key, and % and _ are plain text', () => {
  const items = ['Érable mix', 'Urea 46%', 'NPK_19', 'Bone meal'].map((name) => ({ name }));
  const found = (search) => searchByName(items, search).map(({ name }) => name);
  expect(found(' éRABLE')).toEqual(['Érable mix']);
  expect(found('%')).toEqual(['Urea 46%']);
  expect(found('_')).toEqual(['NPK_19']);
  expect(found('')).toHaveLength(4);
});
