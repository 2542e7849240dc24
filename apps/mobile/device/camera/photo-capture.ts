import { SCAN_PHOTO_SIZE } from '@fettle/domain/body-scan';
import type { CameraView, PictureRef } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.92;

/** Deletes expo-image-manipulator's output, including any file that a crash left behind. */
export function deleteCachedPhotos(): void {
  const directory = new Directory(Paths.cache, 'ImageManipulator');
  if (directory.exists) directory.delete();
}

/** Returns a reduced copy of `picture`, and releases `picture`. */
async function reducePicture(picture: PictureRef): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(picture);
  try {
    return await context.resize({ height: SCAN_PHOTO_SIZE.height }).renderAsync();
  } finally {
    context.release();
    picture.release();
  }
}

/** Takes a photo and returns it as a reduced JPEG. No file remains, whether or not it succeeds. */
export async function capturePhoto(camera: CameraView): Promise<Uint8Array> {
  // With `pictureRef`, the full-size photo is never written to storage.
  const image = await reducePicture(await camera.takePictureAsync({ pictureRef: true }));
  try {
    // expo-image-manipulator yields pixels only through a cache file.
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await new File(uri).bytes();
  } finally {
    // A failed `saveAsync` can leave a partial file whose URI is unknown.
    deleteCachedPhotos();
    image.release();
  }
}
