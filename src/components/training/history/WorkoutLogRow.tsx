import Activity from 'lucide-react-native/icons/activity';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';

import { getBestBadgeId } from '@core/training/personalBests';
import type { WorkoutLog } from '@core/training/schemas';

import { useRecordSelector } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { getToday } from '@/lib/clock';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/joinDetails';
import { formatLogSummary, formatWorkoutTitle } from '@/lib/training/formatTraining';
import { openWorkoutLog } from '@/lib/training/trainingRoutes';

import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { Row } from '../../Layout';
import { ListRow } from '../../ListRow';
import { ImportSourceTag } from '../../sync/ImportSourceTag';
import { SyncTag } from '../../sync/SyncTag';
import { Tag } from '../../Tag';
import { IconTile, TILE_SIZE } from '../IconTile';

interface WorkoutLogRowProps {
  log: WorkoutLog;
  /** Defaults to the log's date. */
  overline?: string;
}

export const WorkoutLogRow = memo(function WorkoutLogRow({
  log,
  overline,
}: WorkoutLogRowProps): ReactNode {
  const { id, sets } = log;
  const hasBadge = useRecordSelector((records) =>
    sets.some(({ exerciseId }) => records.get('badges', getBestBadgeId(id, exerciseId))),
  );
  return (
    <ListRow
      leading={
        sets[0] ? (
          <ExerciseThumbnail exerciseId={sets[0].exerciseId} size={TILE_SIZE} />
        ) : (
          <IconTile icon={Activity} tone="body" />
        )
      }
      overline={overline ?? formatRelativeDate(log.date, getToday())}
      title={formatWorkoutTitle(log)}
      subtitle={joinDetails(
        sets.length > 0 && t('training.setCount', { count: sets.length }),
        formatLogSummary(log),
      )}
      onPress={() => openWorkoutLog(id)}
    >
      <Row wrap gap="xs">
        {hasBadge && <Tag tone="training" icon={Trophy} label={t('training.personalBest')} />}
        <ImportSourceTag provider={log.provider} />
        <SyncTag collection="workoutLogs" id={id} />
      </Row>
    </ListRow>
  );
});
