import { BACKUP_VERSION, LIST_NAMES, type Backup, type ListName } from './format';
import { trackProgress, type OnProgress } from './progress';

export interface BackupSource {
  settings: Backup['settings'];
  rowCount: number;
  /** Hands over a list's rows, in as many batches as it likes. */
  readList(table: ListName, take: (rows: object[]) => void): Promise<void>;
}

function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** A backup file, with a row on each line so that a refusal's row can be found. */
export async function serializeBackup(
  source: BackupSource,
  exportedAt: string,
  onProgress: OnProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const advance = trackProgress(source.rowCount, onProgress);
  // Encoded piece by piece: as one string, a file with any Hindi in it takes two bytes for every letter.
  const parts: Uint8Array[] = [];
  const write = (text: string): void => void parts.push(new TextEncoder().encode(text));

  write(`{\n"schemaVersion":${BACKUP_VERSION},\n"exportedAt":"${exportedAt}",\n`);
  for (const table of LIST_NAMES) {
    write(`"${table}":[\n`);
    let separator = '';
    await source.readList(table, (rows) => {
      if (rows.length === 0) return;
      write(separator + rows.map((row) => JSON.stringify(row)).join(',\n'));
      separator = ',\n';
      advance(rows.length);
    });
    write('\n],\n');
  }
  const settings = { ...source.settings, schemaVersion: BACKUP_VERSION };
  write(`"settings":${JSON.stringify(settings)}\n}\n`);
  return joinBytes(parts);
}
