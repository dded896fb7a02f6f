import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

describe('PATCH /me', () => {
  it('changes only the given fields', async ({ member }) => {
    const { data } = await member.api.patch('/me', { units: 'imperial' });

    expect(data.user).toMatchObject({ units: 'imperial', name: 'Maya Torres' });
  });

  it('ignores the role and the coach', async ({ member, coach }) => {
    const { data } = await member.api.patch('/me', { role: 'admin', coachId: null });

    expect(data.user).toMatchObject({ role: 'member', coachId: coach.id });
  });

  it.for([
    ['birthDate', '2024-01-01'],
    ['timezone', 'Mars/Olympus'],
    ['heightCm', 99],
    ['name', 'a\0b'],
  ])('names the invalid field %s', async ([field, value], { member }) => {
    const response = await member.api.patch('/me', { [field]: value });

    expect(response).toMatchObject({ status: 400, data: { error: { details: [{ field }] } } });
  });
});
