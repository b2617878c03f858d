// Imports damaged and hostile files. It runs in a process of its own, so that its time and memory can be capped.
import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { describeRefusal } from '@/lib/backup/describe';
import { TRANSLATIONS } from '@/lib/text/i18n';

import { Phone } from '../../support/phone';
import { sampleGarden } from '../../support/sample-backup';

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

function places(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...places(value[key])]);
}

function mutations(valid) {
  const everyValue = places(JSON.parse(valid)).map(([holder, key]) => holder[key]);
  const odd = fc.constantFrom(undefined, '', '__proto__', '9999-12-31', '1900-01-01', 1e308, -0, 0.1 + 0.2);
  const replacement = fc.oneof(fc.jsonValue(), odd, fc.constantFrom(...everyValue));
  const valueChanged = fc.tuple(fc.nat(), replacement).map(([index, value]) => {
    const file = JSON.parse(valid);
    const [holder, key] = places(file)[index % everyValue.length];
    holder[key] = value;
    return JSON.stringify(file);
  });
  const byteChanged = fc
    .tuple(fc.nat(valid.length - 1), fc.nat(255))
    .map(([index, byte]) => Buffer.from(valid).fill(byte, index, index + 1));
  const cutShort = fc.nat(valid.length).map((length) => valid.slice(0, length));
  return fc.sample(fc.oneof(valueChanged, valueChanged, byteChanged, cutShort), {
    seed: Number(process.env.SEED ?? 2026),
    numRuns: Number(process.env.RUNS ?? 600),
  });
}

async function main() {
  const phone = await Phone.planted();
  await phone.importFile(sampleGarden(phone.today, 'hi', { remindersEnabled: true, followUps: true }));
  const valid = await phone.exportFile();
  const files = [
    ...mutations(valid),
    nested(1_000_000),
    '{"a":'.repeat(1_000_000),
    valid.replace('"groups":[', `"groups":[${nested(1_000_000)},`),
    valid.replace('"groups":[', `"extra":${nested(1_000_000)},"groups":[`),
    valid.replace('"groups":[', `"groups":[${'{},'.repeat(1_000_000)}`),
    valid.replace('"name":"', `"name":"${'क'.repeat(10_000_000)}`),
    Buffer.alloc(65 * 2 ** 20, ' '),
  ];

  const outcomes = { imported: 0, refused: 0 };
  for (const file of files) {
    const before = phone.connection.dump();
    const result = await phone.importFile(file);
    outcomes[result.ok ? 'imported' : 'refused']++;
    if (result.ok) {
      for (const table of ['groups', 'fertilizers', 'feedingEvents', 'eventGroups']) {
        assert.equal(phone.rows(table).length, result.value[table].length);
      }
      assert.deepEqual(phone.connection.sqlite.pragma('foreign_key_check'), []);
      assert.ok(
        (await phone.importFile(await phone.exportFile())).ok,
        'what was imported can be exported and imported',
      );
    } else {
      assert.deepEqual(phone.connection.dump(), before);
      assert.doesNotMatch(describeRefusal(TRANSLATIONS.en.t, result.refusal), /problem\.|backup\.refusal|{{/);
    }
    assert.deepEqual(phone.errors, []);
  }
  console.log(JSON.stringify(outcomes));
}

main();
