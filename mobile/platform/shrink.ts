import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

/** Decodes straight to the small size. The manipulator's own resize first holds a 13 MP shot whole, in 52 MB. */
export async function shrink(uri: string, longestSide: number): Promise<ImageRef> {
  try {
    const small = await Image.loadAsync(uri, { maxWidth: longestSide, maxHeight: longestSide });
    return await ImageManipulator.manipulate(small).renderAsync();
  } finally {
    // The decoder keeps a copy of what it loads, which would outlast a sign-out.
    await Image.clearDiskCache();
  }
}
