import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** Enough to read a label. */
const LONGEST_SIDE = 1600;
/** As a JPEG, their transparent parts would turn black. */
const MAY_BE_TRANSPARENT = /[./](png|webp|gif|avif|svg(\+xml)?)$/i;

/** Makes a small copy. It is scaled while it is decoded, so 50 MP never fill the memory. */
export async function shrinkPhoto({
  uri,
  mimeType,
}: ImagePickerAsset): Promise<{ uri: string; extension: string }> {
  const [format, extension] = MAY_BE_TRANSPARENT.test(mimeType ?? uri)
    ? [SaveFormat.PNG, 'png']
    : [SaveFormat.JPEG, 'jpg'];
  const context = ImageManipulator.manipulate(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image.saveAsync({ format, compress: 0.8 }).finally(() => image.release());
  return { uri: saved.uri, extension };
}
