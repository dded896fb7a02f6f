import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ConnectionStatus } from './sync/ConnectionStatus';
import { Text } from './Text';

interface TabHeaderProps {
  overline: string;
  title: string;
  /** Replaces the Community button. */
  action?: ReactNode;
}

/** The header of a tab, with the offline line below it. */
export function TabHeader({ overline, title, action }: TabHeaderProps): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column gap="xs" fill>
          <Text variant="label" color="secondary" numberOfLines={1}>
            {overline}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {action ?? (
          <IconButton
            icon={UsersRound}
            label={t('common.community')}
            onPress={() => router.push('/community')}
          />
        )}
        <IconButton
          icon={Settings}
          label={t('common.settings')}
          onPress={() => router.push('/settings')}
        />
      </Row>
      <ConnectionStatus />
    </Column>
  );
}
