import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

export async function shrink(uri: string, longestSide: number): Promise<ImageRef> {
  const picture = Object.assign(new Image(), { src: uri });
  await picture.decode();
  return ImageManipulator.manipulate(uri)
    .resize(picture.width > picture.height ? { width: longestSide } : { height: longestSide })
    .renderAsync();
}
