// Damages real files at random, and uses the app on each. It has a process of its own, so that a hang can be ended.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { recoverFromLastRun } from '@/lib/actions/photos';
import { diagnose, exportWhatIsLeft, readSettingsLeft, replaceDamaged } from '@/lib/actions/recovery';
import { LIST_NAMES } from '@/lib/backup/format';
import { faultOf } from '@/lib/db/faults';
import { LANGUAGES, THEMES } from '@/lib/rules/choices';

import { buildGarden } from '../../../bench/gardens';
import { NodeConnection } from '../../support/node-sqlite';
import { Phone, valueOf } from '../../support/phone';

const SEED = Number(process.env.SEED ?? 2026);
const SECTOR = 512;
const noProgress = () => {};

/** Each takes a place that holds data, since most of a small file is empty. */
const DAMAGES = {
  flipped: (bytes, place, noise) => bytes.fill(bytes[place] ^ (1 << (noise[0] % 8)), place, place + 1),
  zeroed: (bytes, place) => bytes.fill(0, place - (place % SECTOR), place - (place % SECTOR) + SECTOR),
  garbled: (bytes, place, noise) =>
    bytes.fill(noise, place - (place % SECTOR), place - (place % SECTOR) + SECTOR),
  cut: (bytes, place) => bytes.subarray(0, place),
  emptied: (bytes) => bytes.subarray(0, 0),
};

async function homeGarden(file) {
  const phone = await Phone.start({ file });
  const garden = { ...buildGarden('home', phone.today, SEED), schemaVersion: 3 };
  for (const fertilizer of garden.fertilizers) fertilizer.photoUri = valueOf(await phone.garden.photos.add());
  garden.groups[0].feedingMonths = [3, 4, 5];
  Object.assign(garden.schedules[0], { cycleDays: 9, dosageAmount: 2.5, plannedOn: '2026-04-01' });
  valueOf(await phone.importFile(garden));
  await phone.connection.close();
  return readFileSync(file);
}

async function describeOriginal(file, bytes) {
  writeFileSync(file, bytes);
  const connection = new NodeConnection(file);
  const tables = connection.dump();
  await connection.close();
  return {
    bytes,
    counts: LIST_NAMES.map((table) => tables[table].length),
    photos: tables.fertilizers.flatMap(({ photoUri }) => photoUri ?? []),
    places: [...bytes.keys()].filter((place) => bytes[place] !== 0),
  };
}

function assertDrawable({ theme, language }) {
  assert.ok(THEMES.includes(theme) && LANGUAGES.includes(language ?? 'en'));
}

async function outcomeOfUse(phone, original) {
  const pending = phone.reminders.pending;
  try {
    await phone.launch();
    assertDrawable(await phone.settings());
    await phone.act(recoverFromLastRun);
  } catch (error) {
    assert.equal(await diagnose(phone.services, error), 'damaged', String(error));
    assert.deepEqual(phone.reminders.pending, pending);
    return 'damagedAtStart';
  }
  try {
    await phone.exportFile();
  } catch (error) {
    assert.deepEqual([faultOf(error), phone.exported], ['damaged', null], String(error));
    return 'damagedAtExport';
  }
  const backup = valueOf(await (await Phone.start()).importFile(phone.exported.content));
  assert.deepEqual(
    LIST_NAMES.map((table) => backup[table].length),
    original.counts,
  );
  return 'whole';
}

async function recover(phone) {
  assertDrawable(await readSettingsLeft(phone.services));
  const rescued = await exportWhatIsLeft(phone.services, noProgress);
  await replaceDamaged(phone.services, null, noProgress);
  await phone.launch();
  if (rescued) valueOf(await phone.importFile(phone.exported.content));
  await phone.exportFile();
}

async function main([folder, count]) {
  const released = (version) => readFileSync(path.join(__dirname, `../../fixtures/version-${version}.db`));
  const current = await homeGarden(path.join(folder, 'home.db'));
  const originals = [];
  for (const bytes of [current, current, current, released(1), released(2)]) {
    originals.push(await describeOriginal(path.join(folder, 'original.db'), bytes));
  }
  const kinds = Object.entries({ flipped: 10, zeroed: 4, garbled: 4, cut: 2, emptied: 1 });
  const plans = fc.record({
    source: fc.nat(originals.length - 1),
    kind: fc.oneof(...kinds.map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight }))),
    place: fc.nat(),
    noise: fc.uint8Array({ minLength: SECTOR, maxLength: SECTOR }),
  });

  const outcomes = { whole: 0, damagedAtStart: 0, damagedAtExport: 0 };
  for (const { source, kind, place, noise } of fc.sample(fc.noBias(plans), {
    seed: SEED,
    numRuns: Number(count),
  })) {
    const original = originals[source];
    const at = original.places[place % original.places.length];
    const file = path.join(mkdtempSync(path.join(folder, 'phone-')), 'garden.db');
    writeFileSync(file, DAMAGES[kind](Buffer.from(original.bytes), at, noise));
    const phone = new Phone({ file, permission: 'granted' });
    phone.files.markUsed();
    phone.photoFiles = new Set(original.photos);
    phone.reminders.pending = [{ id: 'due-2026-03-11', date: '2026-03-11' }];
    try {
      const outcome = await outcomeOfUse(phone, original);
      outcomes[outcome]++;
      assert.deepEqual([...phone.photoFiles], original.photos);
      if (outcome !== 'whole') await recover(phone);
      assert.ok(
        original.photos.every((name) => phone.photoFiles.has(name) || phone.photosSetAside.has(name)),
      );
    } catch (cause) {
      throw new Error(`File ${source}, ${kind} at byte ${at}`, { cause });
    }
    await phone.connection.close();
    rmSync(path.dirname(file), { recursive: true });
  }
  console.log(JSON.stringify(outcomes));
}

main(process.argv.slice(2));
