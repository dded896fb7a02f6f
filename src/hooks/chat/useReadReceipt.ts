import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { Message } from '@core/chat/schemas';

import { findGapEnd } from '@/lib/chat/messageSequences';

import { useAccount } from '../useAccount';

/** Marks `messages` as read while their end is on the focused screen of the active app. */
export function useReadReceipt(messages: readonly Message[], isAtEnd: boolean): void {
  const { chat } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const lastMessage = messages.at(-1);
      if (!lastMessage || !isAtEnd || findGapEnd(messages)) return;
      const markReadIfActive = (): void => {
        if (AppState.currentState === 'active')
          chat.markRead(lastMessage.threadId, lastMessage.sequence);
      };
      markReadIfActive();
      const subscription = AppState.addEventListener('change', markReadIfActive);
      return () => subscription.remove();
    }, [chat, messages, isAtEnd]),
  );
}
