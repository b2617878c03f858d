// The phone's photo folder, share sheet and file picker, kept in fields of a `Phone`.
import { randomUUID } from 'node:crypto';

import { accept } from '@/lib/result';

export class FakeFiles {
  photoFiles = new Set<string>();
  photosSetAside = new Set<string>();
  exported: { name: string; content: Uint8Array } | null = null;
  fileToPick: Uint8Array | null = null;

  fileServices() {
    return {
      photos: {
        add: async () => {
          const name = `${randomUUID()}.jpg`;
          this.photoFiles.add(name);
          return accept(name);
        },
        list: async () => [...this.photoFiles],
        remove: async (name) => void this.photoFiles.delete(name),
        setAside: async (name) => void this.photosSetAside.add(name),
        listSetAside: async () => [...this.photosSetAside],
        bringBack: async (name) => void this.photoFiles.add(name),
        clearSetAside: async () => this.photosSetAside.clear(),
        locate: async (name) => `file:///photos/${name}`,
      },
      backupFiles: {
        share: async (name, content) => void (this.exported = { name, content }),
        pick: async () =>
          this.fileToPick && {
            size: this.fileToPick.length,
            read: async () => this.fileToPick,
            release() {},
          },
        clearExports: () => (this.exported = null),
      },
    };
  }
}
