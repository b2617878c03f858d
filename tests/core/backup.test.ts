import * as fc from 'fast-check';

import { countPhotosLost, exportBackup, pickBackup, postponeExportNotice } from '@/lib/actions/backup';
import { saveFeeding } from '@/lib/actions/feedings';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { sendTestReminder, turnRemindersOn } from '@/lib/actions/reminders';
import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings, deleteAllData } from '@/lib/actions/settings';
import { describeTotals, totalsOf } from '@/lib/backup/describe';
import { suggestsExport } from '@/lib/backup/suggestion';
import { readTotals } from '@/lib/db/whole-tables';
import { DEFAULT_SETTINGS, MONTHS, UNITS } from '@/lib/rules/choices';
import { createDateFormats } from '@/lib/text/format-dates';
import { TRANSLATIONS } from '@/lib/text/i18n';
import { formatNumber } from '@/lib/text/numbers';
import { addDays } from '@/lib/time/dates';

import { buildGarden } from '../../bench/gardens';
import { Phone, ROSES, valueOf } from '../support/phone';

let phone;
let file;
beforeEach(async () => {
  phone = await Phone.planted();
  await phone.feed(['Roses', 'Herbs'], '2026-03-01');
  await phone.move(ROSES, '2026-03-20');
  await phone.act(switchPairs, [{ ...ROSES, groupId: 'Herbs' }], false);
  file = JSON.parse(await phone.exportFile());
});

test('the file has the documented shape', () => {
  expect(phone.exported.name).toBe('fertilizer-tracker-2026-03-10.json');
  expect(Object.keys(file).join()).toBe(
    'schemaVersion,exportedAt,groups,fertilizers,feedingEvents,eventGroups,schedules,settings',
  );
  expect(file).toMatchObject({
    schemaVersion: 3,
    exportedAt: '2026-03-10T03:30:00.000Z',
    settings: { remindersEnabled: true },
  });
  expect(file.schedules).toContainEqual({
    ...ROSES,
    enabled: true,
    cycleDays: null,
    dosageAmount: null,
    dosageUnit: null,
    dosagePer: null,
    plannedOn: '2026-03-20',
    plannedAfter: '2026-03-06',
    lastFedDate: '2026-03-01',
    nextDueDate: '2026-03-20',
    notificationId: 'due-2026-03-20',
  });
});

test('every column is in the backup, unless it is derived or belongs to this phone', () => {
  const missing = Object.entries(phone.connection.dump()).flatMap(([table, [row]]) =>
    Object.keys(row)
      .filter((column) => !(column in ([file[table]].flat()[0] ?? {})))
      .map((column) => `${table}.${column}`),
  );
  expect(missing).toEqual([
    'groups.nameKey',
    'fertilizers.nameKey',
    'eventGroups.fertilizerId',
    'eventGroups.date',
    'eventGroups.time',
    'settings.id',
    'settings.awaitsPermission',
    'answeredOffers.offer',
  ]);
});

test('export, delete all and import restore every record', async () => {
  const awkward = [
    'गुड़हल',
    'क्\u200Dष',
    '🌹',
    '👩\u200D🌾',
    '"',
    "'",
    '\\',
    '%',
    '<b>',
    '; DROP TABLE groups',
    '\n',
    '007',
    '1e3',
    'null',
    '[1]',
  ];
  const text = fc
    .array(fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'grapheme', maxLength: 2 })), {
      maxLength: 2,
    })
    .map((parts) => parts.join(''));
  const amount = fc.oneof(
    fc.double({ min: 1e-9, max: 10000, noNaN: true }),
    fc.integer({ min: 1, max: 1e6 }).map((n) => n / 100),
  );
  const record = fc.record({
    name: text,
    note: text,
    amount,
    n: fc.nat(364),
    unit: fc.constantFrom(...UNITS),
    deleted: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(record, { minLength: 1, maxLength: 6 }), async (records) => {
      phone = await Phone.start();
      await phone.act(turnRemindersOn);
      for (const [index, { name, note, amount, n, unit }] of records.entries()) {
        const id = String(index);
        const dose = formatNumber(amount);
        valueOf(await phone.addGroup(index + name, { id, notes: note, plantCount: String(n) }));
        valueOf(
          await phone.addFertilizer(name + index, n || null, {
            id,
            notes: note,
            dosageAmount: dose,
            dosageUnit: unit,
          }),
        );
        valueOf(
          await phone.act(saveFeeding, { ...(await phone.draft('all', addDays(phone.today, -n), id)), note }),
        );
        await phone.act(switchPairs, [{ groupId: '0', fertilizerId: id }], n % 2 === 0);
        await phone.move({ groupId: id, fertilizerId: id }, addDays(phone.today, n));
        expect(phone.rows('fertilizers').find((row) => row.id === id)).toMatchObject({
          dosageAmount: amount,
          notes: note.trim().normalize(),
        });
      }
      for (const [index, { deleted, n }] of records.entries()) {
        if (deleted) await phone.act(n % 2 ? deleteGroup : deleteFertilizer, String(index));
      }
      await phone.act(changeSettings, {
        theme: 'dark',
        language: 'hi',
        followUps: true,
        reminderTime: '06:45',
        pausedUntil: '2026-04-01',
      });
      const exported = await phone.exportFile();
      const before = [phone.connection.dump(), phone.reminders.pending];
      await phone.act(deleteAllData);
      expect(phone.rows('feedingEvents')).toEqual([]);
      valueOf(await phone.importFile(exported));
      expect([phone.connection.dump(), phone.reminders.pending]).toEqual(before);
    }),
    { seed: Number(process.env.SEED ?? 2026), numRuns: Number(process.env.RUNS ?? 60) },
  );
});

test('a nursery goes out and in whole, with progress that only moves forward', async () => {
  const nursery = buildGarden('nursery', phone.today, 5);
  valueOf(await phone.importFile(nursery));
  const progress = [];
  await phone.act(exportBackup, (done) => progress.push(done));
  expect(progress).toEqual([...progress].sort());
  expect([progress[0], progress.at(-1), progress.length > 5]).toEqual([0, 1, true]);
  const exported = JSON.parse(await phone.exportFile());
  expect(exported.eventGroups).toEqual(nursery.eventGroups);
  expect(exported.feedingEvents).toEqual(nursery.feedingEvents);
});

test('export goes on past a long stretch of deleted feedings', async () => {
  const nursery = buildGarden('nursery', phone.today, 5);
  valueOf(await phone.importFile(nursery));
  const kept = [nursery.feedingEvents[0].id, nursery.feedingEvents.at(-1).id];
  phone.connection.sqlite.prepare('DELETE FROM feedingEvents WHERE id NOT IN (?, ?)').run(kept);
  expect(JSON.parse(await phone.exportFile()).eventGroups).toEqual(
    nursery.eventGroups.filter(({ eventId }) => kept.includes(eventId)),
  );
});

test.each([
  ['a byte-order mark', () => `\uFEFF${JSON.stringify(file)}`],
  ['Windows line ends and tabs', () => JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')],
  ['a space for the T in timestamps', () => JSON.stringify(file).replaceAll('T03:30', ' 03:30')],
  [
    'unknown extra fields',
    () => ({ ...file, app: 'x', groups: file.groups.map((row) => ({ ...row, 'a; --': [1] })) }),
  ],
  [
    'no field that is null, empty or a default',
    () =>
      JSON.stringify(file, (key, value) =>
        [null, '', '08:00', 'system'].includes(value) || (key === 'enabled' && value) ? undefined : value,
      ),
  ],
  [
    'wrong due dates and notification ids',
    () => ({
      ...file,
      schedules: file.schedules.map((row) => ({
        ...row,
        lastFedDate: '2020-01-01',
        nextDueDate: null,
        notificationId: 'x',
      })),
    }),
  ],
])('a file with %s imports like the clean one', async (_name, variant) => {
  const before = phone.connection.dump();
  await phone.act(deleteAllData);
  valueOf(await phone.importFile(variant()));
  expect(phone.connection.dump()).toEqual(before);
});

test('feeding months are stored in order and once, and all twelve as all year', async () => {
  file.groups[0].feedingMonths = [9, 3, 3];
  file.fertilizers[0].feedingMonths = [...MONTHS].reverse();
  valueOf(await phone.importFile(file));
  const { groups, fertilizers } = JSON.parse(await phone.exportFile());
  expect([groups[0].feedingMonths, fertilizers[0].feedingMonths]).toEqual([[3, 9], null]);
});

test('missing schedule rows are made from the feedings', async () => {
  valueOf(await phone.importFile({ ...file, schedules: [] }));
  expect(phone.rows('schedules')).toMatchObject([
    { enabled: 1, nextDueDate: '2026-03-15' },
    { enabled: 1, nextDueDate: '2026-03-15' },
  ]);
});

test.each([
  ['here.jpg', 'here.jpg'],
  ['absent.jpg', null],
  ['../SQLite/garden.db', null],
])('the photo %s becomes %s', async (photoUri, stored) => {
  phone.photoFiles.add('here.jpg');
  valueOf(await phone.importFile({ ...file, fertilizers: [{ ...file.fertilizers[0], photoUri }] }));
  expect(phone.rows('fertilizers')[0].photoUri).toBe(stored);
  expect([...phone.photoFiles]).toEqual(stored ? [stored] : []);
});

test('on a phone that has not permitted reminders they stay off, and are offered', async () => {
  const other = await Phone.start({ language: 'hi' });
  valueOf(await other.importFile({ ...file, settings: { remindersEnabled: true } }));
  expect(await other.settings()).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'hi',
    suggestExportOn: '2026-06-08',
  });
  expect(other.reminders.permission).toBe('unasked');
  expect((await other.notice())?.offer ?? null).toBe('remindersEnabled');
});

test("the confirmation gives both sides' counts and latest feeding", async () => {
  const { t } = TRANSLATIONS.en;
  const describe = (totals) => describeTotals(t, createDateFormats(t, 'en', false, phone.today), totals);
  const expected = '2 groups, 1 fertilizer, 1 feeding, the latest on 1 March 2026';
  expect(describe(totalsOf(file))).toBe(expected);
  expect(describe(await phone.garden.read(readTotals))).toBe(expected);
  await phone.act(deleteAllData);
  expect(describe(await phone.garden.read(readTotals))).toBe('0 groups, 0 fertilizers, 0 feedings');
});

test.each([
  ['an export', (fresh) => fresh.exportFile()],
  ['an import', (fresh) => fresh.importFile(file)],
  ['"Not now"', (fresh) => fresh.act(postponeExportNotice)],
])(
  'an export is suggested 30 days after the first feeding was entered, and 90 days after %s',
  async (_name, answer) => {
    const fresh = await Phone.planted({ time: '02:00' });
    await fresh.addFertilizer('Liquid feed', null);
    await fresh.feed(['Roses'], '2025-01-01');
    await fresh.act(changeSettings, { followUps: true });
    async function suggestsOn(date) {
      await fresh.waitUntil(date);
      return suggestsExport(await fresh.garden.state(), fresh.garden.clock());
    }
    expect([await suggestsOn('2026-04-08'), await suggestsOn('2026-04-09')]).toEqual([false, true]);
    expect(await fresh.notice()).toEqual({ kind: 'export' });
    await answer(fresh);
    expect([await suggestsOn('2026-07-07'), await suggestsOn('2026-07-08')]).toEqual([false, true]);
  },
);

test('cancelling the file picker does nothing', async () => {
  expect(await phone.act(pickBackup, () => {})).toBeNull();
});

test('a photo added since the export stays, and the confirmation counts the ones that go', async () => {
  const [kept, lost] = [valueOf(await phone.garden.photos.add()), valueOf(await phone.garden.photos.add())];
  await phone.addFertilizer('Liquid feed', 14, { photoUri: kept });
  await phone.addFertilizer('Compost', 30, { photoUri: lost });
  expect(await phone.act(countPhotosLost, file)).toBe(1);
  valueOf(await phone.importFile(file));
  expect(phone.rows('fertilizers')).toMatchObject([{ photoUri: kept }]);
  expect([...phone.photoFiles]).toEqual([kept]);
});

test('export writes a file that is over the import limit, and says so', async () => {
  phone.connection.sqlite.prepare('UPDATE fertilizers SET notes = ?').run('क'.repeat(23_000_000));
  phone.exported = null;
  expect(await phone.act(exportBackup, () => {})).toEqual({ overImportLimit: true });
  expect(phone.exported.content.length).toBeGreaterThan(64 * 2 ** 20);
});

test('"Delete all data" leaves no record, photo, export or notification, and keeps the language', async () => {
  await phone.act(changeSettings, { language: 'hi', theme: 'dark', followUps: true });
  await phone.addFertilizer('Liquid feed', 14, { photoUri: valueOf(await phone.garden.photos.add()) });
  await phone.act(sendTestReminder);
  await phone.waitUntil('2026-03-20');
  await phone.act(deleteAllData);

  const { settings, ...tables } = phone.connection.dump();
  expect(Object.values(tables).flat()).toEqual([]);
  expect(settings).toMatchObject([{ language: 'hi', theme: 'system', remindersEnabled: 0, followUps: 0 }]);
  expect([phone.photoFiles.size, phone.exported, phone.reminders.pending, phone.reminders.delivered]).toEqual(
    [0, null, [], []],
  );
  expect(phone.connection.sqlite.serialize().includes('Roses')).toBe(false);
});
