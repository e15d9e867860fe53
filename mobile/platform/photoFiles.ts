import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

const FOLDER = 'photos';

// Stored addresses are relative, because iOS moves the app's folder at each update.
const photoFile = (uri: string): File => new File(Paths.document, uri);

/** Saves the image in app storage and removes the camera's full-size original. */
export async function keepPhoto(image: ImageRef, originalUri: string): Promise<string> {
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  const uri = `${FOLDER}/${randomUUID()}.jpg`;
  new Directory(Paths.document, FOLDER).create({ idempotent: true });
  new File(saved.uri).move(photoFile(uri));
  const original = new File(originalUri);
  if (original.exists) original.delete();
  return uri;
}

export function displayUri(uri: string): string {
  return photoFile(uri).uri;
}

/** Null when the file is gone. */
export async function readPhoto(uri: string): Promise<Uint8Array | null> {
  const file = photoFile(uri);
  return file.exists ? file.bytes() : null;
}

export async function deletePhoto(uri: string): Promise<void> {
  const file = photoFile(uri);
  if (file.exists) file.delete();
}
