import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PushedThreadScreen } from '@/components/chat/PushedThreadScreen';
import { t } from '@/i18n';

export default function FormerThreadScreen(): ReactNode {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return (
    <PushedThreadScreen
      isMatch={({ id, isReadOnly }) => id === threadId && isReadOnly}
      unavailableMessage={t('chat.unavailable.member')}
    />
  );
}
