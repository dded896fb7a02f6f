import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { createTestPhoto } from '@dev/testing/testPhotos';
import { createTestCoach, fetchRecords } from '@dev/testing/testUsers';

describe('PUT /admin/members/:memberId/coach', () => {
  it('makes her shared photos private for a new coach', async ({ server, admin, member }) => {
    const newCoach = await createTestCoach(server);
    await createTestPhoto(member, { sharedWithCoach: true });

    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: newCoach.id });

    expect(await fetchRecords(member, 'progressPhotos')).toMatchObject([
      { sharedWithCoach: false },
    ]);
  });

  it('keeps them shared when coachId is unchanged', async ({ admin, coach, member }) => {
    await createTestPhoto(member, { sharedWithCoach: true });

    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: coach.id });

    expect(await fetchRecords(member, 'progressPhotos')).toMatchObject([{ sharedWithCoach: true }]);
  });
});
