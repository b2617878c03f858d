import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';

import { pickBackup } from '@/lib/actions/backup';
import { recoverFromLastRun } from '@/lib/actions/photos';
import { diagnose, exportWhatIsLeft, replaceDamaged } from '@/lib/actions/recovery';
import { deleteAllData } from '@/lib/actions/settings';
import { NEWEST, readGroupHistory } from '@/lib/db/history';

import { buildGarden } from '../../bench/gardens';
import { damaged, DAMAGES } from '../support/damage';
import { NodeConnection } from '../support/node-sqlite';
import { Phone, valueOf } from '../support/phone';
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
  phone.photoFiles.add('in-backup.jpg');
  valueOf(await phone.importFile(garden));
  goodBackup = await phone.exportFile();
  await phone.connection.close();
});

/** Opens the app and reads all the history. Gives what went wrong. */
async function faultInUse(phone) {
  try {
    await phone.launch();
    for (const { id } of (await phone.garden.state()).groups) {
      for (let cursor = NEWEST; cursor;)
        cursor = (await phone.garden.read((reader) => readGroupHistory(reader, id, cursor))).next;
    }
  } catch (error) {
    return diagnose(phone.services, error);
  }
}

async function damagedPhone(kind, seed) {
  const file = scratch(`${copies++}.db`);
  const bytes = damaged(scratch('good.db'), kind, seed);
  writeFileSync(file, bytes);
  const phone = new Phone({ file, permission: 'granted' });
  phone.photoFiles = new Set(['in-backup.jpg', 'newer.jpg']);
  expect(await faultInUse(phone)).toBe('damaged');
  return { phone, file, isUntouched: () => readFileSync(file).equals(bytes) };
}

const cases = Object.keys(DAMAGES).flatMap((kind) => [SEED, SEED + 1].map((seed) => [kind, seed]));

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
    expect([isUntouched(), [...phone.photoFiles], [...phone.photosSetAside]]).toEqual([
      true,
      ['in-backup.jpg'],
      ['newer.jpg'],
    ]);
  },
);

test('what still reads is exported: all of it past a damaged index, and all but one page of a damaged table', async () => {
  const good = JSON.parse(goodBackup);
  const rescued = async (kind, seed = 3) =>
    (await exportWhatIsLeft((await damagedPhone(kind, seed)).phone.services, noProgress))?.backup;
  expect(good).toMatchObject(await rescued('a page of an index'));

  const lost = good.feedingEvents.length - (await rescued('a page of feedings')).feedingEvents.length;
  expect([lost > 0, lost < 110]).toEqual([true, true]);

  const withoutGroups = await rescued("the groups' page");
  expect(withoutGroups).toMatchObject({ eventGroups: good.eventGroups, schedules: good.schedules });
  expect(withoutGroups.groups.map(({ name }) => name).sort()).toEqual(
    good.groups.map(({ name }) => name).sort(),
  );
  expect((await rescued('its end, cut off', 0)).feedingEvents).toEqual(good.feedingEvents);
  expect(await rescued('the header')).toBeUndefined();
});

test.each([
  ['a page of an index', []],
  ['a page of feedings', ['feedingEvents', 'eventGroups']],
  ["the settings' page", ['settings']],
])('the export after damage to %s names what was lost: %j', async (kind, lost) => {
  const { phone } = await damagedPhone(kind, 3);
  expect((await exportWhatIsLeft(phone.services, noProgress)).incomplete).toEqual(lost);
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

test('pending reminders stay while the records cannot be read', async () => {
  const { phone } = await damagedPhone("the groups' page");
  phone.reminders.pending = [{ id: 'due-2026-03-11', date: '2026-03-11' }];
  await phone.launch();
  expect(phone.pendingDates).toEqual(['2026-03-11']);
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
  expect(await diagnose(phone.services, new TypeError('undefined is not a function'))).toBeNull();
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
  await phone.exportFile();
  expect(phone.errors).toMatchObject([{ fault: 'damaged' }]);
  await exportWhatIsLeft(phone.services, noProgress);
  expect(valueOf(await (await Phone.start()).importFile(phone.exported.content)).feedingEvents).toHaveLength(
    1,
  );
});
