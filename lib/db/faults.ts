/** A cause that the grower can act on. */
export type StorageFault = 'damaged' | 'locked' | 'full' | 'newerVersion' | 'otherTab';

export class StorageError extends Error {
  constructor(readonly fault: StorageFault) {
    super(`The database cannot be used: ${fault}`);
  }
}

// Each driver wraps SQLite's errors in its own way, and all keep its wording.
const WORDINGS: [StorageFault, RegExp][] = [
  ['damaged', /disk image is malformed|malformed database schema|not a database|unsupported file format/],
  // A garbled header, and garbled values: the only JSON that the app binds comes from JSON.stringify.
  ['damaged', /readonly database|malformed JSON|JSON cannot hold BLOB/],
  ['locked', /database (table )?is locked/],
  ['full', /disk is full/],
];

export function faultOf(error: unknown): StorageFault | null {
  if (error instanceof StorageError) return error.fault;
  return WORDINGS.find(([, wording]) => wording.test(String(error)))?.[0] ?? null;
}
