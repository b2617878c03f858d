// The photo and backup-file wrappers, on expo-file-system's in-memory file system.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { recoverFromLastRun } from '@/lib/actions/photos';
import { backupFiles } from '@/utils/backup-files';
import { photos } from '@/utils/photos';

import { Phone } from '../support/phone';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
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
  for (const folder of [Paths.cache, Paths.document]) folder.list().forEach((entry) => entry.delete());
});

test('a photo is copied into app storage under a bare new name, with its extension', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(await picked('IMG_1.heic'));
  const { value: name } = await photos.add('library', form);
  expect(name).toMatch(/^[\w-]{36}\.heic$/);
  expect(await new File(await photos.locate(name)).text()).toBe('content');
  expect(cacheFiles()).toEqual([]);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await photos.remove(name);
  await photos.remove(name);
  expect(await photos.list()).toEqual([]);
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

test("import takes a file of any type, and deletes the picker's copy", async () => {
  getDocumentAsync.mockResolvedValue(await picked('backup.bin'));
  const file = await backupFiles.pick();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect([file.size, Buffer.from(await file.read()).toString()]).toEqual([7, 'content']);
  file.release();
  expect(cacheFiles()).toEqual([]);
});
