import { PHOTO_LIMITS } from '@study/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { mayUseCamera } from './camera-permission';

/** `interrupted` is a photo taken just before Android closed the app to make room for the camera. */
export type PhotoSource = 'camera' | 'library' | 'interrupted';

export class CameraRefused extends Error {}

const JPEG_QUALITY = 0.7;

async function assetsFrom(source: PhotoSource, most: number): Promise<ImagePickerAsset[]> {
  if (source === 'interrupted') {
    const pending = await getPendingResultAsync();
    return (pending && 'assets' in pending && pending.assets) || [];
  }
  if (source === 'camera' && !(await mayUseCamera())) throw new CameraRefused();
  // The system's picker shows the library itself, so it needs no permission.
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }));
  return assets ?? [];
}

/** Drawing it afresh also drops its metadata, such as where it was taken. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const { side } = PHOTO_LIMITS;
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side)
    picture.resize(width > height ? { width: side } : { height: side });
  const drawn = await picture.renderAsync();
  return (await drawn.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

/** Gives the address of each small copy. One at a time, so that a cheap phone holds one in memory. */
export async function* pickPhotos(source: PhotoSource, most: number): AsyncGenerator<string> {
  for (const asset of (await assetsFrom(source, most)).slice(0, most)) yield await shrink(asset);
}
