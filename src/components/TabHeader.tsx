import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ConnectionStatus } from './sync/ConnectionStatus';
import { Text } from './Text';

/** The title is pinned beside two buttons, and is twice the size of body text already. */
const MAX_TITLE_FONT_SCALE = 1.2;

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
          <Text variant="label" color="secondary" numberOfLines={2}>
            {overline}
          </Text>
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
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
