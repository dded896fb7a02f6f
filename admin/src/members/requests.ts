import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AdminMember, MemberFilter } from '@core/admin/accounts';
import type { Page } from '@core/admin/paging';

import { api, fetchJson } from '../lib/api';
import { getDisplayName } from '../lib/format';

export function useMembers(filter: MemberFilter): UseQueryResult<Page<AdminMember>> {
  return useQuery({
    queryKey: ['members', filter],
    queryFn: () => fetchJson<Page<AdminMember>>('/admin/members', filter),
    placeholderData: keepPreviousData,
  });
}

export async function assignCoach(member: AdminMember, coachId: string | null): Promise<string> {
  const { data } = await api.put<{ user: Pick<AdminMember, 'coachName'> }>(
    `/admin/members/${member.id}/coach`,
    { coachId },
  );
  const name = getDisplayName(member);
  return coachId
    ? `${name} now trains with ${data.user.coachName}.`
    : `${name} is waiting for a coach.`;
}

export async function setMemberSuspended(
  member: AdminMember,
  isSuspended: boolean,
): Promise<string> {
  await api.put(`/admin/members/${member.id}/suspension`, { isSuspended });
  const name = getDisplayName(member);
  return isSuspended ? `${name} is suspended.` : `${name} can sign in again.`;
}
