import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFormerThreadLinks } from '@/hooks/chat/useFormerThreadLinks';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { IllustratedCard } from '../IllustratedCard';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

export function NoCoachState(): ReactNode {
  const links = useFormerThreadLinks();
  const unsentCount = useStore(useAccount().chat.queue.state, (messages) => messages.length);
  return (
    <>
      {unsentCount > 0 && (
        <Notice icon={CircleAlert} message={t('chat.noCoach.unsent', { count: unsentCount })} />
      )}
      <IllustratedCard
        illustration="stretch"
        title={t('chat.noCoach.title')}
        message={t('chat.noCoach.message')}
      />
      {links.length > 0 && (
        <ListCard>
          {links.map(({ threadId, label, openThread }) => (
            <ListRow key={threadId} title={label} titleVariant="bodyMedium" onPress={openThread} />
          ))}
        </ListCard>
      )}
    </>
  );
}
