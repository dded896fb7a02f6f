import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';

import { t } from '@/i18n';
import { openChatWithLog } from '@/lib/training/trainingRoutes';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function TellCoachRow({
  coachName,
  logId,
}: {
  coachName: string;
  logId: string;
}): ReactNode {
  const title = t('training.log.tellCoach', { name: getFirstName(coachName) });
  return (
    <ListRow
      aria-label={title}
      leading={<Avatar name={coachName} size={44} />}
      title={title}
      subtitle={t('training.log.tellCoachHint')}
      onPress={() => openChatWithLog(logId)}
    />
  );
}
