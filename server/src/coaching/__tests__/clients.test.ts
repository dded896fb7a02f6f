import { describe, expect, vi } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { sendTestMessages } from '@dev/testing/testChat';
import {
  createTestCoach,
  createTestMember,
  insertRecords,
  pushMutations,
} from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

async function fetchClients(coach) {
  return (await coach.api.get('/clients')).data.items;
}

function reportPain(member) {
  return pushMutations(member, [
    createMutation('workoutLogs', { date: getToday(), hasReportedPain: true }),
  ]);
}

describe('GET /clients', () => {
  it("lists only the caller's clients", async ({ server, coach, member }) => {
    const otherCoach = await createTestCoach(server);
    await createTestMember(server, { coachId: otherCoach.id });

    expect(await fetchClients(coach)).toMatchObject([{ id: member.id }]);
  });

  it('orders clients by priority, then by name', async ({ server, coach }) => {
    await createTestMember(server, { coachId: coach.id, name: 'Fay' });
    await createTestMember(server, { coachId: coach.id, name: 'Élise' });
    await reportPain(await createTestMember(server, { coachId: coach.id, name: 'Zoe' }));

    expect((await fetchClients(coach)).map(({ name }) => name)).toEqual(['Zoe', 'Élise', 'Fay']);
  });

  it('takes the last log date from any live log', async ({ coach, member }) => {
    await pushMutations(member, [
      createMutation('workoutLogs', { date: '2025-01-06' }),
      createMutation('mealEntries', { date: '2025-01-08' }),
      createMutation('measurements', { date: '2025-01-09', deletedAt: '2025-01-10T00:00:00Z' }),
    ]);

    expect(await fetchClients(coach)).toMatchObject([{ lastLogDate: '2025-01-08' }]);
  });

  it('reports her unread messages', async ({ server, coach, member }) => {
    await sendTestMessages(server, member, ['Hello', 'Are you there?']);

    expect(await fetchClients(coach)).toMatchObject([
      { unreadCount: 2, attentionReasons: ['awaitingReply', 'noPlan'] },
    ]);
  });

  it.for([1, 12])(
    'runs one statement beside the session check for %i clients',
    async (clientCount, { server, coach }) => {
      await Promise.all(
        Array.from({ length: clientCount }, () => createTestMember(server, { coachId: coach.id })),
      );
      using querySpy = vi.spyOn(server.context.database.$client, 'query');

      await fetchClients(coach);

      // The job queue polls through the same pool.
      const statements = querySpy.mock.calls.filter(([query]) => !String(query).includes('pgboss'));
      expect(statements.map(([{ name }]) => name)).toEqual([
        'select_principal',
        'select_client_activity',
      ]);
    },
  );
});

describe('GET /clients/:memberId/workout-log', () => {
  it('includes a scheduled workout from another date', async ({ server, coach, member }) => {
    await insertRecords(server, member.id, [
      createMutation('planAssignments', { id: 'assignment' }),
      createMutation('scheduledWorkouts', { id: 'workout', date: '2025-01-06' }),
      createMutation('workoutLogs', { id: 'log', workoutId: 'workout', date: '2025-02-20' }),
    ]);

    const { data } = await coach.api.get(`/clients/${member.id}/workout-log?logId=log`);

    expect(data.items.map(({ record }) => record.id)).toEqual(['log', 'workout']);
  });

  it('defaults to the latest log', async ({ coach, member }) => {
    await pushMutations(member, [
      createMutation('workoutLogs', { id: 'latest', date: '2025-01-08' }),
      createMutation('workoutLogs', { id: 'earlier', date: '2025-01-06' }),
    ]);

    const { data } = await coach.api.get(`/clients/${member.id}/workout-log`);

    expect(data.items.map(({ record }) => record.id)).toEqual(['latest']);
  });
});

describe("another coach's client", () => {
  it.for(['', '/workout-log'])(
    'is not found at /clients/:memberId%s',
    async (suffix, { server, member }) => {
      const otherCoach = await createTestCoach(server);

      expect((await otherCoach.api.get(`/clients/${member.id}${suffix}`)).status).toBe(404);
    },
  );
});
