import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles } from '@/lib/services';

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

function clearExports(): void {
  if (exportFolder().exists) exportFolder().delete();
}

export const backupFiles: BackupFiles = {
  clearExports,

  async share(name, content) {
    // The receiving app may read the file long after the sheet closes, so it stays until the next export.
    clearExports();
    exportFolder().create({ intermediates: true });
    const file = new File(exportFolder(), name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Any type: some phones label JSON otherwise, and a filter would grey out a good backup.
    // No copy: Android would make it on the main thread, before the size can be checked.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      size: asset.size ?? file.size,
      read: () => file.bytes(),
      release() {
        // iOS hands over a copy all the same. On Android this is the grower's own file.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
