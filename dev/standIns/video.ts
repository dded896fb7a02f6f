import type { VideoServices } from '@/services/video';

export function createVideoStandIns(): VideoServices {
  return {};
}
