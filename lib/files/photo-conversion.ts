import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';

export type PhotoOptions = {
  /** The longest side in pixels. At the default, a JPEG stays below WhatsApp's 5 MB. */
  maxDimension?: number;
  /** PNG keeps transparency, as for a logo. */
  format?: 'jpeg' | 'png';
};

const FORMATS = {
  jpeg: { saveFormat: SaveFormat.JPEG, extension: 'jpg' },
  png: { saveFormat: SaveFormat.PNG, extension: 'png' },
};
const JPEG_QUALITY = 0.8;

/** Encode `photo` again, which converts HEIC, applies its rotation and removes its GPS position. */
export async function convertPhoto(
  photo: LocalFile,
  { maxDimension = 2048, format = 'jpeg' }: PhotoOptions = {},
): Promise<LocalFile> {
  const { saveFormat, extension } = FORMATS[format];
  const context = ImageManipulator.manipulate(photo.uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxDimension) {
    context.resize(
      original.width > original.height ? { width: maxDimension } : { height: maxDimension },
    );
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: saveFormat, compress: JPEG_QUALITY });
  [original, resized, context].forEach((nativeObject) => nativeObject.release());

  return {
    uri,
    name: `${photo.name.replace(/\.[^.]*$/, '')}.${extension}`,
    contentType: `image/${format}`,
    byteCount: await getServices().fileStorage.getByteCount(uri),
  };
}
