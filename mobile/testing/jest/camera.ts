import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { device } from './device';

const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function newPicture(folder: string): string {
  mkdirSync(join(device.cache, folder), { recursive: true });
  const uri = join(device.cache, folder, `${randomUUID()}.jpg`);
  writeFileSync(uri, EMPTY_JPEG);
  return uri;
}

export const imagePicker = {
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({
    assets: [{ uri: newPicture('ImagePicker'), width: 3000, height: 4000 }],
  })),
};

const image = { saveAsync: async () => ({ uri: newPicture('ImageManipulator') }) };

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) },
};

export const imageDecoder = {
  Image: {
    loadAsync: jest.fn(async () => ({ width: 300, height: 400 })),
    clearDiskCache: jest.fn(async () => true),
  },
};
