import * as z from 'zod';

import type { Provider } from '../sync/recordFields';

export const HEALTH_DATA_TYPES = [
  'steps',
  'sleep',
  'workouts',
  'meals',
  'weight',
  'bodyFat',
] as const;
export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];

/** The providers that the server reads. The phone reads `healthHub`. */
export const SERVER_PROVIDERS = ['watchA', 'bandB', 'foodApp', 'scaleC'] as const;
export type ServerProvider = (typeof SERVER_PROVIDERS)[number];

export const PROVIDER_DATA_TYPES: Record<Provider, readonly HealthDataType[]> = {
  healthHub: HEALTH_DATA_TYPES,
  watchA: ['steps', 'sleep', 'workouts'],
  bandB: HEALTH_DATA_TYPES,
  foodApp: ['meals'],
  scaleC: ['weight', 'bodyFat'],
};

export const serverProviderSchema = z.enum(SERVER_PROVIDERS);

export const authorizationResponseSchema = z.object({ url: z.string() });
export type AuthorizationResponse = z.infer<typeof authorizationResponseSchema>;

export const linkRequestSchema = z.object({ ticket: z.string().min(1).max(4000) });

/** The app's route for `provider`, to which the browser returns after the consent page. */
export function getReturnPath(provider: ServerProvider): string {
  return `settings/devices/${provider}`;
}

export function listSkippedTypes(
  provider: Provider,
  readableTypes: readonly HealthDataType[],
): HealthDataType[] {
  return PROVIDER_DATA_TYPES[provider].filter((type) => !readableTypes.includes(type));
}
