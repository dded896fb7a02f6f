import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import type { WorkoutLog } from '@core/training/schemas';

import { t } from '@/i18n';
import { openWorkoutLog } from '@/lib/coaching/openWorkoutLog';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/joinDetails';
import { formatLogSummary, formatWorkoutTitle } from '@/lib/training/formatTraining';

import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

export function ClientWorkoutRow({ log, today }: { log: WorkoutLog; today: IsoDate }): ReactNode {
  return (
    <ListRow
      title={formatWorkoutTitle(log)}
      subtitle={joinDetails(formatRelativeDate(log.date, today), formatLogSummary(log))}
      onPress={() => openWorkoutLog(log)}
    >
      {log.hasReportedPain && (
        <Tag tone="training" icon={TriangleAlert} label={t('coaching.reasons.reportedPain')} />
      )}
    </ListRow>
  );
}
