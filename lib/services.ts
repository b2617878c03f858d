import type { Storage } from './db/storage';
import type { FertilizerForm } from './forms/forms';
import type { Reminders } from './reminders/reminders';
import type { Result } from './result';
import type { Clock } from './time/clock';

export type PhotoSource = 'camera' | 'library';

export interface Photos {
  /** Lets the grower pick a photo for `form`, copies it into app storage and gives its file name. */
  add(source: PhotoSource, form: FertilizerForm): Promise<Result<string, 'cancelled' | 'denied'>>;
  /** The form that was open if Android killed the app during `add`, with the photo if that survived. */
  recover?(): Promise<FertilizerForm | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** Copies a photo of a damaged database to where only `clearSetAside` deletes it. */
  setAside(name: string): Promise<void>;
  listSetAside(): Promise<string[]>;
  /** Copies a photo that was set aside back among those in use. */
  bringBack(name: string): Promise<void>;
  clearSetAside(): Promise<void>;
  /** An address that an image view can show. */
  locate(name: string): Promise<string>;
}

export interface PickedFile {
  size: number;
  read(): Promise<Uint8Array>;
  /** Deletes the picker's copy, if it made one. */
  release(): void;
}

export interface BackupFiles {
  /** Resolves in the same way whether the grower shared the file or cancelled. */
  share(name: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  pick(): Promise<PickedFile | null>;
  clearExports(): void;
}

/** What the app needs from the device, apart from its database. */
export interface Device {
  reminders: Reminders;
  photos: Photos;
  backupFiles: BackupFiles;
  clock: Clock;
  newId: () => string;
  logError: (error: unknown) => void;
}

/** `app/device-services.ts` builds the real ones. */
export interface Services extends Device {
  storage: Storage;
}
