import { checkForm, fertilizerForm, groupForm, toGroupForm } from './forms';

const group = (changes) =>
  checkForm(groupForm, {
    id: 'g',
    name: 'Roses',
    color: '#D9283B',
    plantCount: '',
    feedingMonths: null,
    notes: '',
    ...changes,
  });
const fertilizer = (changes) =>
  checkForm(fertilizerForm, {
    ...{ id: 'f', name: 'Feed', type: 'liquid', dosageAmount: '', dosageUnit: 'ml', dosagePer: null },
    ...{ cycleDays: '', feedingMonths: null, photoUri: null, notes: '', ...changes },
  });

test('lengths count code points after trimming and NFC', () => {
  expect(group({ name: ` ${'🌹'.repeat(40)} ` }).value.name).toBe('🌹'.repeat(40));
  expect(group({ name: 'e\u0301'.repeat(40) }).value.name).toBe('é'.repeat(40));
  expect(group({ name: 'क'.repeat(41) }).refusal).toEqual({ name: 'nameTooLong' });
  expect(group({ notes: '🌹'.repeat(500) }).ok).toBe(true);
  expect(group({ notes: 'a'.repeat(501) }).refusal).toEqual({ notes: 'noteTooLong' });
});

test.each(['', '   ', '\u200B'])('the name %j is missing', (name) => {
  expect(group({ name }).refusal).toEqual({ name: 'nameMissing' });
});

test('a plant count of 0 is not blank', () => {
  expect(group({ plantCount: '0' }).value.plantCount).toBe(0);
  expect(group({ plantCount: '' }).value.plantCount).toBeNull();
  expect(toGroupForm(group({ plantCount: '0' }).value).plantCount).toBe('0');
  expect(group({ plantCount: '10000' }).refusal).toEqual({ plantCount: 'plantCountRange' });
});

test.each([
  ['cycleDays', '14.5', 'notWhole'],
  ['cycleDays', '1,000', 'commaInWhole'],
  ['cycleDays', '0', 'cycleRange'],
  ['cycleDays', '366', 'cycleRange'],
  ['cycleDays', '-3', 'negative'],
  ['dosageAmount', '0', 'amountRange'],
  ['dosageAmount', '10000.5', 'amountRange'],
  ['dosageAmount', '1,000', 'ambiguousComma'],
  ['dosageAmount', '10ml', 'notANumber'],
])('%s of %j is refused as %s', (field, typed, problem) => {
  expect(fertilizer({ [field]: typed }).refusal).toEqual({ [field]: problem });
});

test('the limits themselves are allowed, and every bad field is named at once', () => {
  expect(fertilizer({ cycleDays: '३६५', dosageAmount: '10000' }).value).toMatchObject({
    cycleDays: 365,
    dosageAmount: 10000,
  });
  expect(Object.keys(fertilizer({ name: '', cycleDays: 'x' }).refusal)).toEqual(['name', 'cycleDays']);
});
