import { useState } from 'react';

import { AppError } from '@/lib/errors';
import type { ImageSource } from '@/services/media/pickImage';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';

interface ImagePicker {
  pickImage: (source: ImageSource) => Promise<void>;
  /** The source of the latest attempt. */
  source: ImageSource;
  isDenied: boolean;
  dismissDenial: () => void;
}

export function useImagePicker(onPicked: (localPath: string) => unknown): ImagePicker {
  const { media, services } = useAccount();
  const [source, setSource] = useState<ImageSource>('camera');
  const [isDenied, setIsDenied] = useState(false);

  const [pickImage] = useAction(async (chosenSource: ImageSource) => {
    setSource(chosenSource);
    const result = await services.pickImage(chosenSource).catch((error: unknown) => {
      throw new AppError({ code: 'image_pick_failed', message: String(error) });
    });
    if (result === 'denied') setIsDenied(true);
    else if (result !== 'cancelled') await onPicked(await media.importImage(result));
  });

  return { pickImage, source, isDenied, dismissDenial: () => setIsDenied(false) };
}
