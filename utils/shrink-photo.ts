import { ImageManipulator } from 'expo-image-manipulator';

/** Enough to read a label. */
const LONGEST_SIDE = 1600;

/** Gives the address of a small JPEG copy. It is scaled while it is decoded, so 50 MP never fill the memory. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE });
  const image = await context.renderAsync().finally(() => context.release());
  return (await image.saveAsync({ compress: 0.8 }).finally(() => image.release())).uri;
}
