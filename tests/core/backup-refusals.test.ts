import { describeRefusal } from '@/lib/backup/describe';
import { parseBackup } from '@/lib/backup/parse';
import { TRANSLATIONS } from '@/lib/text/i18n';

import { Phone } from '../support/phone';
import { sampleGarden } from '../support/sample-backup';

async function refusalOf(file) {
  const phone = await Phone.planted();
  await phone.feed(['Roses']);
  const before = phone.connection.dump();
  const { refusal } = await phone.importFile(file);
  expect(phone.connection.dump()).toEqual(before);
  return describeRefusal(TRANSLATIONS.en.t, refusal);
}

function changed(change) {
  const file = sampleGarden('2026-03-10');
  change(file);
  return file;
}

const good = JSON.stringify(sampleGarden('2026-03-10'));
const pair = { groupId: 'Roses', fertilizerId: 'Bone meal' };

test.each([
  ['an empty file', '', "isn't valid JSON"],
  ['a file cut short', good.slice(0, 500), "isn't valid JSON"],
  ['UTF-16', Buffer.from(`\uFEFF${good}`, 'utf16le'), 'UTF-8'],
  ['Latin-1', Buffer.from(good.replace('Watered', 'Arrosé'), 'latin1'), 'UTF-8'],
  ['other JSON', '[1]', "isn't a backup"],
  ['null', 'null', "isn't a backup"],
  ['a newer version', { schemaVersion: 4 }, 'update the app'],
  ['an unknown version', changed((file) => (file.schemaVersion = 0)), 'unknown version'],
  ...['groups', 'fertilizers', 'feedingEvents', 'eventGroups', 'schedules', 'settings'].map((table) => [
    `no ${table}`,
    changed((file) => delete file[table]),
    `“${table}” is missing`,
  ]),
])('%s is refused', async (_name, file, cause) => {
  expect(await refusalOf(file)).toContain(cause);
});

test.each([
  ['feedingEvents', 2, 'date', '2026-02-30', "isn't a real date"],
  ['feedingEvents', 1, 'time', '24:00', "isn't a real time"],
  ['feedingEvents', 1, 'fertilizerId', 'gone', "isn't in the file"],
  ['feedingEvents', 3, 'id', 'feeding-0', 'same id'],
  ['feedingEvents', 1, 'amount', '10', 'only a number'],
  ['feedingEvents', 1, 'note', 'x'.repeat(501), 'at most 500'],
  ['feedingEvents', 1, 'createdAt', 'yesterday', 'ISO format'],
  ['groups', 2, 'name', ' ROSES', 'already exists'],
  ['groups', 1, 'name', 'a\u0000b', 'broken character'],
  ['groups', 1, 'name', '\uD83C', 'broken character'],
  ['groups', 1, 'name', undefined, 'missing'],
  ['groups', 1, 'id', '', 'missing'],
  ['groups', 1, 'id', 7, 'must be text'],
  ['groups', 1, 'color', 'url(x)', "isn't a colour"],
  ['groups', 1, 'plantCount', -1, '0 to 9999'],
  ['groups', 1, 'feedingMonths', [], 'at least one month'],
  ['groups', 1, 'pausedUntil', 'spring', "isn't a real date"],
  ['fertilizers', 1, 'feedingMonths', '3-9', 'month numbers from 1 to 12'],
  ['fertilizers', 1, 'cycleDays', 14.5, 'whole number'],
  ['fertilizers', 1, 'dosagePer', 'acre', 'allowed values'],
  ['fertilizers', 1, 'type', 'magic', 'allowed values'],
  ['eventGroups', 4, 'eventId', 'gone', "isn't in the file"],
  ['eventGroups', 1, 'groupId', 'gone', "isn't in the file"],
  ['eventGroups', 2, 'groupId', 'Roses', 'repeats an earlier row'],
])('%s row %i with a bad %s names the place and the cause', async (table, row, field, value, cause) => {
  const message = await refusalOf(changed((file) => (file[table][row - 1][field] = value)));
  expect(message).toContain(`Table “${table}”, row ${row}, “${field}”: `);
  expect(message).toContain(cause);
});

test.each([
  [(file) => (file.groups[1] = null), 'Table “groups”, row 2: It must be a record with named fields.'],
  [
    (file) => file.schedules.push(pair, pair),
    'Table “schedules”, row 2, “fertilizerId”: It repeats an earlier row.',
  ],
  [
    (file) => file.schedules.push({ ...pair, enabled: 'no' }),
    'Table “schedules”, row 1, “enabled”: It must be true or false.',
  ],
  [
    (file) => (file.settings = { language: 'fr' }),
    "Table “settings”, row 1, “language”: That isn't one of the allowed values.",
  ],
])('refusal %# reads in full', async (change, message) => {
  expect(await refusalOf(changed(change))).toBe(message);
});

test('a file over 64 MB is refused before it is read', async () => {
  const read = jest.fn();
  const { refusal } = await parseBackup({ size: 64 * 2 ** 20 + 1, read }, () => {});
  expect(describeRefusal(TRANSLATIONS.en.t, refusal)).toBe('The file is over 64 MB.');
  expect(read).not.toHaveBeenCalled();
});
