import { MAX_EDGE_PX } from '@core/media/schemas';

import type { ImageSource, PickResult } from '@/services/media/pickImage';

declare global {
  /** Set in the browser's console or by a test to simulate a denied permission. */
  var sorrelDeniedImageSources: ImageSource[] | undefined;
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function resizeToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PX.full / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** The browser's file chooser stands in for both the camera and the library. */
export async function pickBrowserImage(source: ImageSource): Promise<PickResult> {
  if (globalThis.sorrelDeniedImageSources?.includes(source)) return 'denied';
  const file = await chooseFile();
  if (!file) return 'cancelled';
  const uri = URL.createObjectURL(await resizeToJpeg(file));
  return { uri, fileName: `${uri.split('/').at(-1)}.jpg` };
}
