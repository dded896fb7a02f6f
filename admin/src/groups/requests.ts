import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AdminGroup, NewGroup } from '@core/admin/community';

import { api, fetchItems } from '../lib/api';

export function useGroups(): UseQueryResult<AdminGroup[]> {
  return useQuery({ queryKey: ['groups'], queryFn: () => fetchItems<AdminGroup>('/admin/groups') });
}

/** Creates a group when `groupId` is undefined. */
export async function saveGroup(groupId: string | undefined, fields: NewGroup): Promise<string> {
  if (groupId) await api.put(`/admin/groups/${groupId}`, fields);
  else await api.post('/admin/groups', fields);
  return `${fields.name} is saved.`;
}

export async function deleteGroup({ id, name }: AdminGroup): Promise<string> {
  await api.delete(`/admin/groups/${id}`);
  return `${name} is deleted.`;
}
