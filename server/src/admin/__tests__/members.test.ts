import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { createTestMember } from '@dev/testing/testUsers';

import { deleteAccount } from '../../accountDeletion/deleteAccount';

async function fetchPage(admin, params) {
  return (await admin.api.get('/admin/members', { params })).data;
}

async function fetchNames(admin, params) {
  return (await fetchPage(admin, params)).items.map(({ name }) => name);
}

function setSuspended(admin, { id }, isSuspended) {
  return admin.api.put(`/admin/members/${id}/suspension`, { isSuspended });
}

describe('GET /admin/members', () => {
  it('sorts waiting members first, from the earliest sign-up', async ({ server, admin, coach }) => {
    await createTestMember(server, { name: 'Ada Sorted', coachId: coach.id });
    await createTestMember(server, { name: 'Bea Sorted', createdAt: '2026-02-01T00:00:00Z' });
    await createTestMember(server, { name: 'Cat Sorted', createdAt: '2026-01-01T00:00:00Z' });

    expect(await fetchNames(admin, { query: 'sorted' })).toEqual([
      'Cat Sorted',
      'Bea Sorted',
      'Ada Sorted',
    ]);
  });

  it('returns no health data', async ({ admin, coach, member }) => {
    const { items } = await fetchPage(admin, { query: member.email });

    expect(items).toEqual([
      {
        id: member.id,
        name: 'Maya Torres',
        email: member.email,
        coachId: coach.id,
        coachName: 'Dana Reyes',
        createdAt: expect.any(String),
        status: 'coached',
      },
    ]);
  });

  it('ignores case, accents and word order in the query', async ({ server, admin }) => {
    await createTestMember(server, { name: 'Inés Álvarez' });

    expect(await fetchNames(admin, { query: 'alvarez INES' })).toEqual(['Inés Álvarez']);
  });

  it('matches a wildcard character literally', async ({ server, admin }) => {
    await createTestMember(server, { name: '100% Jo' });
    await createTestMember(server, { name: 'Jo Olsen' });

    expect(await fetchNames(admin, { query: '%' })).toEqual(['100% Jo']);
  });

  it('returns each member once across pages', async ({ server, admin }) => {
    for (let index = 0; index < 26; index++) await createTestMember(server, { name: 'Paged' });

    const firstPage = await fetchPage(admin, { query: 'paged' });
    const lastPage = await fetchPage(admin, { query: 'paged', cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(26);
    expect(lastPage).toEqual({ items: [expect.anything()], totalCount: 26 });
  });

  it('counts a member as waiting only after onboarding', async ({ server, admin }) => {
    await createTestMember(server, { name: 'Onboarding Done' });
    await createTestMember(server, { name: 'Onboarding Pending', birthDate: null });

    expect(await fetchNames(admin, { query: 'onboarding', status: 'waiting' })).toEqual([
      'Onboarding Done',
    ]);
  });

  it('filters by coach', async ({ admin, coach, member }) => {
    expect((await fetchPage(admin, { coachId: coach.id })).items).toMatchObject([
      { id: member.id },
    ]);
  });

  it('omits a deleted account', async ({ server, admin }) => {
    const member = await createTestMember(server, { name: 'Removed' });
    await deleteAccount(server.context, member.id);

    expect(await fetchNames(admin, { query: 'removed' })).toEqual([]);
  });
});

describe('PUT /admin/members/:memberId/suspension', () => {
  it('refuses the sign-in of a suspended member', async ({ server, admin, member }) => {
    await setSuspended(admin, member, true);

    const { data } = await server.api.post('/auth/login', {
      email: member.email,
      password: member.password,
    });

    expect(data.error.code).toBe('account_suspended');
  });

  it('keeps her former sessions revoked after she is restored', async ({ admin, member }) => {
    await setSuspended(admin, member, true);
    await setSuspended(admin, member, false);

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it('keeps her coach after she is restored', async ({ server, admin, member }) => {
    await setSuspended(admin, member, true);
    await setSuspended(admin, member, false);

    const { data } = await server.api.post('/auth/login', {
      email: member.email,
      password: member.password,
    });

    expect(data.user.coachName).toBe('Dana Reyes');
  });

  it('does not suspend an admin', async ({ admin }) => {
    expect((await setSuspended(admin, admin, true)).status).toBe(404);
  });
});
