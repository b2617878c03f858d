import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '@/lib/services';

let exportUrl = '';

function clearExports(): void {
  URL.revokeObjectURL(exportUrl);
}

export const backupFiles: BackupFiles = {
  clearExports,

  async share(name, content) {
    clearExports();
    exportUrl = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: exportUrl, download: name }).click();
  },

  async pick() {
    const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
