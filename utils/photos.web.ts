import { randomUUID } from 'expo-crypto';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { accept, refuse } from '@/lib/result';
import type { Photos } from '@/lib/services';

const objectUrls = new Map<string, string>();

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
}

export const photos: Photos = {
  async add(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
    if (!asset?.file) return refuse('cancelled');
    URL.revokeObjectURL(asset.uri);
    // The picker gives a file that it cannot decode no size.
    if (asset.width === 0) throw new Error(`${asset.file.name} is not a readable image`);
    const name = randomUUID();
    const handle = await (await folder()).getFileHandle(name, { create: true });
    await asset.file.stream().pipeTo(await handle.createWritable());
    return accept(name);
  },

  list: async () => Array.fromAsync((await folder()).keys()),

  async locate(name) {
    const handle = await (await folder()).getFileHandle(name);
    const url = objectUrls.get(name) ?? URL.createObjectURL(await handle.getFile());
    objectUrls.set(name, url);
    return url;
  },

  async remove(name) {
    await (await folder()).removeEntry(name);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
};
