import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PushedThreadScreen } from '@/components/chat/PushedThreadScreen';
import { t } from '@/i18n';

export default function ClientThreadScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <PushedThreadScreen
      isMatch={(thread) => thread.memberId === memberId}
      unavailableMessage={t('chat.unavailable.coach')}
    />
  );
}
