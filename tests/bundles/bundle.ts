import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { Script } from 'node:vm';

import { Platform } from './platform';

/** Filled by `npm run test:bundles`. */
const EXPORT_FOLDER = 'test-results/bundles';

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const file = `${EXPORT_FOLDER}/${readJson(`${EXPORT_FOLDER}/metadata.json`).fileMetadata[Platform.OS].bundle}`;

export const bundle = new Script(readFileSync(file, 'utf8'), { filename: 'bundle.js' });

/** Replaces the positions in a stack trace with the files and lines that they were built from. */
export function traceToSources(trace) {
  const map = new SourceMap(readJson(`${file}.map`));
  return trace.replace(/bundle\.js:(\d+):(\d+)/g, (position, line, column) => {
    const { fileName, lineNumber } = map.findOrigin(Number(line), Number(column));
    return fileName ? `${fileName}:${lineNumber}` : position;
  });
}
