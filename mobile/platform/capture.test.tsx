import { readdirSync } from 'node:fs';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { device, wipeDevice } from '@/testing/jest/device';
import { captureLocation } from './location';
import { deletePhoto, readPhoto, takePhoto } from './photos';

beforeEach(wipeDevice);

test('a photo is kept under a relative address, without its original, until deleted', async () => {
  const { uri } = await takePhoto();
  expect(uri).toMatch(/^photos\//);
  expect(readdirSync(device.documents)).toEqual(['photos']);
  expect(await readPhoto(uri)).toBeInstanceOf(Uint8Array);
  await deletePhoto(uri);
  expect(await readPhoto(uri)).toBeNull();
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
