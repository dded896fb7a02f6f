import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { createTestCoach, pushMutations } from '@dev/testing/testUsers';

const FIRST_TIMESTAMP = '2025-01-06T09:00:00.000Z';
const LATER_TIMESTAMP = '2025-01-13T09:00:00.000Z';

function pushCheckIn(member, fields = {}) {
  return pushMutations(member, [
    createMutation('checkIns', { id: 'first', updatedAt: FIRST_TIMESTAMP, ...fields }),
  ]);
}

function markFirstCheckInRead(coach, member) {
  return coach.api.put(`/clients/${member.id}/check-in-read`, {
    checkInUpdatedAt: FIRST_TIMESTAMP,
  });
}

async function hasUnreadCheckIn(coach) {
  const { data } = await coach.api.get('/clients');
  return data.items[0].attentionReasons.includes('unreadCheckIn');
}

describe('a check-in', () => {
  it('is unread when it arrives', async ({ coach, member }) => {
    await pushCheckIn(member);

    expect(await hasUnreadCheckIn(coach)).toBe(true);
  });

  it('is read once the coach marks it', async ({ coach, member }) => {
    await pushCheckIn(member);

    await markFirstCheckInRead(coach, member);

    expect(await hasUnreadCheckIn(coach)).toBe(false);
  });

  it('is unread again after an edit', async ({ coach, member }) => {
    await pushCheckIn(member);
    await markFirstCheckInRead(coach, member);

    await pushCheckIn(member, { note: 'My knee hurts', updatedAt: LATER_TIMESTAMP });

    expect(await hasUnreadCheckIn(coach)).toBe(true);
  });

  it('stays unread when the coach marks its predecessor', async ({ coach, member }) => {
    await pushCheckIn(member);
    await pushCheckIn(member, { id: 'second', date: '2025-01-13', updatedAt: LATER_TIMESTAMP });

    await markFirstCheckInRead(coach, member);

    expect(await hasUnreadCheckIn(coach)).toBe(true);
  });

  it('is unread for a new coach', async ({ server, admin, coach, member }) => {
    const newCoach = await createTestCoach(server);
    await pushCheckIn(member);
    await markFirstCheckInRead(coach, member);

    await admin.api.put(`/admin/members/${member.id}/coach`, { coachId: newCoach.id });

    expect(await hasUnreadCheckIn(newCoach)).toBe(true);
  });

  it('cannot be marked by another coach', async ({ server, member }) => {
    const response = await markFirstCheckInRead(await createTestCoach(server), member);

    expect(response.status).toBe(404);
  });
});
