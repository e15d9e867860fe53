import { readdirSync } from 'node:fs';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { device, wipeDevice } from '@/testing/jest/device';
import {
  deletePhoto,
  erasePhotosExcept,
  keepPhotosFor,
  readPhoto,
  recoverPendingPhoto,
  takePhoto,
} from './photos';

beforeEach(() => {
  wipeDevice();
  keepPhotosFor('a');
});

const cachedPictures = () =>
  readdirSync(device.cache, { recursive: true }).filter((name) => name.endsWith('.jpg'));

test('a photo is kept under a relative address, without its original, until deleted', async () => {
  const { uri } = await takePhoto();
  expect(uri).toMatch(/^photos\/a\//);
  expect(cachedPictures()).toEqual([]);
  expect(await readPhoto(uri)).toBeInstanceOf(Uint8Array);
  await deletePhoto(uri);
  expect(await readPhoto(uri)).toBeNull();
});

test('a shot that cannot be shrunk is not left in the cache', async () => {
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce(() => {
    throw new Error('Out of memory');
  });
  await expect(takePhoto()).rejects.toThrow('Out of memory');
  expect(cachedPictures()).toEqual([]);
});

test("a sweep spares photos in use, one taken meanwhile, and other users'", async () => {
  const [used, retaken] = [await takePhoto(), await takePhoto()];
  keepPhotosFor('b');
  const others = await takePhoto();
  keepPhotosFor('a');
  let meanwhile;
  await erasePhotosExcept('a', async () => {
    meanwhile = await takePhoto();
    return [used.uri];
  });
  expect(await readPhoto(retaken.uri)).toBeNull();
  for (const { uri } of [used, meanwhile, others]) expect(await readPhoto(uri)).not.toBeNull();
});

test('a shot that the app was ended behind goes to its own member only, and once', async () => {
  launchCameraAsync.mockResolvedValueOnce({ assets: null });
  await takePhoto('almaz');
  expect(await recoverPendingPhoto('almaz')).toBeNull();

  await launchCameraAsync();
  expect(await recoverPendingPhoto('dawit')).toBeNull();
  expect(await readPhoto((await recoverPendingPhoto('almaz')).uri)).not.toBeNull();
  expect(await recoverPendingPhoto('almaz')).toBeNull();
});

test('a refused camera is an answer, whichever permission was refused', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await takePhoto()).toBe('denied');
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await takePhoto()).toBe('denied');
});

test('a shot is decoded at its final size, and the decoder keeps no copy of the face', async () => {
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate');
  Image.clearDiskCache.mockClear();
  await takePhoto();
  expect(Image.loadAsync.mock.lastCall[1]).toEqual({ maxWidth: 400, maxHeight: 400 });
  expect(manipulate).toHaveBeenLastCalledWith(await Image.loadAsync.mock.results.at(-1).value);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
