import { type ImageDirectory, type ImageRetention, openImageDirectory } from './imageDirectory';
import { type ImageSource, pickImage, type PickResult } from './pickImage';

export interface MediaServices {
  /** Asks for permission, opens the system's picker, and resizes the result to a temporary JPEG. */
  pickImage: (source: ImageSource) => Promise<PickResult>;
  openImageDirectory: (userId: string, retention: ImageRetention) => ImageDirectory;
  /** Returns the `FormData` value for the JPEG file at `uri`. */
  createImagePart: (uri: string) => Promise<Blob>;
}

/** React Native's `FormData` reads a `{ uri }` part from disk, which the DOM type does not list. */
async function createImagePart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export function createMediaServices(): MediaServices {
  return { pickImage, openImageDirectory, createImagePart };
}
