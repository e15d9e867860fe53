import { readdirSync } from 'node:fs';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { device, wipeDevice } from '@/testing/jest/device';
import { captureLocation } from './location';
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

test('a refused location is told apart from a fix that never comes', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await captureLocation()).toBe('denied');

  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const result = captureLocation();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await result).toBe('unavailable');
});

test("a point kilometres wide is not taken for a household's position", async () => {
  const coords = { latitude: 11.7, longitude: 37.6 };
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { ...coords, accuracy: 2000 } });
  expect(await captureLocation()).toBe('unavailable');
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { ...coords, accuracy: 15 } });
  expect(await captureLocation()).toEqual({ lat: 11.7, lng: 37.6 });
});

test.each([true, false])(
  'Android may ask to turn location on only when it is off (on: %s)',
  async (on) => {
    hasServicesEnabledAsync.mockResolvedValueOnce(on);
    await captureLocation();
    expect(getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(!on);
  },
);
