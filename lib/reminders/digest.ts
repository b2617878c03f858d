import hash from '@emotion/hash';

import type { DuePair } from '../due-pairs';

// With follow-ups a pair is in sixteen notifications, and is hashed for only the first.
const hashes = new WeakMap<DuePair, number>();

function hashOf(pair: DuePair): number {
  const value = hashes.get(pair) ?? parseInt(hash(`${pair.mix} ${pair.groupId}`), 36);
  hashes.set(pair, value);
  return value;
}

/** Stands for a set of pairs and their doses. A sum, so that a rename which reorders them leaves it alone. */
export function digestOf(pairs: DuePair[]): string {
  return `${pairs.length}-${pairs.reduce((sum, pair) => sum + hashOf(pair), 0).toString(36)}`;
}
