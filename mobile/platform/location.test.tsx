import {
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { searchLocation, stopLocationSearch, useLocationSearch } from '@/stores/locationSearch';
import { captureLocation } from './location';

const MINUTE = 60_000;
const remove = jest.fn();
let report;

const fix = (accuracy, latitude = 11.7, timestamp = Date.now()) =>
  report({ coords: { latitude, longitude: 37.6, accuracy }, timestamp });
const locate = () => captureLocation(new AbortController().signal);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  remove.mockClear();
  watchPositionAsync.mockImplementation(async (_options, callback) => {
    report = callback;
    return { remove };
  });
});
afterEach(() => jest.useRealTimers());

test('a cold receiver is given minutes, through rough fixes, and is then switched off', async () => {
  const result = locate();
  await pass(MINUTE);
  fix(2000, 11.9);
  await pass(3 * MINUTE);
  fix(15);
  expect(await result).toEqual({ lat: 11.7, lng: 37.6 });
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  ['noFix', () => {}],
  ['inexact', () => fix(2000)],
])('a search that runs out says %s', async (cause, meanwhile) => {
  const result = locate();
  await pass(MINUTE);
  meanwhile();
  await pass(4 * MINUTE);
  expect(await result).toBe(cause);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('a fix that comes after a long sleep of the screen is not taken for the house', async () => {
  const result = locate();
  await pass(0);
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  fix(15);
  expect(await result).toBe('noFix');
});

test("an old stamp marks the last household's position on iOS, and a wrong clock on Android", async () => {
  const result = locate();
  await pass(0);
  fix(15, 11.9, Date.now() - 10 * MINUTE);
  fix(15);
  expect((await result).lat).toBe(Platform.OS === 'ios' ? 11.7 : 11.9);
});

test.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
])('the permission %j is answered at once', async (permission, cause) => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce(permission);
  expect(await locate()).toBe(cause);
});

test('location that is left off is named, and Android asks for it only then', async () => {
  watchPositionAsync.mockImplementation(async ({ mayShowUserSettingsDialog }) => {
    throw { code: mayShowUserSettingsDialog ? 'ERR_LOCATION_SETTINGS_UNSATISFIED' : 'ERR_OTHER' };
  });
  expect(await locate()).toBe('failed');
  hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await locate()).toBe('off');
});

test('a search ends when its family is left, so that the next house is not taken for theirs', async () => {
  const onFound = jest.fn();
  const search = searchLocation('almaz', onFound);
  await pass(MINUTE);
  stopLocationSearch('almaz');
  fix(15);
  await search;
  expect(onFound).not.toHaveBeenCalled();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(useLocationSearch.getState().almaz).toBeUndefined();
});
