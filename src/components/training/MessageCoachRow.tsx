import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';

import { t } from '@/i18n';
import { openChatWithLog } from '@/lib/training/trainingRoutes';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function MessageCoachRow({
  coachName,
  logId,
}: {
  coachName: string;
  logId: string;
}): ReactNode {
  const title = t('training.log.messageCoach', { name: getFirstName(coachName) });
  return (
    <ListRow
      aria-label={title}
      leading={<Avatar name={coachName} size={44} />}
      title={title}
      subtitle={t('training.log.messageCoachHint')}
      onPress={() => openChatWithLog(logId)}
    />
  );
}
