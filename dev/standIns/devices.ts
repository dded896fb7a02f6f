import type { DeviceServices } from '@/services/devices';

export function createDeviceStandIns(): DeviceServices {
  return {};
}
