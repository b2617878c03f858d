import en from '@/constants/locales/en.json';
import hi from '@/constants/locales/hi.json';

import { formatCycle, formatDate, formatDose } from './format';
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
  expect(untranslated.map(([key]) => key)).toEqual(['common.pair', 'language.en']);
  expect(JSON.stringify(hi)).not.toMatch(/[०-९]/);
});

test('no Hindi full stop follows a number or a date, where it would read as the digit 1', () => {
  // The two sides of an import are counts in words, which end in a letter.
  const afterNumber = /(\d|{{(?!current|incoming)\w+}})।/;
  expect(flatten(hi).filter(([, text]) => afterNumber.test(text))).toEqual([]);
});

test('dates show month names and Western digits', () => {
  expect(formatDate('2026-03-04', 'en')).toBe('4 March 2026');
  expect(formatDate('2026-03-04', 'hi')).toBe('4 मार्च 2026');
  expect(formatDate('2026-03-04', 'hi', 'month')).toBe('मार्च 2026');
  expect(formatDose(TRANSLATIONS.hi.t, 1234.5, 'ml')).toBe('1234.5 मि.ली.');
});

test('plurals are right in both languages', () => {
  const say = ({ t }) => [
    t('count.groups', { count: 1 }),
    t('count.plants', { count: 1 }),
    t('count.plants', { count: 0 }),
    formatCycle(t, 1),
    formatCycle(t, 14),
    formatDose(t, 0.5, 'cup'),
    formatDose(t, 2, 'handful'),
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
