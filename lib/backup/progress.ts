import { LIST_NAMES, type ListName } from './format';

/** Rows handled between two reports of progress. */
export const BATCH_SIZE = 5000;

/** Told how much of the work is done, from 0 to 1. */
export type OnProgress = (done: number) => void;

export function countListRows(lists: Record<ListName, unknown[]>): number {
  return LIST_NAMES.reduce((sum, name) => sum + lists[name].length, 0);
}

/** Reports the start, and gives a function that adds to the count of rows done, and reports it. */
export function trackProgress(totalRows: number, onProgress: OnProgress): (rows: number) => void {
  let done = 0;
  onProgress(0);
  return (rows) => onProgress((done += rows) / Math.max(totalRows, 1));
}
