import hash from '@emotion/hash';

import { onceForEach } from '../lists';
import type { DuePair } from '../rules/due-pairs';

// With follow-ups a pair is in sixteen notifications, and is hashed for only the first.
const hashOf = onceForEach((pair: DuePair) => parseInt(hash(`${pair.mix} ${pair.groupId}`), 36));

/** Stands for a set of pairs and their doses. A sum, so that a rename which reorders them leaves it alone. */
export function digestOf(pairs: DuePair[]): string {
  return `${pairs.length}-${pairs.reduce((sum, pair) => sum + hashOf(pair), 0).toString(36)}`;
}
