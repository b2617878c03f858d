import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';

import { Phone, valueOf } from '../support/phone';
import { scratchFolder } from '../support/scratch';

const KILLS = Number(process.env.KILLS ?? 12);
const FILES = Number(process.env.FILES ?? 120);
const scratch = scratchFolder();
const script = (name) => ['--import', 'tsx', path.join(__dirname, 'processes', name)];

test(
  `after each of ${KILLS} kills in mid-write, the file holds the old state or the new`,
  async () => {
    const file = scratch('killed.db');
    const delays = fc.sample(fc.noBias(fc.nat(60)), {
      seed: Number(process.env.SEED ?? 2026),
      numRuns: KILLS,
    });
    for (const [round, delay] of delays.entries()) {
      const writer = spawn(process.execPath, [...script('endless-writer.ts'), file, String(round)], {
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const closed = once(writer, 'close');
      const states = [];
      const writing = new Promise((resolve) =>
        writer.stdout.on(
          'data',
          (lines) => states.push(...String(lines).trim().split('\n')) > 1 && resolve(),
        ),
      );
      await Promise.race([writing, closed]);
      await sleep(delay);
      writer.kill('SIGKILL');
      expect(await closed).toEqual([null, 'SIGKILL']);

      const { connection } = await Phone.start({ file });
      expect(connection.sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
      expect(states.slice(-2)).toContain(connection.fingerprint());
      connection.sqlite.close();
    }
  },
  60_000 + KILLS * 10_000,
);

test('a first launch that is killed before any of its statements opens the next time', async () => {
  for (let statements = 0; ; statements++) {
    const file = scratch(`first-${statements}.db`);
    const launch = spawnSync(process.execPath, [...script('first-launch.ts'), file, String(statements)], {
      timeout: 60_000,
    });
    const phone = await Phone.start({ file });
    valueOf(await phone.addGroup('Roses'));
    expect(phone.errors).toEqual([]);
    if (launch.signal === 'SIGKILL') continue;
    expect([launch.status, statements > 10]).toEqual([0, true]);
    break;
  }
});

test(
  `each of ${FILES} randomly damaged files is called damaged, or exports all its rows`,
  () => {
    const output = execFileSync(process.execPath, [...script('random-damage.ts'), scratch(), String(FILES)], {
      timeout: 60_000 + FILES * 500,
    });
    const { whole, damagedAtStart, damagedAtExport } = JSON.parse(String(output));
    expect(whole + damagedAtStart + damagedAtExport).toBe(FILES);
    expect(Math.min(whole, damagedAtStart, damagedAtExport)).toBeGreaterThan(FILES / 20);
  },
  70_000 + FILES * 500,
);

test('damaged and hostile backups are refused or imported whole, in a capped process', () => {
  const output = execFileSync(
    process.execPath,
    ['--max-old-space-size=384', ...script('hostile-backups.ts')],
    { timeout: 110_000 },
  );
  const { imported, refused } = JSON.parse(String(output));
  expect(imported).toBeGreaterThan(20);
  expect(refused).toBeGreaterThan(200);
});
