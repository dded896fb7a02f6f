import { describe, expect, it } from 'vitest';

import { providerEnvironmentSchema } from '../configuration';

describe('providerEnvironmentSchema', () => {
  it('configures no provider by default', () => {
    expect(providerEnvironmentSchema.parse({}).clients).toEqual({});
  });

  it('configures a provider that has both variables', () => {
    const { clients } = providerEnvironmentSchema.parse({
      POLAR_CLIENT_ID: 'id',
      POLAR_CLIENT_SECRET: 'secret',
    });

    expect(Object.keys(clients)).toEqual(['watchA']);
  });

  it('names the missing half of a pair of variables', () => {
    expect(
      providerEnvironmentSchema.safeParse({ WITHINGS_CLIENT_ID: 'id' }).error?.issues,
    ).toMatchObject([
      { path: ['WITHINGS_CLIENT_SECRET'], message: 'is required when WITHINGS_CLIENT_ID is set' },
    ]);
  });
});
