import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_EDGE_PX } from '@core/media/schemas';

const JPEG_QUALITY = 0.85;

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  /** Unique per picked image. */
  fileName: string;
}

export type PickResult = PickedImage | 'cancelled' | 'denied';

async function resizeToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX.full)
    context.resize(width > height ? { width: MAX_EDGE_PX.full } : { height: MAX_EDGE_PX.full });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return result.uri;
}

/** The camera writes to the app's cache directory, never to the camera roll. */
export async function pickImage(source: ImageSource): Promise<PickResult> {
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  const launchPicker = isCamera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return 'cancelled';

  const { uri, name } = new File(await resizeToJpeg(asset));
  // The picker's own copy still has the location metadata, and sign-out would not remove it.
  if (asset.uri.startsWith(Paths.cache.uri)) new File(asset.uri).delete();
  return { uri, fileName: name };
}
