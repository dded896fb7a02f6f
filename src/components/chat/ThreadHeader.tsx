import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';
import type { Thread } from '@core/chat/schemas';
import { getPeerName } from '@core/chat/threads';

import { useOpenClient } from '@/hooks/coaching/useOpenClient';
import { useAccount } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { SIZES } from '@/theme';

import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { OfflineLine } from '../sync/ConnectionStatus';
import { Text } from '../Text';
import { ThreadMenu } from './ThreadMenu';

function getPeerRelation(
  thread: Thread,
  userId: string,
): 'yourClient' | 'yourCoach' | 'formerCoach' {
  if (userId === thread.coachId) return 'yourClient';
  return thread.isReadOnly ? 'formerCoach' : 'yourCoach';
}

export function ThreadHeader({ thread }: { thread: Thread }): ReactNode {
  const { userId } = useAccount();
  const isNarrow = useIsNarrowScreen();
  const openClient = useOpenClient(thread.memberId);
  const peerName = getPeerName(thread, userId);
  const relation = getPeerRelation(thread, userId);
  const hasBackButton = relation !== 'yourCoach';
  return (
    <>
      <Row>
        {hasBackButton && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={closeScreen} />
        )}
        {!(isNarrow && hasBackButton) && <Avatar name={peerName} size={SIZES.touchTarget} />}
        <Column gap="none" fill>
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {peerName}
          </Text>
          <Text variant="caption" color="tertiary">
            {t(`chat.${relation}`)}
          </Text>
        </Column>
        {relation === 'yourCoach' && <ThreadMenu />}
        {relation === 'yourClient' && (
          <IconButton
            icon={TrendingUp}
            label={t('chat.menu.viewClient', { name: getFirstName(peerName) })}
            onPress={openClient}
          />
        )}
      </Row>
      {!thread.isReadOnly && <OfflineLine message={t('chat.offline')} />}
    </>
  );
}
