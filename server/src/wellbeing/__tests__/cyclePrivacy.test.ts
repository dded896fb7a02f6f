import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestCoach, fetchRecords, pushMutations } from '@dev/testing/testUsers';

const CYCLE_DATE = '2024-11-23';
const CYCLE_DATA_PATTERN = /2024-11-23|breastTenderness|"isCycleLogEnabled":true/;

async function logCycleEntry(member, isCycleSharedWithCoach) {
  await member.api.patch('/me', { isCycleLogEnabled: true, isCycleSharedWithCoach });
  await pushMutations(member, [
    createMutation('cycleEntries', { date: CYCLE_DATE, symptoms: ['breastTenderness'] }),
  ]);
}

/** Calls every documented GET route that `role` may call, so that a new route is covered too. */
async function listRoutesWithCycleData(reader, role, memberId) {
  const { paths } = (await reader.api.get('/openapi.json')).data;
  const routes = Object.keys(paths).filter((route) =>
    paths[route].get?.security?.[0].accessToken.includes(role),
  );
  const responses = await Promise.all(
    routes.map((route) => reader.api.get(route.replace(/\{.+?\}/g, memberId))),
  );
  return routes.filter((_route, index) =>
    CYCLE_DATA_PATTERN.test(JSON.stringify(responses[index].data)),
  );
}

describe('unshared cycle data', () => {
  it('is absent from every GET response to her coach', async ({ member, coach }) => {
    await logCycleEntry(member, false);

    expect(await listRoutesWithCycleData(coach, 'coach', member.id)).toEqual([]);
  });

  it('is absent from the response to a write by her coach', async ({ member, coach }) => {
    await logCycleEntry(member, false);

    const response = await coach.api.patch(`/members/${member.id}/records`, {
      mutations: [{ collection: 'cycleEntries', record: { id: CYCLE_DATE } }],
    });

    expect(response.status).toBe(403);
    expect(JSON.stringify(response.data)).not.toMatch(CYCLE_DATA_PATTERN);
  });

  it('does not change her client summary', async ({ member, coach }) => {
    await logCycleEntry(member, false);

    expect((await coach.api.get('/clients')).data.items).toMatchObject([{ lastLogDate: null }]);
  });
});

describe('shared cycle data', () => {
  it('reaches her coach through the records route only', async ({ member, coach }) => {
    await logCycleEntry(member, true);

    expect(await listRoutesWithCycleData(coach, 'coach', member.id)).toEqual([
      '/members/{memberId}/records',
    ]);
  });

  it('is absent from every GET response to an admin', async ({ member, admin }) => {
    await logCycleEntry(member, true);

    expect(await listRoutesWithCycleData(admin, 'admin', member.id)).toEqual([]);
  });

  it("is absent from the response to an admin's coach assignment", async ({
    member,
    coach,
    admin,
  }) => {
    await logCycleEntry(member, true);

    const response = await admin.api.put(`/admin/members/${member.id}/coach`, {
      coachId: coach.id,
    });

    expect(Object.keys(response.data.user).sort()).toEqual(['coachId', 'coachName', 'id', 'name']);
  });

  it('does not reach her next coach', async ({ server, member, admin }) => {
    const nextCoach = await createTestCoach(server);
    await logCycleEntry(member, true);

    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: nextCoach.id });

    expect(await fetchRecords(nextCoach, 'cycleEntries', member.id)).toEqual([]);
  });
});
