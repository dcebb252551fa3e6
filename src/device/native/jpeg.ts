import {stat} from '@dr.pogodin/react-native-fs';
import {type Image, Images} from 'react-native-nitro-image';

export const LONGEST_SIDE = 1600;
const TARGET_BYTES = 550_000;
const QUALITIES = [80, 65, 50, 35];

/** Saves pixels that are already upright, so that no later step needs EXIF. */
export async function saveTemporary(image: Image): Promise<string> {
  return `file://${await image.saveToTemporaryFileAsync('jpg', 95)}`;
}

/** Encodes afresh, which also leaves the original's position and other metadata behind. */
export async function shrinkInto(source: string, path: string): Promise<void> {
  const original = await Images.loadFromFileAsync(source);
  const {width, height} = original;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number =>
    Math.max(1, Math.round(side * scale));
  const image = await original.resizeAsync(scaled(width), scaled(height));
  for (const quality of QUALITIES) {
    await image.saveToFileAsync(path, 'jpg', quality);
    if ((await stat(path)).size <= TARGET_BYTES) {
      return;
    }
  }
}
