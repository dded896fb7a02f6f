import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AdminCoach, NewCoach } from '@core/admin/accounts';

import { api, fetchItems } from '../lib/api';
import { formatCount } from '../lib/format';

const coachesQuery = {
  queryKey: ['coaches'],
  queryFn: (): Promise<AdminCoach[]> => fetchItems('/admin/coaches'),
};

export function useCoaches(): UseQueryResult<AdminCoach[]> {
  return useQuery(coachesQuery);
}

/** Returns the coaches who can take clients, in ascending order of `clientCount`. */
export function useAssignableCoaches(): UseQueryResult<AdminCoach[]> {
  return useQuery({
    ...coachesQuery,
    select: (coaches) =>
      coaches
        .filter(({ status }) => status !== 'deactivated')
        .sort((first, second) => first.clientCount - second.clientCount),
  });
}

/** False until the coaches have loaded. Deactivated coaches do not count. */
export function useHasNoCoaches(): boolean {
  return useAssignableCoaches().data?.length === 0;
}

/** Returns the id of the only assignable coach, or undefined if there are none or several. */
export function useSoleCoachId(): string | undefined {
  const { data: coaches } = useAssignableCoaches();
  return coaches?.length === 1 ? coaches[0]?.id : undefined;
}

export async function createCoach(fields: NewCoach): Promise<string> {
  await api.post('/admin/coaches', fields);
  return `An invitation is on its way to ${fields.email}.`;
}

export async function resendInvitation({ id, email }: AdminCoach): Promise<string> {
  await api.post(`/admin/coaches/${id}/invitations`, {});
  return `A new invitation is on its way to ${email}.`;
}

export async function transferClients(
  { id }: AdminCoach,
  targetCoachId: string | null,
): Promise<string> {
  const { data } = await api.post<{ movedCount: number }>(`/admin/coaches/${id}/client-transfers`, {
    targetCoachId,
  });
  return `${formatCount(data.movedCount, 'client')} moved.`;
}

export async function setCoachActive({ id, name }: AdminCoach, isActive: boolean): Promise<string> {
  await api.put(`/admin/coaches/${id}/activation`, { isActive });
  return isActive ? `${name} can sign in again.` : `${name} is deactivated.`;
}
