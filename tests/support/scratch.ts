import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives paths in a folder that is removed when the test file ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'fertilizer-tracker-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return (name = '') => path.join(folder, name);
}
