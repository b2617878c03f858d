// The fixtures are what release 1.0.0 stored. They never change: every later release must open them whole.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MIGRATIONS } from '@/lib/db/migrations';
import { openDatabase } from '@/lib/db/open';

import versionOne from '../fixtures/version-1.json';
import { NodeConnection } from '../support/node-sqlite';
import { Phone, valueOf } from '../support/phone';
import { scratchFolder } from '../support/scratch';

const scratch = scratchFolder();

function copyOfVersionOne(name) {
  copyFileSync(path.join(__dirname, '../fixtures/version-1.db'), scratch(name));
  return scratch(name);
}

async function expectVersionOneRecords(phone) {
  const { schemaVersion: _version, exportedAt: _time, settings, ...lists } = versionOne;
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

test('a version 1 database opens whole', async () => {
  await expectVersionOneRecords(
    await Phone.start({ file: copyOfVersionOne('whole.db'), permission: 'granted' }),
  );
});

test('a version 1 backup imports whole', async () => {
  const phone = await Phone.start({ permission: 'granted' });
  valueOf(await phone.importFile(readFileSync(path.join(__dirname, '../fixtures/version-1.json'))));
  await expectVersionOneRecords(phone);
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const schemaOf = async (file) => {
    const connection = new NodeConnection(file);
    await openDatabase(connection, 'en');
    return connection.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  };
  expect(await schemaOf(copyOfVersionOne('schema.db'))).toEqual(await schemaOf(':memory:'));
});

test('a migration that fails changes nothing, and one that works runs once', async () => {
  const connection = new NodeConnection(copyOfVersionOne('migrated.db'));
  const before = connection.dump();
  const addColumn = 'ALTER TABLE groups ADD COLUMN place TEXT';
  await expect(
    openDatabase(connection, 'en', [...MIGRATIONS, `${addColumn}; NONSENSE`]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(connection.dump()).toEqual(before);

  await openDatabase(connection, 'en', [...MIGRATIONS, addColumn]);
  await openDatabase(connection, 'en', [...MIGRATIONS, addColumn]);
  expect(connection.dump().settings).toMatchObject([
    { language: 'hi', schemaVersion: MIGRATIONS.length + 1 },
  ]);
  await expect(openDatabase(connection, 'en')).rejects.toMatchObject({ reason: 'newerVersion' });
});

test('a file that is not a database is left as it is', async () => {
  const damaged = 'not a database '.repeat(500);
  writeFileSync(scratch('damaged.db'), damaged);
  await expect(openDatabase(new NodeConnection(scratch('damaged.db')), 'en')).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });
  expect(readFileSync(scratch('damaged.db'), 'utf8')).toBe(damaged);
});
