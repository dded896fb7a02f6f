import { describe, expect, onTestFinished, vi } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { getEmailedLink } from '@dev/testing/testServer';
import { createTestCoach, createTestMember } from '@dev/testing/testUsers';

function createCoach(admin, email) {
  return admin.api.post('/admin/coaches', { name: 'Ruth Adler', email });
}

function setActive(admin, { id }, isActive) {
  return admin.api.put(`/admin/coaches/${id}/activation`, { isActive });
}

function transferClients(admin, { id }, targetCoachId) {
  return admin.api.post(`/admin/coaches/${id}/client-transfers`, { targetCoachId });
}

async function fetchCoach(admin, coachId) {
  const { data } = await admin.api.get('/admin/coaches');
  return data.items.find(({ id }) => id === coachId);
}

describe('inviting a coach', () => {
  it('emails a link that signs her in to choose a password', async ({ server, admin }) => {
    await createCoach(admin, 'invited@example.com');

    const code = getEmailedLink(server, 'invited@example.com').searchParams.get('code');
    const { data } = await server.api.post('/auth/link/verify', { code });

    expect(data.user).toMatchObject({ role: 'coach', name: 'Ruth Adler', hasPassword: false });
  });

  it('refuses a registered email address', async ({ admin, member }) => {
    expect((await createCoach(admin, member.email)).data.error.code).toBe('email_taken');
  });

  it('creates no account while the SMTP server is unreachable', async ({ server, admin }) => {
    const errorLogSpy = vi.spyOn(server.context.logger, 'error').mockReturnValue();
    onTestFinished(() => errorLogSpy.mockRestore());
    vi.spyOn(server.context.mailer, 'verifyConnection').mockRejectedValueOnce(
      new Error('ECONNREFUSED'),
    );

    expect((await createCoach(admin, 'retried@example.com')).status).toBe(503);
    expect((await createCoach(admin, 'retried@example.com')).status).toBe(200);
  });

  it('sends the invitation again', async ({ server, admin }) => {
    const { data } = await createCoach(admin, 'resent@example.com');

    await admin.api.post(`/admin/coaches/${data.coach.id}/invitations`, {});

    expect(server.sentEmails.filter(({ to }) => to === 'resent@example.com')).toHaveLength(2);
  });

  it('sends no invitation to an active coach', async ({ admin, coach }) => {
    const { data } = await admin.api.post(`/admin/coaches/${coach.id}/invitations`, {});

    expect(data.error.code).toBe('coach_not_invited');
  });
});

describe('POST /admin/coaches/:coachId/client-transfers', () => {
  it('moves every client, including a suspended one', async ({ server, admin, coach, member }) => {
    const targetCoach = await createTestCoach(server);
    await createTestMember(server, { coachId: coach.id });
    await admin.api.put(`/admin/members/${member.id}/suspension`, { isSuspended: true });

    expect((await transferClients(admin, coach, targetCoach.id)).data).toEqual({ movedCount: 2 });
    expect((await fetchCoach(admin, targetCoach.id)).clientCount).toBe(2);
  });

  it("ends the former coach's access", async ({ admin, coach, member }) => {
    await transferClients(admin, coach, null);

    expect((await coach.api.get(`/members/${member.id}/records`)).status).toBe(404);
  });

  it('moves no client to a deactivated coach', async ({ server, admin, coach, member }) => {
    const targetCoach = await createTestCoach(server);
    await setActive(admin, targetCoach, false);

    expect((await transferClients(admin, coach, targetCoach.id)).status).toBe(400);
    expect((await member.api.get('/me')).data.user.coachId).toBe(coach.id);
  });
});

describe('PUT /admin/coaches/:coachId/activation', () => {
  it('refuses to deactivate a coach who has a client', async ({ server, admin, coach }) => {
    await createTestMember(server, { coachId: coach.id });

    expect((await setActive(admin, coach, false)).data.error.code).toBe('coach_has_clients');
    expect((await fetchCoach(admin, coach.id)).status).toBe('active');
  });

  it('revokes the sessions of a deactivated coach', async ({ admin, coach }) => {
    await setActive(admin, coach, false);

    expect((await coach.api.get('/me')).status).toBe(401);
  });

  it('restores a deactivated coach', async ({ admin, coach }) => {
    await setActive(admin, coach, false);
    await setActive(admin, coach, true);

    expect((await fetchCoach(admin, coach.id)).status).toBe('active');
  });

  it('commits exactly one of a concurrent assignment and deactivation', async ({
    server,
    admin,
  }) => {
    for (let attempt = 0; attempt < 10; attempt++) {
      const [coach, member] = await Promise.all([
        createTestCoach(server),
        createTestMember(server),
      ]);

      const responses = await Promise.all([
        admin.api.put(`/admin/members/${member.id}/coach`, { coachId: coach.id }),
        setActive(admin, coach, false),
      ]);

      expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    }
  });
});
