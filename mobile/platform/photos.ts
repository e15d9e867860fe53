import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { clearCameraFiles, keepPhoto } from './photoFiles';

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
async function shrinkAndKeep({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<Photo> {
  try {
    const small = await ImageManipulator.manipulate(uri)
      .resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
      .renderAsync();
    return { uri: await keepPhoto(small, uri) };
  } finally {
    clearCameraFiles();
  }
}

/** Null when the user backs out. Throws when there is no camera or the picture cannot be read. */
export async function takePhoto(): Promise<Photo | 'denied' | null> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    const { assets } = await ImagePicker.launchCameraAsync({
      mediaTypes: 'images',
      cameraType: ImagePicker.CameraType.back,
    });
    return assets?.[0] ? await shrinkAndKeep(assets[0]) : null;
  } catch (error) {
    // Android 9 and older also ask for storage, as the camera opens.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

/** The photo that was being taken when Android ended the app to free memory for the camera. */
export async function recoverPendingPhoto(): Promise<Photo | null> {
  const pending = await ImagePicker.getPendingResultAsync();
  const asset = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
  return asset ? shrinkAndKeep(asset) : null;
}
