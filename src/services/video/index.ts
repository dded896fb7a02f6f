import { type ClipStore, fileSystemClipStore } from './clipStore';

export interface VideoServices {
  clipStore: ClipStore;
}

export function createVideoServices(): VideoServices {
  return { clipStore: fileSystemClipStore };
}
