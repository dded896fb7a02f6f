import * as z from 'zod';

export const providerEnvironmentSchema = z.object({});
export type ProviderConfiguration = z.output<typeof providerEnvironmentSchema>;
