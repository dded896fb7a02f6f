import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { createTestCoach } from '@dev/testing/testUsers';

const GROUP_FIELDS = {
  name: 'Morning crew',
  description: 'Before work',
  open: false,
  illustration: 'plank',
};

async function createGroup(admin, coach) {
  const { data } = await admin.api.post('/admin/groups', { ...GROUP_FIELDS, coachId: coach.id });
  return data.groupId;
}

async function fetchGroup(admin, groupId) {
  return (await admin.api.get('/admin/groups')).data.items.find(({ id }) => id === groupId);
}

describe('/admin/groups', () => {
  it('lists a group with its coach and counts', async ({ admin, coach }) => {
    const groupId = await createGroup(admin, coach);
    await coach.api.post(`/groups/${groupId}/posts`, { text: 'Welcome' });

    expect(await fetchGroup(admin, groupId)).toEqual({
      ...GROUP_FIELDS,
      id: groupId,
      coachId: coach.id,
      coachName: 'Dana Reyes',
      memberCount: 1,
      postCount: 1,
    });
  });

  it('refuses a coachId that belongs to a member', async ({ admin, member }) => {
    const response = await admin.api.post('/admin/groups', { ...GROUP_FIELDS, coachId: member.id });

    expect(response.status).toBe(400);
  });

  it('keeps a closed group closed', async ({ admin, coach }) => {
    const groupId = await createGroup(admin, coach);

    await admin.api.put(`/admin/groups/${groupId}`, {
      name: 'Renamed',
      open: true,
      coachId: coach.id,
    });

    expect(await fetchGroup(admin, groupId)).toMatchObject({ name: 'Renamed', open: false });
  });

  it('transfers access to a closed group to its new coach', async ({ server, admin, coach }) => {
    const groupId = await createGroup(admin, coach);
    const newCoach = await createTestCoach(server);

    await admin.api.put(`/admin/groups/${groupId}`, { ...GROUP_FIELDS, coachId: newCoach.id });

    expect((await newCoach.api.get(`/groups/${groupId}/posts`)).status).toBe(200);
    expect((await coach.api.get(`/groups/${groupId}/posts`)).status).toBe(404);
  });

  it("ends an interim moderator's access to a closed group", async ({ server, admin, coach }) => {
    const groupId = await createGroup(admin, coach);
    const interimCoach = await createTestCoach(server);
    const newCoach = await createTestCoach(server);
    await admin.api.put(`/admin/coaches/${coach.id}/activation`, { isActive: false });
    expect((await interimCoach.api.put(`/groups/${groupId}/membership`, {})).status).toBe(200);

    await admin.api.put(`/admin/groups/${groupId}`, { ...GROUP_FIELDS, coachId: newCoach.id });

    expect((await interimCoach.api.get(`/groups/${groupId}/posts`)).status).toBe(404);
  });

  it('lists no coach for the group of a deactivated coach', async ({ admin, coach }) => {
    const groupId = await createGroup(admin, coach);

    await admin.api.put(`/admin/coaches/${coach.id}/activation`, { isActive: false });

    expect(await fetchGroup(admin, groupId)).toMatchObject({ coachId: null, coachName: null });
  });

  it('deletes a group that has a post', async ({ admin, coach }) => {
    const groupId = await createGroup(admin, coach);
    await coach.api.post(`/groups/${groupId}/posts`, { text: 'Welcome' });

    await admin.api.delete(`/admin/groups/${groupId}`);

    expect(await fetchGroup(admin, groupId)).toBeUndefined();
  });
});
