import type { MediaServices } from '@/services/media';

export function createMediaStandIns(): MediaServices {
  return {};
}
