import { listDates } from '@core/common/dates';
import { HEALTH_DATA_TYPES, type HealthDataType } from '@core/devices/providers';
import type { HealthSample } from '@core/devices/samples';

import type { DeviceServices } from '@/services/devices';
import type {
  HealthQuery,
  HealthReading,
  HealthSource,
  HubAvailability,
} from '@/services/devices/HealthSource';

import { getSampleActivity } from '../providers/sampleData';

declare global {
  /** The running app's fake, for the browser's console and the end-to-end tests. */
  var sorrelHealthHub: FakeHealthSource;
}

/** Returns fixed steps and sleep. Emptying `allowedTypes` denies a request or revokes access. */
export class FakeHealthSource implements HealthSource {
  reportsPermissions = true;
  availability: HubAvailability = 'available';
  allowedTypes: HealthDataType[] = [...HEALTH_DATA_TYPES];
  /** Replaces the fixed steps and sleep. */
  samples: HealthSample[] | null = null;
  deletedIds: string[] = [];
  private isDisconnected = false;

  async getAvailability(): Promise<HubAvailability> {
    return this.availability;
  }

  async connect(): Promise<void> {
    this.isDisconnected = false;
  }

  async listReadableTypes(): Promise<HealthDataType[]> {
    return this.isDisconnected ? [] : this.allowedTypes;
  }

  async readSince(type: HealthDataType, { range }: HealthQuery): Promise<HealthReading> {
    const samples =
      this.samples ??
      listDates(range).flatMap((date): HealthSample[] => [
        { type: 'steps', date, value: getSampleActivity(date).steps },
        { type: 'sleep', date, value: getSampleActivity(date).sleepMin },
      ]);
    return {
      samples: samples.filter((sample) => sample.type === type),
      deletedIds: this.deletedIds.splice(0),
    };
  }

  async disconnect(): Promise<void> {
    this.isDisconnected = true;
  }

  /** Acts as a member who installs the hub and allows every type. */
  async openSettings(): Promise<void> {
    this.availability = 'available';
    this.allowedTypes = [...HEALTH_DATA_TYPES];
  }
}

/** Covers the preview with the consent page, until the local provider posts the return link. */
function openConsentFrame(url: string): Promise<string> {
  const frame = document.createElement('iframe');
  frame.src = url;
  frame.title = 'Consent page';
  frame.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
  document.body.append(frame);
  return new Promise((resolve) => {
    window.addEventListener('message', function handleMessage({ source, data }) {
      if (source !== frame.contentWindow) return;
      window.removeEventListener('message', handleMessage);
      frame.remove();
      resolve(data);
    });
  });
}

export function createDeviceStandIns(): DeviceServices {
  globalThis.sorrelHealthHub = new FakeHealthSource();
  return { healthSource: globalThis.sorrelHealthHub, openConsentPage: openConsentFrame };
}
