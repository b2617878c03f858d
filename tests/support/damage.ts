import { readFileSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

export const PAGE_SIZE = 16384;

/** Where one of the pages that hold a table or an index starts. The seed picks which. */
export function pageStart(file, name, seed = 0) {
  const sqlite = new BetterSqlite(file);
  const starts = sqlite
    .prepare("SELECT pgoffset FROM dbstat WHERE name = ? AND pagetype = 'leaf'")
    .pluck()
    .all(name);
  sqlite.close();
  return starts[seed % starts.length];
}

function spoilPage(name, byte = 0xa5, length = PAGE_SIZE) {
  return (bytes, file, seed) => {
    const end = pageStart(file, name, seed) + PAGE_SIZE;
    return bytes.fill(byte, end - length, end);
  };
}

export const DAMAGES = {
  'the header': (bytes) => bytes.fill(0xa5, 0, 100),
  "the header's version": (bytes, _file, seed) => bytes.fill(seed % 2 ? 0xa5 & 0x7f : 0, 60, 64),
  "the header's leave to write": (bytes) => bytes.fill(5, 18, 19),
  'all of it, emptied': (bytes) => bytes.subarray(0, 0),
  "the end of the fertilizers' page": spoilPage('fertilizers', 0, 4096),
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
