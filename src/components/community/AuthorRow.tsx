import type { ReactNode } from 'react';

import type { Content } from '@core/community/schemas';

import { useCurrentMinute } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatElapsedTime } from '@/lib/formatDate';

import { Avatar } from '../Avatar';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

interface AuthorRowProps {
  content: Content;
  /** Appears at the end of the row. */
  children?: ReactNode;
}

export function AuthorRow({ content, children }: AuthorRowProps): ReactNode {
  const nowMs = useCurrentMinute();
  return (
    <Row>
      <Avatar name={content.authorName} size={36} />
      <Column gap="none" fill>
        <Row gap="xs" wrap>
          <Text variant="rowTitle">{content.authorName}</Text>
          {content.authorRole === 'coach' && (
            <Tag tone="nutrition" label={t('community.coachTag')} />
          )}
        </Row>
        <Text variant="caption" color="tertiary">
          {formatElapsedTime(content.createdAt, nowMs)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
