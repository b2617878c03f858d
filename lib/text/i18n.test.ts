import en from '@/constants/locales/en.json';
import hi from '@/constants/locales/hi.json';

import { formatCycle, formatDose } from './format';
import { createDateFormats } from './format-dates';
import { createTranslations, TRANSLATIONS } from './i18n';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (file) =>
  Object.fromEntries(flatten(file).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]));

test('both files have the same keys and placeholders', () => {
  expect(placeholders(hi)).toEqual(placeholders(en));
});

test('every Hindi string is in Hindi, with Western digits', () => {
  const untranslated = flatten(hi).filter(([, text]) => !/[\u0900-\u097F]/.test(text));
  expect(untranslated.map(([key]) => key)).toEqual(['common.pair', 'type.npk', 'language.en', 'time.at']);
  expect(JSON.stringify(hi)).not.toMatch(/[०-९]/);
});

test('no Hindi full stop follows a number or a date, where it would read as the digit 1', () => {
  // The two sides of an import are counts in words, which end in a letter.
  const afterNumber = /(\d|{{(?!current|incoming)\w+}})।/;
  expect(flatten(hi).filter(([, text]) => afterNumber.test(text))).toEqual([]);
});

const datesIn = (language, uses24Hours = false) =>
  createDateFormats(TRANSLATIONS[language].t, language, uses24Hours, '2026-03-10');

test.each([
  ['full', '2026-03-04', '4 March 2026', '4 मार्च 2026'],
  ['month', '2026-03-04', 'March 2026', 'मार्च 2026'],
  ['near', '2026-03-11', 'Tomorrow', 'कल'],
  ['near', '2026-03-12', 'Thu 12 Mar', 'गुरु 12 मार्च'],
  ['short', '2027-01-02', '2 Jan 2027', '2 जनवरी 2027'],
  ['time', '00:05', '12:05 am', 'रात 12:05'],
  ['time', '12:00', '12:00 pm', 'दोपहर 12:00'],
  ['around', '08:00', 'around 8 am', 'सुबह करीब 8 बजे'],
  ['around', '18:30', 'around 6:30 pm', 'शाम करीब 6:30 बजे'],
])('%s of %s reads %j, with Western digits in Hindi too', (style, value, ...expected) => {
  expect([datesIn('en')[style](value), datesIn('hi')[style](value)]).toEqual(expected);
});

test.each([
  [[3, 4, 5, 6, 7, 8, 9], 'March to September', 'मार्च से सितंबर'],
  [[1, 2, 11, 12], 'November to February', 'नवंबर से फ़रवरी'],
  [[3, 4, 10], 'March to April, October', 'मार्च से अप्रैल, अक्टूबर'],
])('the months %j read %j', (months, ...expected) => {
  expect([datesIn('en').months(months), datesIn('hi').months(months)]).toEqual(expected);
});

test('a phone with a 24-hour clock keeps it', () => {
  expect([datesIn('en', true).time('18:30'), datesIn('en', true).around('08:00')]).toEqual([
    '18:30',
    'around 08:00',
  ]);
});

test.each([
  [1234.5, 'ml', null, '1234.5 ml', '1234.5 मि.ली.'],
  [1, 'l', null, '1 L', '1 लीटर'],
  [5, 'ml', 'litre', '5 ml per litre', '5 मि.ली. प्रति लीटर'],
  [1, 'tbsp', 'gallon', '1 tbsp per gallon', '1 बड़ा चम्मच प्रति गैलन'],
  [2, 'handful', 'plant', '2 handfuls per plant', '2 मुट्ठी प्रति पौधा'],
])('a dose of %d %s per %s reads %j', (amount, unit, per, ...expected) => {
  expect([TRANSLATIONS.en, TRANSLATIONS.hi].map(({ t }) => formatDose(t, { amount, unit, per }))).toEqual(
    expected,
  );
});

test('plurals are right in both languages', () => {
  const say = ({ t }) => [
    t('count.groups', { count: 1 }),
    t('count.plants', { count: 1 }),
    t('count.plants', { count: 0 }),
    formatCycle(t, 1),
    formatCycle(t, 14),
    formatDose(t, { amount: 0.5, unit: 'cup', per: null }),
    formatDose(t, { amount: 2, unit: 'handful', per: null }),
  ];
  expect(say(TRANSLATIONS.en)).toEqual([
    '1 group',
    '1 plant',
    '0 plants',
    'every day',
    'every 14 days',
    '0.5 cup',
    '2 handfuls',
  ]);
  expect(say(TRANSLATIONS.hi)).toEqual([
    '1 समूह',
    '1 पौधा',
    '0 पौधे',
    'हर दिन',
    'हर 14 दिन में',
    '0.5 कप',
    '2 मुट्ठी',
  ]);
});

test('counts read the same without Intl.PluralRules, which Hermes lacks', () => {
  const keys = ['groups', 'fertilizers', 'feedings', 'plants', 'reminders'];
  const say = ({ t }) => keys.flatMap((key) => [0, 1, 2].map((count) => t(`count.${key}`, { count })));
  const withRules = say(createTranslations('hi'));
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined is not a constructor');
  });
  expect(say(createTranslations('hi'))).toEqual(withRules);
});

test.each(["Tom's <b>", '{{fertilizer}}', '$t(app.name)', '$& $1'])('the name %j stays text', (group) => {
  const { t } = TRANSLATIONS.en;
  const pairs = t('common.pair', { group, fertilizer: 'Feed' });
  expect(t('notification.title', { pairs })).toBe(`Feeding due: ${group} – Feed`);
});
