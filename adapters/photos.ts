import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalPhoto, PhotoService } from '@/lib/services/photos';

import { createPermission } from './permissions';

/** Large enough to keep a handwritten prescription legible. */
const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

export async function encodePhoto({ uri, width, height }: LocalPhoto): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const photos: PhotoService = {
  cameraPermission: createPermission(ImagePicker.getCameraPermissionsAsync, ImagePicker.requestCameraPermissionsAsync),
  async takePhoto() {
    return (await ImagePicker.launchCameraAsync()).assets ?? [];
  },
  async choosePhotos(maxCount) {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    const { assets } = await ImagePicker.launchImageLibraryAsync(options);
    return assets?.slice(0, maxCount) ?? [];
  },
  async cropPhoto(photo, region) {
    const image = await ImageManipulator.manipulate(photo.uri).crop(region).renderAsync();
    // The upload compresses it, and compressing twice would blur handwriting.
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
    return { uri, width, height };
  },
  async appendPhoto(form, fieldName, photo) {
    // React Native's FormData streams a file from this descriptor; the DOM types describe only Blob.
    const file = { uri: await encodePhoto(photo), name: 'photo.jpg', type: 'image/jpeg' };
    form.append(fieldName, file as unknown as Blob);
  },
};
