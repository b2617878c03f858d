const KEY = 'databaseGeneration';

export function readGeneration(): number {
  return Number(localStorage.getItem(KEY));
}

export function startGeneration(generation: number): void {
  localStorage.setItem(KEY, String(generation));
}
