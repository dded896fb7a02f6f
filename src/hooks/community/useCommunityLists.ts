import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Group, ModerationItem, PublicProfile } from '@core/community/schemas';

import { createGroupsQuery, createListQuery } from '@/lib/community/communityQueries';

import { useAccount } from '../useAccount';

export function useGroups(): UseQueryResult<Group[]> {
  return useQuery(createGroupsQuery(useAccount().api));
}

/** The data is null for a group that was deleted or that the user can no longer read. */
export function useGroup(groupId: string): UseQueryResult<Group | null> {
  return useQuery({
    ...createGroupsQuery(useAccount().api),
    select: (groups) => groups.find(({ id }) => id === groupId) ?? null,
  });
}

export function useGroupMembers(groupId: string): UseQueryResult<PublicProfile[]> {
  return useQuery(createListQuery<PublicProfile>(useAccount().api, `/groups/${groupId}/members`));
}

export function useBlockedMembers(): UseQueryResult<PublicProfile[]> {
  return useQuery(createListQuery<PublicProfile>(useAccount().api, '/blocks'));
}

export function useModerationQueue(): UseQueryResult<ModerationItem[]> {
  return useQuery(createListQuery<ModerationItem>(useAccount().api, '/moderation'));
}
