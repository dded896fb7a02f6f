export type MediaServices = object;

export function createMediaServices(): MediaServices {
  return {};
}
