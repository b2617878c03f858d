import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FertilizerForm } from '@/lib/forms/forms';
import { accept, refuse } from '@/lib/result';
import type { Photos } from '@/lib/services';

import { logError } from './log';
import { shrinkPhoto } from './shrink-photo';

/** At any lower quality the picker decodes the photo at its full size. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

const folder = (): Directory => new Directory(Paths.document, 'photos');
const setAsideFolder = (): Directory => new Directory(Paths.document, 'photos-set-aside');
const formBehindPicker = (): File => new File(Paths.cache, 'form-behind-picker.json');

const namesIn = (place: Directory): string[] => (place.exists ? place.list() : []).map(({ name }) => name);

async function copy(name: string, from: Directory, to: Directory): Promise<void> {
  to.create({ idempotent: true });
  await new File(from, name).copy(new File(to, name), { overwrite: true });
}

/** Puts a small copy into the photo folder under a new name, and deletes the picker's cached one. */
async function keep(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const small = await shrinkPhoto(asset);
  const name = `${randomUUID()}.${small.extension}`;
  folder().create({ idempotent: true, intermediates: true });
  await new File(small.uri).move(new File(folder(), name));
  if (asset.uri.startsWith(Paths.cache.uri)) new File(asset.uri).delete();
  return name;
}

async function keepPendingPhoto(): Promise<string | null> {
  const pending = await ImagePicker.getPendingResultAsync();
  const asset = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
  return asset ? keep(asset) : null;
}

export const photos: Photos = {
  async add(source, form) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return refuse('denied');
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const savedForm = formBehindPicker();
    await savedForm.write(JSON.stringify(form));
    try {
      const asset = (await launch(PICKER_OPTIONS)).assets?.[0];
      return asset ? accept(await keep(asset)) : refuse('cancelled');
    } finally {
      if (savedForm.exists) savedForm.delete();
    }
  },

  async recover() {
    const savedForm = formBehindPicker();
    if (!savedForm.exists) return null;
    const text = await savedForm.text();
    savedForm.delete();
    const form = JSON.parse(text) as FertilizerForm;
    // What was typed is worth having back even without the photo.
    const photo = await keepPendingPhoto().catch(logError);
    return { ...form, photoUri: photo ?? form.photoUri };
  },

  list: async () => namesIn(folder()),
  locate: async (name) => new File(folder(), name).uri,
  setAside: (name) => copy(name, folder(), setAsideFolder()),
  listSetAside: async () => namesIn(setAsideFolder()),
  bringBack: (name) => copy(name, setAsideFolder(), folder()),
  async clearSetAside() {
    if (setAsideFolder().exists) setAsideFolder().delete();
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
