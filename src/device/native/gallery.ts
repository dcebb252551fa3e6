import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {type Image, Images} from 'react-native-nitro-image';
import {LONGEST_SIDE, saveTemporary} from './jpeg';

/** EXIF's orientations, as a mirroring followed by a clockwise turn. */
const MIRRORED = [2, 4, 5, 7];
const TURNS: Record<number, number> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};

async function turnUpright(image: Image, orientation: number): Promise<Image> {
  const facing = MIRRORED.includes(orientation)
    ? await image.mirrorHorizontallyAsync()
    : image;
  const degrees = TURNS[orientation];
  return degrees ? facing.rotateAsync(degrees) : facing;
}

export async function pickFromGallery(): Promise<string | null> {
  // iOS applies the orientation when it decodes an image. Android leaves it to us.
  const includeExif = Platform.OS === 'android';
  const picked = await ImagePicker.openPicker({
    mediaType: 'photo',
    forceJpg: true,
    includeExif,
    compressImageMaxWidth: LONGEST_SIDE,
    compressImageMaxHeight: LONGEST_SIDE,
    // Below 1, the result is always a copy and never the user's own file.
    compressImageQuality: 0.95,
  }).catch((error: {code?: string}) => {
    if (error.code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  });
  if (!picked) {
    return null;
  }
  const image = await Images.loadFromFileAsync(picked.path);
  const orientation = Number(picked.exif?.Orientation);
  const upright = await saveTemporary(await turnUpright(image, orientation));
  // Android puts the copy in a folder that nothing ever clears.
  await ImagePicker.cleanSingle(picked.path);
  return upright;
}
