import { Directory, Paths } from 'expo-file-system';

// Markers are empty folders. Unlike a file's text, those are never half written.
const generations = (): Directory => new Directory(Paths.document, 'generations');
const used = (): Directory => new Directory(Paths.document, 'database-made');

export function readGeneration(): number {
  const started = generations().exists ? generations().list() : [];
  return Math.max(0, ...started.map(({ name }) => Number(name)).filter(Number.isInteger));
}

export function startGeneration(generation: number): void {
  new Directory(generations(), String(generation)).create({ intermediates: true });
}

export function isMarkedUsed(): boolean {
  return used().exists;
}

export function markUsed(): void {
  used().create({ idempotent: true });
}
