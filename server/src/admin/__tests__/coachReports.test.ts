import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

async function fetchReports(admin, member, status) {
  const { data } = await admin.api.get('/admin/coach-reports', { params: { status } });
  return data.items.filter(({ reporter }) => reporter.id === member.id);
}

describe('/admin/coach-reports', () => {
  it('names the reported coach after the member is unassigned', async ({ admin, member }) => {
    await member.api.post('/coach-reports', { reason: 'No replies' });
    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: null });

    expect(await fetchReports(admin, member, 'open')).toMatchObject([
      {
        coachName: 'Dana Reyes',
        reason: 'No replies',
        reporter: { name: 'Maya Torres', coachName: null },
      },
    ]);
  });

  it('moves a resolved report to the resolved list', async ({ admin, member }) => {
    await member.api.post('/coach-reports', { reason: 'No replies' });
    const [{ id }] = await fetchReports(admin, member, 'open');

    await admin.api.put(`/admin/coach-reports/${id}/resolution`, { isResolved: true });

    expect(await fetchReports(admin, member, 'open')).toEqual([]);
    expect(await fetchReports(admin, member, 'resolved')).toMatchObject([{ id }]);
  });
});
