const GENERATION = 'databaseGeneration';
const USED = 'databaseMade';

export function readGeneration(): number {
  return Number(localStorage.getItem(GENERATION));
}

export function startGeneration(generation: number): void {
  localStorage.setItem(GENERATION, String(generation));
}

export function isMarkedUsed(): boolean {
  return localStorage.getItem(USED) !== null;
}

export function markUsed(): void {
  localStorage.setItem(USED, '');
}
