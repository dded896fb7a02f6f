export type VideoServices = object;

export function createVideoServices(): VideoServices {
  return {};
}
