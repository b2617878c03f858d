import { readFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

const PAGE_SIZE = 16384;

/** Overwrites one of the pages that hold a table or an index. The seed picks which. */
function spoilPage(name) {
  return (bytes, file, seed) => {
    const sqlite = new BetterSqlite(file);
    const pages = sqlite
      .prepare("SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf'")
      .pluck()
      .all(name);
    sqlite.close();
    const start = (pages[seed % pages.length] - 1) * PAGE_SIZE;
    return bytes.fill(0xa5, start, start + PAGE_SIZE);
  };
}

export const DAMAGES = {
  'the header': (bytes) => bytes.fill(0xa5, 0, 100),
  "the header's version": (bytes, _file, seed) => bytes.fill(seed % 2 ? 0xa5 & 0x7f : 0, 60, 64),
  "the groups' page": spoilPage('groups'),
  "the settings' page": spoilPage('settings'),
  'a page of feedings': spoilPage('feedingEvents'),
  'a page of an index': spoilPage('eventGroupsByGroup'),
  'its end, cut off': (bytes, _file, seed) =>
    bytes.subarray(0, Math.floor(bytes.length * (0.3 + (seed % 7) / 10))),
};

/** The bytes of a closed database file, with that damage. */
export function damaged(file, kind, seed = 0) {
  return DAMAGES[kind](readFileSync(file), file, seed);
}
