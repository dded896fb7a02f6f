import { describe, expect } from 'vitest';

import { addDays } from '@core/common/dates';
import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { sendTestMessages } from '@dev/testing/testChat';
import { createTestCoach, pushMutations } from '@dev/testing/testUsers';

import { getToday } from '@/lib/clock';

const FIRST_TIMESTAMP = '2025-01-06T09:00:00.000Z';
const LATER_TIMESTAMP = '2025-01-07T09:00:00.000Z';

function pushPainReport(member, fields = {}) {
  const log = { id: 'log', date: getToday(), updatedAt: FIRST_TIMESTAMP, hasReportedPain: true };
  return pushMutations(member, [createMutation('workoutLogs', { ...log, ...fields })]);
}

function markReportRead(coach, member, logId = 'log') {
  const mark = { logId, logUpdatedAt: FIRST_TIMESTAMP };
  return coach.api.put(`/clients/${member.id}/pain-report-read`, mark);
}

async function isPainListed(coach) {
  const { data } = await coach.api.get('/clients');
  return data.items[0].attentionReasons.includes('reportedPain');
}

describe('a pain report', () => {
  it("is listed when it syncs after the coach's message", async ({ server, coach, member }) => {
    await sendTestMessages(server, coach, ['Have a good week']);

    await pushPainReport(member);

    expect(await isPainListed(coach)).toBe(true);
  });

  it('stays listed when the coach writes without reading it', async ({ server, coach, member }) => {
    await pushPainReport(member);

    await sendTestMessages(server, coach, ['Have a good week']);

    expect(await isPainListed(coach)).toBe(true);
  });

  it('is listed when it syncs a month late', async ({ server, coach, member }) => {
    await server.context.database.$client.query(
      'update users set coach_assigned_at = $1 where id = $2',
      [FIRST_TIMESTAMP, member.id],
    );

    await pushPainReport(member, { date: addDays(getToday(), -30) });

    expect(await isPainListed(coach)).toBe(true);
  });

  it("is not listed from a month before the coach's assignment", async ({ coach, member }) => {
    await pushPainReport(member, { date: addDays(getToday(), -30) });

    expect(await isPainListed(coach)).toBe(false);
  });

  it('is not listed once the coach has read it', async ({ coach, member }) => {
    await pushPainReport(member);

    await markReportRead(coach, member);

    expect(await isPainListed(coach)).toBe(false);
  });

  it('is listed again after an edit', async ({ coach, member }) => {
    await pushPainReport(member);
    await markReportRead(coach, member);

    await pushPainReport(member, { note: 'It is swollen now', updatedAt: LATER_TIMESTAMP });

    expect(await isPainListed(coach)).toBe(true);
  });

  it('stays unread when the coach reads a later one', async ({ coach, member }) => {
    await pushPainReport(member, { id: 'earlier', date: addDays(getToday(), -2) });
    await pushPainReport(member, { id: 'later' });

    await markReportRead(coach, member, 'later');

    const { data } = await coach.api.get(`/clients/${member.id}`);
    expect(data.client.painLogId).toBe('earlier');
  });

  it('is listed for a new coach', async ({ server, admin, coach, member }) => {
    const newCoach = await createTestCoach(server);
    await pushPainReport(member);
    await markReportRead(coach, member);

    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: newCoach.id });

    expect(await isPainListed(newCoach)).toBe(true);
  });

  it('cannot be marked by another coach', async ({ server, member }) => {
    await pushPainReport(member);

    const response = await markReportRead(await createTestCoach(server), member);

    expect(response.status).toBe(404);
  });

  it('cannot be marked for an unknown logId', async ({ coach, member }) => {
    expect((await markReportRead(coach, member, 'unknown')).status).toBe(404);
  });
});
