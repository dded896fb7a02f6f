import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';

import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { Avatar } from '../../Avatar';
import { Card } from '../../Card';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

export function CoachNote({ note }: { note: string }): ReactNode {
  const { coachName } = useUser();
  return (
    <Card>
      <Row align="flex-start">
        {coachName !== null && <Avatar name={coachName} size={36} />}
        <Column fill gap="xs">
          <Text variant="label" color="secondary">
            {coachName
              ? t('schedule.noteFrom', { name: getFirstName(coachName) })
              : t('schedule.coachNote')}
          </Text>
          <Text>{note}</Text>
        </Column>
      </Row>
    </Card>
  );
}
