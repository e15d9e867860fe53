import * as ImagePicker from 'expo-image-picker';
import { clearCameraFiles, expectShotOf, findShotOf, keepPhoto } from './photoFiles';
import { shrink } from './shrink';

export {
  clearCameraFiles,
  deletePhoto,
  displayUri,
  erasePhotosExcept,
  keepPhotosFor,
  readPhoto,
} from './photoFiles';

export interface Photo {
  /** What to store. Pass it through `displayUri` to show it. */
  uri: string;
}

const LONGEST_SIDE = 400;

/** Drawing the picture anew leaves its EXIF, and so the home's position, behind. */
async function shrinkAndKeep(uri: string): Promise<Photo> {
  try {
    return { uri: await keepPhoto(await shrink(uri, LONGEST_SIDE), uri) };
  } finally {
    clearCameraFiles();
  }
}

/**
 * Null when the user backs out. Throws when there is no camera or the picture cannot be read.
 * Only a photo taken with a `memberId` can be recovered.
 */
export async function takePhoto(memberId?: string): Promise<Photo | 'denied' | null> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  expectShotOf(memberId);
  try {
    const { assets } = await ImagePicker.launchCameraAsync({
      mediaTypes: 'images',
      cameraType: ImagePicker.CameraType.back,
    });
    const shot = assets?.[0];
    return shot ? await shrinkAndKeep(shot.uri) : null;
  } catch (error) {
    // Android 9 and older also ask for storage, as the camera opens.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

/**
 * The photo that was being taken when Android ended the app to free memory for the camera.
 * `getPendingResultAsync` cannot give it: Expo saves what it needs in onDestroy, which a kill skips.
 */
export async function recoverPendingPhoto(memberId: string): Promise<Photo | null> {
  const shot = findShotOf(memberId);
  return shot ? shrinkAndKeep(shot) : null;
}
