import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { pickBackup } from '@/lib/actions/backup';
import { recoverFromLastRun } from '@/lib/actions/photos';
import { diagnose, exportWhatIsLeft, readSettingsLeft, replaceDamaged } from '@/lib/actions/recovery';
import { changeSettings, deleteAllData } from '@/lib/actions/settings';
import { NEWEST, readGroupHistory } from '@/lib/db/history';

import { buildGarden } from '../../bench/gardens';
import { damaged, DAMAGES, PAGE_SIZE, pageStart } from '../support/damage';
import { NodeConnection } from '../support/node-sqlite';
import { Phone, ROSES, valueOf } from '../support/phone';
import { scratchFolder } from '../support/scratch';

const scratch = scratchFolder();
const SEED = Number(process.env.SEED ?? 2026);
const noProgress = () => {};
const records = (text) => ({ ...JSON.parse(text), exportedAt: null });

let goodBackup;
let copies = 0;
beforeAll(async () => {
  const phone = await Phone.start({ file: scratch('good.db'), permission: 'granted' });
  const garden = buildGarden('nursery', phone.today, SEED);
  garden.fertilizers[0].photoUri = 'in-backup.jpg';
  garden.fertilizers[1].photoUri = 'newer.jpg';
  phone.photoFiles = new Set(['in-backup.jpg', 'newer.jpg']);
  valueOf(await phone.importFile(garden));
  goodBackup = await phone.exportFile();
  await phone.connection.close();
});

/** Opens the app and reads all the history. Gives what went wrong. */
async function faultInUse(phone) {
  try {
    await phone.launch();
    await phone.act(recoverFromLastRun);
    for (const { id } of (await phone.garden.state()).groups) {
      for (let cursor = NEWEST; cursor;)
        cursor = (await phone.garden.read((reader) => readGroupHistory(reader, id, cursor))).next;
    }
  } catch (error) {
    return diagnose(phone.services, error);
  }
}

const REMINDER = { id: 'due-2026-03-11', date: '2026-03-11' };

/** A phone that has run the app, and whose file now holds these bytes. */
function phoneWith(bytes) {
  const file = scratch(`${copies++}.db`);
  writeFileSync(file, bytes);
  const phone = new Phone({ file, permission: 'granted' });
  phone.files.markUsed();
  phone.photoFiles = new Set(['in-backup.jpg', 'newer.jpg']);
  phone.reminders.pending = [REMINDER];
  return { phone, file, isUntouched: () => readFileSync(file).equals(bytes) };
}

async function damagedPhone(kind, seed) {
  const used = phoneWith(damaged(scratch('good.db'), kind, seed));
  expect(await faultInUse(used.phone)).toBe('damaged');
  return used;
}

/** The rescued file, once it has been imported on another phone. */
async function rescue(phone) {
  await exportWhatIsLeft(phone.services, noProgress);
  const other = await Phone.start();
  valueOf(await other.importFile(phone.exported.content));
  return JSON.parse(await other.exportFile());
}

const cases = [...Object.keys(DAMAGES).map((kind) => [kind, SEED]), ["the header's version", SEED + 1]];

test.each(cases)(
  'damage to %s (seed %i) ends in a working app with the backup restored',
  async (kind, seed) => {
    const { phone, isUntouched } = await damagedPhone(kind, seed);
    if (await exportWhatIsLeft(phone.services, noProgress)) {
      valueOf(await (await Phone.start()).importFile(phone.exported.content));
    }
    expect([isUntouched(), phone.photoFiles.size]).toEqual([true, 2]);

    phone.fileToPick = Buffer.from(goodBackup);
    await replaceDamaged(phone.services, valueOf(await pickBackup(phone.services, noProgress)), noProgress);
    expect(await faultInUse(phone)).toBeUndefined();
    await phone.act(recoverFromLastRun);
    expect(records(await phone.exportFile())).toEqual(records(goodBackup));
    expect([isUntouched(), phone.photoFiles.size]).toEqual([true, 2]);
  },
);

test.each([
  'all of it, emptied',
  "the end of the fertilizers' page",
  "the groups' page",
  "the header's leave to write",
])('after damage to %s, photos and reminders stay', async (kind) => {
  const { phone } = await damagedPhone(kind);
  expect([phone.photoFiles.size, phone.reminders.pending]).toEqual([2, [REMINDER]]);
});

test('a file that has gone is damage, also after a recovery', async () => {
  const file = scratch('gone.db');
  const phone = await Phone.planted({ file });
  for (const inUse of [file, `${file}.garden-1.db`]) {
    await phone.connection.close();
    rmSync(inUse);
    expect(await faultInUse(phone)).toBe('damaged');
    await replaceDamaged(phone.services, null, noProgress);
    expect(await faultInUse(phone)).toBeUndefined();
  }
});

test('after each write, the main file alone holds every record', async () => {
  const file = scratch('alone.db');
  const phone = await Phone.planted({ file });
  await phone.feed('all');
  copyFileSync(file, scratch('alone-copy.db'));
  expect(new NodeConnection(scratch('alone-copy.db')).dump()).toEqual(phone.connection.dump());
});

test('the start checks each table but the history, and a write checks nothing', async () => {
  const phone = await Phone.planted();
  const checked = [];
  phone.connection.beforeStatement = (source) =>
    checked.push(...Array.from(source.matchAll(/_check\('?(\w*)/g), ([, table]) => table));
  await phone.launch();
  await phone.feed('all');
  expect(checked).toEqual(['groups', 'fertilizers', 'schedules', 'settings', 'answeredOffers']);
});

test('a garbled sector of the history gives no ordinary export, wherever it lies', async () => {
  const page = pageStart(scratch('good.db'), 'eventGroups', SEED);
  for (const sector of [0, 9, 20, 31]) {
    const start = page + sector * 512;
    const { phone } = phoneWith(readFileSync(scratch('good.db')).fill(0xa5, start, start + 512));
    await phone.launch();
    await expect(phone.exportFile()).rejects.toThrow();
    expect([phone.exported, await diagnose(phone.services, phone.errors[0])]).toEqual([null, 'damaged']);
    expect(phone.errors).toHaveLength(1);
  }
});

describe('the rescue', () => {
  const namesIn = (rows) => rows.map(({ name }) => name).sort();
  const rescuedAfter = async (kind, seed = 3) => rescue((await damagedPhone(kind, seed)).phone);
  const datesIn = ({ schedules }) => schedules.map(({ notificationId: _id, ...pair }) => pair);

  test('holds everything past a damaged index', async () => {
    const good = JSON.parse(goodBackup);
    const { groups, feedingEvents, eventGroups } = good;
    expect(await rescuedAfter('a page of an index')).toMatchObject({ groups, feedingEvents, eventGroups });
    expect((await rescuedAfter('its end, cut off', 0)).feedingEvents).toEqual(feedingEvents);
  });

  test.each([
    ["the groups' page", 'groups'],
    ["the end of the fertilizers' page", 'fertilizers'],
  ])('after damage to %s brings them back by the names in the history', async (kind, table) => {
    const [good, rescued] = [JSON.parse(goodBackup), await rescuedAfter(kind)];
    expect(namesIn(rescued[table])).toEqual(namesIn(good[table]));
    expect([rescued.eventGroups, rescued.schedules.length]).toEqual([
      good.eventGroups,
      good.schedules.length,
    ]);
  });

  test("keeps the days of a lost page's feedings, and the amounts of all others", async () => {
    const [good, rescued] = [JSON.parse(goodBackup), await rescuedAfter('a page of feedings')];
    expect([rescued.eventGroups, datesIn(rescued)]).toEqual([good.eventGroups, datesIn(good)]);
    const withoutAmount = rescued.feedingEvents.filter(({ amount }) => amount === null).length;
    expect([withoutAmount > 0, withoutAmount < 110]).toEqual([true, true]);
  });

  test('reads on past a garbled row id that lies before a lost page', async () => {
    const good = JSON.parse(goodBackup);
    const bytes = readFileSync(scratch('good.db'));
    const [page, next] = [3, 4].map((index) => pageStart(scratch('good.db'), 'eventGroups', index));
    const rowsOn = (start) => bytes.readUInt16BE(start + 3);
    const lost = rowsOn(next);
    const lastCell = page + bytes.readUInt16BE(page + 8 + 2 * (rowsOn(page) - 1));
    // The id follows the row's length, which takes one byte or two.
    bytes[lastCell + (bytes[lastCell] < 0x80 ? 1 : 2)] = 0xff;
    const { phone } = phoneWith(bytes.fill(0, next, next + PAGE_SIZE));
    await phone.launch();
    expect((await rescue(phone)).eventGroups).toHaveLength(good.eventGroups.length - lost);
  });

  test.each([
    "UPDATE schedules SET lastFedDate = '2026-0#', enabled = 'x'",
    "UPDATE fertilizers SET type = 'liquie', name = x'00'",
    "UPDATE groups SET color = '#', feedingMonths = '[3,4'",
    'PRAGMA foreign_keys = OFF; DELETE FROM fertilizers; DELETE FROM groups',
  ])("keeps a pair's own cycle and plan after: %s", async (garbling) => {
    const phone = await Phone.planted();
    await phone.editSchedule('Roses', { cycleDays: '9' });
    await phone.connection.exec("UPDATE schedules SET plannedOn = '2026-04-01', plannedAfter = '2026-03-09'");
    await phone.connection.exec(garbling);
    expect((await rescue(phone)).schedules).toMatchObject([
      { ...ROSES, cycleDays: 9, plannedOn: '2026-04-01' },
    ]);
  });

  test('keeps both of two groups whose names have become the same, where an export is refused', async () => {
    const phone = await Phone.planted();
    await phone.connection.exec("UPDATE groups SET name = 'Roses'");
    await expect(phone.exportFile()).rejects.toMatchObject({ fault: 'damaged' });
    expect(namesIn((await rescue(phone)).groups)).toEqual(['Roses', 'Roses (2)']);
  });

  test('gives no file where nothing reads', async () => {
    const { phone } = await damagedPhone('the header');
    expect([await exportWhatIsLeft(phone.services, noProgress), phone.exported]).toEqual([null, null]);
  });
});

describe.each([1, 2])('a damaged file of format %i', (version) => {
  const fixture = (type) => readFileSync(path.join(__dirname, `../fixtures/version-${version}.${type}`));

  test.each([
    "UPDATE groups SET color = '#'",
    'ALTER TABLE schedules RENAME notificationId TO notificatiomId',
    'PRAGMA user_version = 3',
  ])('is not migrated, and its rescue keeps the reminder days, after: %s', async (garbling) => {
    const { phone } = phoneWith(fixture('db'));
    await phone.connection.exec(garbling);
    const before = phone.connection.dump();
    await expect(phone.launch()).rejects.toMatchObject({ fault: 'damaged' });
    expect(phone.connection.dump()).toEqual(before);

    const { groupId, fertilizerId, remindOn } = JSON.parse(fixture('json')).schedules.find(
      (pair) => pair.remindOn,
    );
    expect((await rescue(phone)).schedules).toContainEqual(
      expect.objectContaining({ groupId, fertilizerId, plannedOn: remindOn }),
    );
  });
});

test.each([
  ["theme = 'dask'", { language: 'hi', theme: 'system' }],
  ["reminderTime = '08;00'", { language: 'hi', theme: 'dark' }],
])('a garbled setting (%s) is damage, and the others still read', async (garbled, left) => {
  const phone = await Phone.start();
  await phone.act(changeSettings, { language: 'hi', theme: 'dark' });
  await phone.connection.exec(`UPDATE settings SET ${garbled}`);
  expect(await faultInUse(phone)).toBe('damaged');
  expect(await readSettingsLeft(phone.services)).toMatchObject(left);
});

test('a garbled photo name deletes no photo', async () => {
  const phone = await Phone.planted();
  phone.photoFiles.add('bag.jpg');
  await phone.addFertilizer('Compost', 30, { photoUri: 'bag.jpf' });
  expect([await faultInUse(phone), [...phone.photoFiles]]).toEqual([undefined, ['bag.jpg']]);
});

test('a recovery passes over files that hold anything, and "Delete all data" removes them', async () => {
  const { phone, file } = await damagedPhone('the header');
  const leftovers = [Buffer.alloc(5000, 0xa5), readFileSync(scratch('good.db'))];
  const paths = [1, 2, 4].map((generation) => `${file}.garden-${generation}.db`);
  paths.forEach((leftover, index) => writeFileSync(leftover, leftovers[index % 2]));
  await replaceDamaged(phone.services, null, noProgress);
  expect([await faultInUse(phone), phone.rows('groups')]).toEqual([undefined, []]);
  expect(paths.every((leftover, index) => readFileSync(leftover).equals(leftovers[index % 2]))).toBe(true);
  await phone.act(deleteAllData);
  expect(paths.filter(existsSync)).toEqual([]);
});

test.each([
  ['the header', ['in-backup.jpg']],
  ["the settings' page", ['in-backup.jpg', 'newer.jpg']],
])('after damage to %s and a fresh start, any later import brings back %j', async (kind, photos) => {
  const { phone } = await damagedPhone(kind);
  await replaceDamaged(phone.services, null, noProgress);
  expect([await faultInUse(phone), phone.photoFiles.size]).toEqual([undefined, 0]);
  const madeBeforeNewerPhoto = goodBackup.replace('"newer.jpg"', 'null');
  for (let round = 0; round < 2; round++) {
    valueOf(await phone.importFile(madeBeforeNewerPhoto));
    const shown = phone.rows('fertilizers').flatMap(({ photoUri }) => photoUri ?? []);
    expect([shown.sort(), [...phone.photoFiles].sort()]).toEqual([photos, photos]);
    valueOf(await phone.importFile(buildGarden('home', phone.today, SEED + 1)));
  }
});

test('starting afresh keeps the damaged file and its photos until "Delete all data"', async () => {
  const { phone, file, isUntouched } = await damagedPhone('the header');
  await replaceDamaged(phone.services, null, noProgress);
  await phone.launch();
  valueOf(await phone.addGroup('Roses'));
  expect([isUntouched(), phone.photosSetAside.size]).toEqual([true, 2]);
  await phone.act(deleteAllData);
  expect([existsSync(file), phone.photosSetAside.size]).toEqual([false, 0]);
});

test('a restore that fails leaves the damaged file in use, and can be tried again', async () => {
  const { phone } = await damagedPhone('the header');
  jest
    .spyOn(phone.services.photos, 'setAside')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('no room'));
  await expect(replaceDamaged(phone.services, null, noProgress)).rejects.toThrow('no room');
  expect([await faultInUse(phone), phone.photoFiles.size]).toEqual(['damaged', 2]);
  await replaceDamaged(phone.services, null, noProgress);
  expect(await faultInUse(phone)).toBeUndefined();
});

test('a locked file is not damage, and opens once it is free', async () => {
  copyFileSync(scratch('good.db'), scratch('locked.db'));
  const holder = new NodeConnection(scratch('locked.db'));
  await holder.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
  const phone = new Phone({ file: scratch('locked.db') });
  expect(await faultInUse(phone)).toBe('locked');
  await holder.close();
  expect(await faultInUse(phone)).toBeUndefined();
});

test('a full disk is not damage, and the app opens once there is room', async () => {
  const phone = new Phone({ file: scratch('full.db') });
  phone.connection.sqlite.pragma('max_page_count = 3');
  expect(await faultInUse(phone)).toBe('full');
  phone.connection.sqlite.pragma('max_page_count = 1000');
  expect(await faultInUse(phone)).toBeUndefined();
});

test('a fault in the app itself is not blamed on a sound file', async () => {
  const phone = await Phone.planted();
  await phone.feed('all');
  const mistake = await phone.garden.read((reader) => reader.all('SELECT colour FROM groups')).catch(String);
  expect([mistake, phone.errors]).toEqual([expect.stringContaining('no such column'), []]);
  for (const error of [mistake, new TypeError('undefined is not a function')]) {
    expect(await diagnose(phone.services, error)).toBeNull();
  }
});

test('a garbled column name is damage', async () => {
  const phone = await Phone.planted();
  await phone.connection.exec('ALTER TABLE groups RENAME plantCount TO plantCouNd');
  expect(await faultInUse(phone)).toBe('damaged');
});

test('a garbled value that SQLite does not notice shows at export, and its record is rescued', async () => {
  const phone = await Phone.planted();
  await phone.feed('all');
  await phone.connection.exec("UPDATE feedingEvents SET updatedAt = '2026-0#'");
  await expect(phone.exportFile()).rejects.toThrow();
  expect([phone.exported, phone.errors]).toMatchObject([null, [{ fault: 'damaged' }]]);
  expect((await rescue(phone)).feedingEvents).toMatchObject([{ amount: 10 }]);
});
