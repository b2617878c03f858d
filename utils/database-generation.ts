import { Directory, Paths } from 'expo-file-system';

/** Holds an empty folder for each database that was set aside. Unlike a file's text, that is never half written. */
const markers = (): Directory => new Directory(Paths.document, 'generations');

export function readGeneration(): number {
  return markers().exists ? markers().list().length : 0;
}

export function startGeneration(generation: number): void {
  new Directory(markers(), String(generation)).create({ intermediates: true });
}
