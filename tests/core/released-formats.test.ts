// The fixtures are what each release stored. They never change: every later release must open them whole.
import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '@/lib/db/migrations';

import { NodeConnection } from '../support/node-sqlite';
import { Phone, ROSES, valueOf } from '../support/phone';
import { backupOf } from '../support/sample-backup';
import { scratchFolder } from '../support/scratch';

const scratch = scratchFolder();
const fixture = (name) => path.join(__dirname, '../fixtures', name);
const backupOfVersion = (version) => JSON.parse(readFileSync(fixture(`version-${version}.json`), 'utf8'));

let copies = 0;
function copyOfVersion(version) {
  const copy = scratch(`${copies++}.db`);
  copyFileSync(fixture(`version-${version}.db`), copy);
  return copy;
}

async function expectRecordsOf(version, phone) {
  const { schemaVersion: _version, exportedAt: _time, settings, ...lists } = backupOfVersion(version);
  const exported = JSON.parse(await phone.exportFile());
  for (const [table, rows] of Object.entries(lists)) {
    expect(exported[table]).toHaveLength(rows.length);
    // A day to which a reminder was put off is now the chosen date. The notification's id shows that it has not moved.
    for (const { remindOn, ...row } of rows) {
      const moved = remindOn && { plannedOn: remindOn, nextDueDate: remindOn };
      expect(exported[table]).toContainEqual(expect.objectContaining({ ...row, ...moved }));
    }
  }
  expect(exported.settings).toMatchObject({ ...settings, schemaVersion: expect.any(Number) });
  expect(phone.reminders.pending[0]).toMatchObject({
    date: '2026-03-15',
    time: '06:30',
    title: 'खाद देनी है: गुड़हल 🌺 – Liquid feed',
  });
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('version %i', (version) => {
  test('its database opens whole, with the schema of a new one', async () => {
    const phone = await Phone.start({ file: copyOfVersion(version), permission: 'granted' });
    await expectRecordsOf(version, phone);
    const schemaOf = ({ connection }) => connection.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
    expect(await schemaOf(phone)).toEqual(await schemaOf(await Phone.start()));
  });

  test('its records that are still in the log open whole, and move into the main file', async () => {
    const running = new NodeConnection(copyOfVersion(version));
    const rows = running.dump().feedingEvents;
    await running.exec(`PRAGMA journal_mode = WAL; CREATE TEMP TABLE kept AS SELECT * FROM feedingEvents;
      DELETE FROM feedingEvents; PRAGMA wal_checkpoint(TRUNCATE); INSERT INTO feedingEvents SELECT * FROM kept`);
    const file = scratch(`killed-${version}.db`);
    for (const suffix of ['', '-wal']) copyFileSync(running.sqlite.name + suffix, file + suffix);

    await expectRecordsOf(version, await Phone.start({ file, permission: 'granted' }));
    copyFileSync(file, `${file}.alone`);
    expect(new NodeConnection(`${file}.alone`).dump().feedingEvents).toMatchObject(rows);
    expect(existsSync(`${file}-wal`)).toBe(false);
  });

  test('its backup imports whole', async () => {
    const phone = await Phone.start({ permission: 'granted' });
    valueOf(await phone.importFile(readFileSync(fixture(`version-${version}.json`))));
    await expectRecordsOf(version, phone);
  });
});

test("extra fields in a version 1 file stay unknown, even under later versions' names", async () => {
  const file = backupOfVersion(1);
  for (const row of file.schedules) Object.assign(row, { cycleDays: 99, plannedOn: 'soon', plannedAfter: 7 });
  Object.assign(file.groups[0], { feedingMonths: [1], pausedUntil: '2026-12-01' });
  file.settings.remindingSince = 'ever';
  const phone = await Phone.start({ permission: 'granted' });
  valueOf(await phone.importFile(file));
  await expectRecordsOf(1, phone);
});

test.each([
  ['a reminder day after the due date', { remindOn: '2026-03-13' }, '2026-03-13', '2026-02-27'],
  ['a reminder day that has passed', { remindOn: '2026-03-06' }, '2026-03-06', '2026-02-20'],
  ['a reminder day before the due date', { remindOn: '2026-03-03' }, null, null],
  ['a plan', { plannedOn: '2026-10-15' }, '2026-10-15', '2026-03-09'],
  [
    'a plan after its reminder day',
    { plannedOn: '2026-04-01', remindOn: '2026-03-20' },
    '2026-04-01',
    '2026-03-09',
  ],
  ['a plan that had ended', { plannedOn: '2026-02-18' }, null, null],
])(
  '%s in version 2 keeps its day, whatever due date the file gives',
  async (_name, given, plannedOn, plannedAfter) => {
    const phone = await Phone.start();
    const file = backupOf({
      groups: ['Roses'],
      fertilizers: [{ name: 'Liquid feed', cycleDays: 14 }],
      feedings: [{ fertilizer: 'Liquid feed', groups: ['Roses'], date: '2026-02-18' }],
      schedules: [{ ...ROSES, nextDueDate: '2030-01-01', ...given }],
    });
    valueOf(await phone.importFile({ ...file, schemaVersion: 2 }));
    expect(phone.schedule()).toMatchObject({
      plannedOn,
      plannedAfter,
      nextDueDate: plannedOn ?? '2026-03-04',
    });
  },
);

test("a database's chosen dates count as chosen on the day of the upgrade", async () => {
  const phone = await Phone.start({ file: copyOfVersion(2) });
  expect(phone.schedule()).toMatchObject({ plannedOn: '2026-03-25', plannedAfter: '2026-03-09' });
  await phone.feed(['Roses']);
  expect(phone.schedule().nextDueDate).toBe('2026-03-24');
});

test.each(['fails', 'is killed'])(
  'a migration that %s at any statement leaves format 1, and runs next time',
  async (end) => {
    const original = new NodeConnection(copyOfVersion(1)).dump();
    const statementsOf = (script) => script.split(';').filter((statement) => statement.trim() !== '');
    const rehearsal = new Phone({ file: copyOfVersion(1) });
    const scripts = [];
    rehearsal.connection.beforeStatement = (source) => scripts.push(source);
    await rehearsal.launch();
    const count = scripts
      .slice(scripts.indexOf('BEGIN IMMEDIATE') + 1, scripts.indexOf('COMMIT') + 1)
      .flatMap(statementsOf).length;
    expect(count).toBeGreaterThan(20);

    for (let position = 0; position < count; position++) {
      const file = copyOfVersion(1);
      const phone = new Phone({ file });
      const { sqlite } = phone.connection;
      let left = position;
      phone.connection.beforeStatement = (source) => {
        if (!sqlite.inTransaction || source === 'ROLLBACK') return;
        const statements = statementsOf(source);
        if (statements.length <= left) return void (left -= statements.length);
        sqlite.exec(statements.slice(0, left).join(';'));
        if (end === 'is killed') sqlite.close();
        throw new Error('I/O');
      };
      await expect(phone.launch()).rejects.toThrow('I/O');

      const after = new NodeConnection(file);
      expect([after.dump(), after.sqlite.pragma('user_version', { simple: true })]).toEqual([original, 1]);
      // A second connection would keep the log from being merged.
      for (const connection of [after, phone.connection]) await connection.close();
      await expectRecordsOf(1, await Phone.start({ file, permission: 'granted' }));
    }
  },
);

test('the migration to format 2 rewrites no row', async () => {
  const connection = new NodeConnection(copyOfVersion(1));
  await connection.exec(MIGRATIONS[1]);
  expect(await connection.all('SELECT total_changes() AS changed')).toEqual([{ changed: 0 }]);
});

test('a database from a newer release is left as it is', async () => {
  const phone = new Phone({ file: copyOfVersion(1) });
  await phone.connection.exec('UPDATE settings SET schemaVersion = 99; PRAGMA user_version = 99');
  const before = phone.connection.dump();
  await expect(phone.launch()).rejects.toMatchObject({ fault: 'newerVersion' });
  expect(phone.connection.dump()).toEqual(before);
});
