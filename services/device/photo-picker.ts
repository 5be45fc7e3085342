import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoOrigin = 'camera' | 'library';

/** `uri` is a temporary JPEG, ready to upload. */
export type PickResult =
  { status: 'picked'; uri: string } | { status: 'none' | 'denied' | 'unreadable' };

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.75;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

/** Saving re-encodes the pixels, which converts HEIC and drops EXIF, location included. */
async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX)
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

async function readPickerResult(
  pendingResult: ReturnType<typeof ImagePicker.getPendingResultAsync>,
): Promise<PickResult> {
  try {
    const result = await pendingResult;
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? { status: 'picked', uri: await resizePhoto(asset) } : { status: 'none' };
  } catch {
    return { status: 'unreadable' };
  }
}

export async function pickPhoto(origin: PhotoOrigin): Promise<PickResult> {
  // The system's library picker needs no permission.
  if (origin === 'library')
    return readPickerResult(ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted
    ? readPickerResult(ImagePicker.launchCameraAsync(PICKER_OPTIONS))
    : { status: 'denied' };
}

/** The photo that was taken while Android had closed the app behind the camera. */
export function recoverPhoto(): Promise<PickResult> {
  return readPickerResult(ImagePicker.getPendingResultAsync());
}
