import type { ExpoConfig } from 'expo/config';

/** The Android manifest's permissions for Health Connect. */
export const healthPermissions: string[];

/** Add the HealthKit entitlement and usage texts. */
export const healthPlugins: NonNullable<ExpoConfig['plugins']>;
