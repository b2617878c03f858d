// The fixtures are what each release stored. They never change: every later release must open them whole.
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '@/lib/db/migrations';

import { NodeConnection } from '../support/node-sqlite';
import { Phone, valueOf } from '../support/phone';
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
    for (const row of rows) expect(exported[table]).toContainEqual(expect.objectContaining(row));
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

  test('its backup imports whole', async () => {
    const phone = await Phone.start({ permission: 'granted' });
    valueOf(await phone.importFile(readFileSync(fixture(`version-${version}.json`))));
    await expectRecordsOf(version, phone);
  });
});

test("extra fields in a version 1 file stay unknown, even under version 2's names", async () => {
  const file = backupOfVersion(1);
  for (const row of file.schedules) Object.assign(row, { cycleDays: 99, plannedOn: 'soon' });
  const phone = await Phone.start({ permission: 'granted' });
  valueOf(await phone.importFile(file));
  await expectRecordsOf(1, phone);
});

test.each(['fails', 'is killed'])(
  'a migration that %s at any statement leaves format 1, and runs next time',
  async (end) => {
    const original = new NodeConnection(copyOfVersion(1)).dump();
    const statementsOf = (script) => script.split(';').filter((statement) => statement.trim() !== '');
    // Each of the script's statements, the two that set the version, and the commit.
    const count = statementsOf(MIGRATIONS[1]).length + 3;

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
