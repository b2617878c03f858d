import { randomUUID } from 'expo-crypto';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { accept, refuse } from '@/lib/result';
import type { Photos } from '@/lib/services';

import { shrinkPhoto } from './shrink-photo';

const IN_USE = 'photos';
const SET_ASIDE = 'photos-set-aside';

const objectUrls = new Map<string, string>();

async function folder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function read(folderName: string, name: string): Promise<File> {
  return (await (await folder(folderName)).getFileHandle(name)).getFile();
}

async function write(folderName: string, name: string, photo: Blob): Promise<void> {
  const handle = await (await folder(folderName)).getFileHandle(name, { create: true });
  await photo.stream().pipeTo(await handle.createWritable());
}

async function remove(name: string): Promise<void> {
  await (await folder(IN_USE)).removeEntry(name);
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export const photos: Photos = {
  remove,

  async add(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return refuse('cancelled');
    const small = await shrinkPhoto(asset).finally(() => URL.revokeObjectURL(asset.uri));
    const name = `${randomUUID()}.${small.extension}`;
    await write(IN_USE, name, await (await fetch(small.uri)).blob());
    URL.revokeObjectURL(small.uri);
    return accept(name);
  },

  list: async () => Array.fromAsync((await folder(IN_USE)).keys()),

  async locate(name) {
    const url = objectUrls.get(name) ?? URL.createObjectURL(await read(IN_USE, name));
    objectUrls.set(name, url);
    return url;
  },

  setAside: async (name) => write(SET_ASIDE, name, await read(IN_USE, name)),
  listSetAside: async () => Array.fromAsync((await folder(SET_ASIDE)).keys()),
  bringBack: async (name) => write(IN_USE, name, await read(SET_ASIDE, name)),

  async clearSetAside() {
    const setAside = await folder(SET_ASIDE);
    for (const name of await Array.fromAsync(setAside.keys())) await setAside.removeEntry(name);
  },
};
