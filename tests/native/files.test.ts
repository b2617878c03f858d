// The photo and backup-file wrappers, on expo-file-system's in-memory file system.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickBackup } from '@/lib/actions/backup';
import { recoverFromLastRun } from '@/lib/actions/photos';
import { backupFiles } from '@/utils/backup-files';
import { photos } from '@/utils/photos';

import { Phone } from '../support/phone';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const form = { id: 'Liquid feed', name: 'Half typed', photoUri: null };
const cacheFiles = () => new Directory(Paths.cache).list().map(({ name }) => name);

async function picked(name) {
  const file = new File(Paths.cache, name);
  await file.write('content');
  return { canceled: false, assets: [{ uri: file.uri }] };
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockImplementation((uri, { maxWidth, maxHeight }) => ({
    release() {},
    async renderAsync() {
      const content = `${await new File(uri).text()} within ${maxWidth} by ${maxHeight}`;
      return {
        release() {},
        async saveAsync({ format }) {
          const copy = new File(Paths.cache, 'small');
          await copy.write(`${content} as ${format}`);
          return { uri: copy.uri };
        },
      };
    },
  }));
  for (const folder of [Paths.cache, Paths.document]) folder.list().forEach((entry) => entry.delete());
});

test('a photo is scaled down as it is decoded, and kept in app storage under a bare new name', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await picked('IMG_1.heic'));
  const { value: name } = await photos.add('library', form);
  expect(name).toMatch(/^[\w-]{36}\.jpg$/);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ quality: 1 }));
  expect(await new File(await photos.locate(name)).text()).toBe('content within 1600 by 1600 as jpeg');
  expect(cacheFiles()).toEqual([]);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await photos.remove(name);
  await photos.remove(name);
  expect(await photos.list()).toEqual([]);
});

test('a picture that may be transparent is kept as a PNG', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await picked('label.PNG'));
  const { value: name } = await photos.add('library', form);
  expect([name.slice(-4), await new File(await photos.locate(name)).text()]).toEqual([
    '.png',
    'content within 1600 by 1600 as png',
  ]);
});

test('a denied camera, a cancelled picker and an unreadable source leave no file', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.add('camera', form)).toEqual({ ok: false, refusal: 'denied' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.add('library', form)).toEqual({ ok: false, refusal: 'cancelled' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: `${Paths.cache.uri}gone.jpg` }] });
  await expect(photos.add('library', form)).rejects.toThrow();
  expect([await photos.list(), cacheFiles()]).toEqual([[], []]);
});

test('a form that Android killed behind the camera comes back once, with its photo, and strays are swept', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await picked('stray.jpg'));
  await photos.add('library', form);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  photos.add('camera', form);

  const phone = await Phone.planted();
  const garden = { ...phone.garden, photos };
  ImagePicker.getPendingResultAsync.mockResolvedValue(await picked('shot.jpg'));
  const { fertilizer, recovered } = await recoverFromLastRun(garden);
  expect([fertilizer.name, recovered.name]).toEqual(['Liquid feed', 'Half typed']);
  expect(await photos.list()).toEqual([recovered.photoUri]);
  expect(await recoverFromLastRun(garden)).toBeNull();
});

test('an export is shared as a file, and stays until the next one', async () => {
  await backupFiles.share('first.json', Uint8Array.of(49));
  await backupFiles.share('second.json', Uint8Array.of(50));
  const [first, second] = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect(second.uri).toMatch(/^file:\/\/.*second\.json$/);
  expect([first.exists, await second.text()]).toEqual([false, '2']);
  backupFiles.clearExports();
  expect(cacheFiles()).toEqual([]);
});

test('a photo that is set aside can be brought back until that folder is cleared', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await picked('bag.jpg'));
  const { value: name } = await photos.add('library', form);
  await photos.setAside(name);
  await photos.remove(name);
  const kept = new File(Paths.document, 'photos-set-aside', name);
  expect([await photos.list(), kept.exists]).toEqual([[], true]);
  await photos.bringBack(name);
  expect([await photos.list(), await photos.listSetAside()]).toEqual([[name], [name]]);
  await photos.clearSetAside();
  expect([await photos.list(), await photos.listSetAside()]).toEqual([[name], []]);
});

test('a 2 GB video is refused by its size, with no copy asked for and nothing read', async () => {
  const [{ uri }] = (await picked('video.mp4')).assets;
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, size: 2e9 }] });
  const read = jest.spyOn(File.prototype, 'bytes');
  expect((await pickBackup({ backupFiles }, () => {})).refusal).toEqual({ reason: 'tooLarge' });
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
  expect(read).not.toHaveBeenCalled();
});

test("import takes a file of any type, and deletes iOS's copy but never the grower's own file on Android", async () => {
  getDocumentAsync.mockResolvedValue(await picked('backup.bin'));
  const file = await backupFiles.pick();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect([file.size, Buffer.from(await file.read()).toString()]).toEqual([7, 'content']);
  file.release();
  expect(cacheFiles()).toEqual(Platform.OS === 'ios' ? [] : ['backup.bin']);
});
