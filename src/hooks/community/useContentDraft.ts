import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { ContentDraft } from '@/lib/community/communityModule';
import { createId } from '@/lib/ids';

import { useAccount } from '../useAccount';

type DraftFields = Omit<ContentDraft, 'clientId'>;

/** The draft of a post in the group `parentId`, or of a comment on the post `parentId`. */
export function useContentDraft(
  parentId: string,
): [draft: DraftFields | undefined, setDraft: (fields: DraftFields) => void] {
  const { community } = useAccount();
  const draft = useStore(community.drafts.store, (drafts) => drafts[parentId]);
  const setDraft = useCallback(
    (fields: DraftFields) => community.setDraft(parentId, { ...fields, clientId: createId() }),
    [community, parentId],
  );
  return [draft, setDraft];
}
