export type DeviceServices = object;

export function createDeviceServices(): DeviceServices {
  return {};
}
