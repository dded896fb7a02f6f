import type { DateRange, IsoDate } from '@core/common/dates';
import type { HealthBatch } from '@core/devices/planImport';
import type { HealthDataType } from '@core/devices/providers';

export type HubAvailability = 'available' | 'needsInstall' | 'unsupported';

export interface HealthQuery {
  /** The dates whose steps or sleep are totalled again. */
  range: DateRange;
  /** The earliest date of a workout, meal or measurement. It is fixed for a connection. */
  startDate: IsoDate;
  /** The `cursor` of this type's previous reading. */
  cursor?: string;
}

export interface HealthReading extends HealthBatch {
  cursor?: string;
}

/** The phone's health hub. Dates are in the device's time zone. */
export interface HealthSource {
  /** False for HealthKit, where a denied type looks like a type without data. */
  reportsPermissions: boolean;
  getAvailability: () => Promise<HubAvailability>;
  /** Shows the system's permission request. */
  connect: () => Promise<void>;
  /** Returns the granted types or, without `reportsPermissions`, the types that have any data. */
  listReadableTypes: () => Promise<HealthDataType[]>;
  readSince: (type: HealthDataType, query: HealthQuery) => Promise<HealthReading>;
  disconnect: () => Promise<void>;
  /** Opens the hub to change permissions, or its store page if it needs installing. */
  openSettings: () => Promise<void>;
}
