import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import {
  createTestCoach,
  createTestMember,
  fetchRecords,
  pushMutations,
} from '@dev/testing/testUsers';

describe('another member', () => {
  it('cannot read her records', async ({ server, member }) => {
    const otherMember = await createTestMember(server);

    expect((await otherMember.api.get(`/members/${member.id}/records`)).status).toBe(404);
  });

  it('cannot overwrite her record by reusing its id', async ({ server, member }) => {
    await pushMutations(member, [createMutation('measurements', { id: 'same-id', weightKg: 70 })]);

    await pushMutations(await createTestMember(server), [
      createMutation('measurements', { id: 'same-id', weightKg: 99 }),
    ]);

    expect(await fetchRecords(member, 'measurements')).toMatchObject([{ weightKg: 70 }]);
  });

  it('cannot write a record with her memberId', async ({ server, member }) => {
    const [result] = await pushMutations(await createTestMember(server), [
      createMutation('measurements', { memberId: member.id }),
    ]);

    expect(result.error.code).toBe('forbidden');
  });
});

describe('her coach', () => {
  it('reads her workout log', async ({ member, coach }) => {
    await pushMutations(member, [createMutation('workoutLogs', { durationMin: 52 })]);

    expect(await fetchRecords(coach, 'workoutLogs', member.id)).toMatchObject([
      { durationMin: 52 },
    ]);
  });

  it('adds a habit for her', async ({ member, coach }) => {
    await coach.api.patch(`/members/${member.id}/records`, {
      mutations: [createMutation('habits', { title: 'Stretch' })],
    });

    expect(await fetchRecords(member, 'habits')).toMatchObject([{ title: 'Stretch' }]);
  });

  it('cannot write her measurements', async ({ member, coach }) => {
    const response = await coach.api.patch(`/members/${member.id}/records`, {
      mutations: [createMutation('measurements')],
    });

    expect(response.status).toBe(403);
  });

  it('loses access when the admin unassigns her', async ({ member, coach, admin }) => {
    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: null });

    expect((await coach.api.get(`/members/${member.id}/records`)).status).toBe(404);
  });
});

describe('another coach', () => {
  it('cannot read her records', async ({ server, member }) => {
    const otherCoach = await createTestCoach(server);

    expect((await otherCoach.api.get(`/members/${member.id}/records`)).status).toBe(404);
  });

  it('cannot add a habit for her', async ({ server, member }) => {
    const otherCoach = await createTestCoach(server);

    const response = await otherCoach.api.patch(`/members/${member.id}/records`, {
      mutations: [createMutation('habits')],
    });

    expect(response.status).toBe(404);
  });

  it('cannot assign herself', async ({ server, member }) => {
    const otherCoach = await createTestCoach(server);

    expect(
      (await otherCoach.api.put(`/admin/members/${member.id}/coach`, { coachId: otherCoach.id }))
        .status,
    ).toBe(403);
  });
});
