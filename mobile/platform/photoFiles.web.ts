import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_PREFIX = 'data:image/jpeg;base64,';

/** A blob: address dies with the page, so the picture itself is the address. */
export async function keepPhoto(image: ImageRef, originalUri: string): Promise<string> {
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
  URL.revokeObjectURL(originalUri);
  URL.revokeObjectURL(saved.uri);
  return JPEG_PREFIX + saved.base64;
}

export function displayUri(uri: string): string {
  return uri;
}

export async function readPhoto(uri: string): Promise<Uint8Array | null> {
  if (!uri.startsWith(JPEG_PREFIX)) return null;
  return Uint8Array.from(atob(uri.slice(JPEG_PREFIX.length)), (byte) => byte.charCodeAt(0));
}

/** The picture goes with the record that holds it. */
export async function deletePhoto(_uri: string): Promise<void> {}

// With no files, a browser has no folders to keep apart and nothing to sweep.
export function keepPhotosFor(): void {}
export function clearCameraFiles(): void {}
export async function erasePhotosExcept(): Promise<void> {}
export function expectShotOf(): void {}
export function findShotOf(): undefined {}
