import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { MessageDraft } from '@/lib/chat/DraftStore';

import { useAccount } from '../useAccount';

export function useMessageDraft(threadId: string): MessageDraft {
  const { drafts } = useAccount().chat;
  return useStore(drafts.state, () => drafts.getDraft(threadId));
}

/** Moves the route's `workoutLogId` into the draft, so that the workout is attached only once. */
export function useWorkoutParameter(threadId: string): void {
  const { drafts } = useAccount().chat;
  const { workoutLogId } = useLocalSearchParams<{ workoutLogId?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (!workoutLogId) return;
      drafts.updateDraft(threadId, { workoutLogId });
      router.setParams({ workoutLogId: undefined });
    }, [drafts, threadId, workoutLogId]),
  );
}
