import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

// Where expo-image-picker and expo-image-manipulator write, in the cache, on both systems.
const SHOTS = 'ImagePicker';
const CAMERA_FOLDERS = [SHOTS, 'ImageManipulator'];

let photographer: string | undefined;

// Stored addresses are relative, because iOS moves the app's folder at each update.
const folderOf = (storeId: string): string => `photos/${storeId}`;
const photoFile = (uri: string): File => new File(Paths.document, uri);

const filesIn = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

/** New photos go to this user's folder, so that one user's can be swept without another's database. */
export function keepPhotosFor(storeId: string): void {
  photographer = storeId;
}

export async function keepPhoto(image: ImageRef, _originalUri: string): Promise<string> {
  if (!photographer) throw new Error('Nobody is signed in to keep the photo');
  const folder = folderOf(photographer);
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  const uri = `${folder}/${randomUUID()}.jpg`;
  new Directory(Paths.document, folder).create({ idempotent: true, intermediates: true });
  new File(saved.uri).move(photoFile(uri));
  return uri;
}

/** Full-size shots, whose EXIF may hold a home's position. */
export function clearCameraFiles(): void {
  try {
    for (const name of CAMERA_FOLDERS) {
      for (const file of filesIn(new Directory(Paths.cache, name))) file.delete();
    }
  } catch {
    // The system may be emptying the cache too, which must cost nobody a photo or a sign-in.
  }
}

/** An empty file, named for the member, says whose the next shot is. */
export function expectShotOf(memberId: string | undefined): void {
  clearCameraFiles();
  if (memberId) new File(Paths.cache, SHOTS, memberId).create({ intermediates: true });
}

/** The camera writes its shot even when the app has been ended behind it. */
export function findShotOf(memberId: string): string | undefined {
  if (!new File(Paths.cache, SHOTS, memberId).exists) return undefined;
  return filesIn(new Directory(Paths.cache, SHOTS)).find((file) => file.size)?.uri;
}

/** The files are listed first, so that a photo taken meanwhile is safe. */
export async function erasePhotosExcept(
  storeId: string,
  readKept: () => Promise<string[]>,
): Promise<void> {
  const folder = folderOf(storeId);
  const files = filesIn(new Directory(Paths.document, folder));
  const kept = new Set(await readKept());
  for (const file of files) if (!kept.has(`${folder}/${file.name}`)) file.delete();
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
