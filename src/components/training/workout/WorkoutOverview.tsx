import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactNode } from 'react';

import { sumValues } from '@core/common/numbers';
import { estimateDurationMin } from '@core/training/estimateDuration';
import type { ScheduleEntry } from '@core/training/schedule';

import { useAreClipsSaved } from '@/hooks/exercises/useExercises';
import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/joinDetails';
import { createStyles, RADII, SPACING } from '@/theme';

import { Icon, type LucideIcon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

function FactChip({ label, icon }: { label: string; icon?: LucideIcon }): ReactNode {
  return (
    <Row gap="xs" style={useStyles().chip}>
      {icon && <Icon icon={icon} size={14} />}
      <Text variant="captionMedium">{label}</Text>
    </Row>
  );
}

/** The title of a scheduled workout, with its position in the plan and its size. */
export function WorkoutOverview({
  entry: { workout, date, status },
}: {
  entry: ScheduleEntry;
}): ReactNode {
  const { week, day, title, items } = workout;
  const areClipsSaved = useAreClipsSaved(items.map(({ exerciseId }) => exerciseId));
  return (
    <Column>
      <Column gap="xs">
        <Text variant="label" color="training">
          {joinDetails(
            t('schedule.week', { week }),
            t('schedule.day', { day }),
            status !== 'upcoming' && t(`schedule.statuses.${status}`),
          )}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <FactChip label={t('training.minutes', { count: estimateDurationMin(items) })} />
        <FactChip
          label={t('training.setCount', { count: sumValues(items.map(({ sets }) => sets)) })}
        />
        {areClipsSaved && <FactChip icon={CircleArrowDown} label={t('schedule.videosSaved')} />}
        {date !== workout.date && (
          <FactChip
            label={t('schedule.actions.movedFrom', { date: formatShortDate(workout.date) })}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  chip: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.round,
    backgroundColor: palette.surface,
  },
}));
